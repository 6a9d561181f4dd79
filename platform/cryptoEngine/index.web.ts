import { engineCalling, type EngineReply } from './calls';
import { RemoteHost } from './RemoteHost';
import type { CreateCryptoEngine } from './types';

const host = new RemoteHost((onReply, onDeath) => {
  const worker = new Worker('/app/workers/olm.js', { type: 'module' });
  worker.onmessage = ({ data }: MessageEvent<EngineReply>) => onReply(data);
  worker.onerror = onDeath;
  return { send: (request) => worker.postMessage(request), close: () => worker.terminate() };
});

export const createCryptoEngine: CreateCryptoEngine = (pickleKey) =>
  engineCalling(pickleKey, host.call);

export function CryptoEngineHost(): null {
  return null;
}
