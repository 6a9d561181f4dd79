export interface SecretStore {
  /** Keys hold letters, digits, `.`, `-` and `_` only. */
  get(key: string): Promise<string | undefined>;
  set(key: string, value: string): Promise<void>;
  remove(key: string): Promise<void>;
}
