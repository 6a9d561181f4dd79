import Olm from '@matrix-org/olm';
import type { EngineReply, EngineRequest } from '@/platform/cryptoEngine/calls';
import { runCall } from './runCall';

/** Starts Olm in a worker or a page, and gives the function that answers its requests. */
export async function startServing(
  wasmBinary: Uint8Array,
): Promise<(request: EngineRequest) => Promise<EngineReply>> {
  // Olm finds randomness through `window`, and assigns its options to an undeclared global.
  globalThis.window ??= self;
  Object.assign(globalThis, { OLM_OPTIONS: { wasmBinary } });
  await Olm.init();
  return (request) =>
    runCall(request).then(
      (result) => ({ id: request.id, result }),
      (error: Error) => ({ id: request.id, error: error.message }),
    );
}
