import Olm from '@matrix-org/olm';
import { engineCalling } from './calls';
import { runCall } from './olm/runCall';
import type { CreateCryptoEngine } from './types';

let started: Promise<void> | undefined;

/** Olm adds handlers that rethrow every stray error of the process. They are taken off again. */
function startOlm(): Promise<void> {
  const ready = Olm.init();
  const emitter: NodeJS.EventEmitter = process;
  for (const event of ['uncaughtException', 'unhandledRejection']) {
    emitter.off(event, emitter.listeners(event).at(-1) as () => void);
  }
  return ready;
}

export const createCryptoEngine: CreateCryptoEngine = (pickleKey) =>
  engineCalling(pickleKey, async (call) => {
    await (started ??= startOlm());
    return runCall(call);
  });
