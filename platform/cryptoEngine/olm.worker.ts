import type { EngineRequest } from './calls';
import { startServing } from './olm/serve';

// Fetched here, since Olm would wait for ever if its own fetch failed.
const serving = fetch(new URL('olm.wasm', self.location.href))
  .then((response) => response.arrayBuffer())
  .then((wasm) => startServing(new Uint8Array(wasm)));
// A rejection stays inside the worker; only an error event tells its owner to start another.
serving.catch(reportError);

self.onmessage = async ({ data }: MessageEvent<EngineRequest>) => {
  const answer = await serving.catch(() => undefined);
  if (answer) self.postMessage(await answer(data));
};
