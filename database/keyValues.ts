import type { Reader, Transaction } from './Database';

/** Small JSON values that belong to this device and account, such as tokens and cursors. */
export async function readValue<Value>(reader: Reader, key: string): Promise<Value | undefined> {
  const row = await reader.get<{ json: string }>('SELECT json FROM key_values WHERE key = ?', [
    key,
  ]);
  return row && (JSON.parse(row.json) as Value);
}

export function writeValue(tx: Transaction, key: string, value: unknown): void {
  if (value === undefined) tx.run('DELETE FROM key_values WHERE key = ?', [key]);
  else tx.run('REPLACE INTO key_values (key, json) VALUES (?, ?)', [key, JSON.stringify(value)]);
}
