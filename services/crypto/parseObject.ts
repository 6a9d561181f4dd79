import { asObject, type JsonObject } from '@/protocol/json';

/** Decrypted text is as untrusted as any other. What is not a JSON object reads as empty. */
export function parseObject(text: string): JsonObject {
  try {
    return asObject(JSON.parse(text));
  } catch {
    return {};
  }
}
