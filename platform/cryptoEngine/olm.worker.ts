import type { EngineRequest } from './calls';
import { startServing } from './olm/serve';

const serving = startServing({ locateFile: () => new URL('olm.wasm', self.location.href).href });
// A rejection stays inside the worker; only an error event tells its owner to start another.
serving.catch(reportError);

self.onmessage = async ({ data }: MessageEvent<EngineRequest>) => {
  const answer = await serving;
  self.postMessage(await answer(data));
};
