import type { Failure } from '@/platform/cryptoEngine/types';

/** Olm copies these inputs to a 64 KB stack without checking that they fit. */
const MAX_STACK_INPUT = 16_000;

/** Runs `work`, then wipes and frees the object's WASM memory, which no collector would. */
export function withObject<Held extends { free(): void }, Result>(
  object: Held,
  work: (object: Held) => Result,
): Result {
  try {
    return work(object);
  } finally {
    object.free();
  }
}

export function withUnpickled<
  Held extends { free(): void; unpickle(key: string, pickle: string): void },
  Result,
>(object: Held, key: string, pickle: string, work: (object: Held) => Result): Result {
  return withObject(object, () => {
    object.unpickle(key, bounded(pickle));
    return work(object);
  });
}

/** Turns Olm's refusal of one item into a result, so that the rest of its batch goes on. */
export function attempt<Result>(work: () => Result): Result | Failure {
  try {
    return work();
  } catch (error) {
    if (!(error instanceof Error) || !error.message.startsWith('OLM.')) throw error;
    return { error: error.message.slice('OLM.'.length) };
  }
}

export function bounded(input: string): string {
  if (input.length > MAX_STACK_INPUT) throw new Error('OLM.INPUT_TOO_LARGE');
  return input;
}
