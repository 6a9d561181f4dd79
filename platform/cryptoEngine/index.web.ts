import { engineCalling, type EngineReply } from './calls';
import { pooled } from './pooled';
import { RemoteHost, type Connect } from './RemoteHost';
import type { CreateCryptoEngine } from './types';

const MAX_WORKERS = 4;

const startWorker: Connect = (onReply, onDeath) => {
  const worker = new Worker('/app/workers/olm.js', { type: 'module' });
  worker.onmessage = ({ data }: MessageEvent<EngineReply>) => onReply(data);
  worker.onerror = (event) => {
    event.preventDefault();
    onDeath();
  };
  return { send: (request) => worker.postMessage(request), close: () => worker.terminate() };
};

/** Each worker starts at its first call, so the extra ones exist only after a large batch. */
const newHost = (): RemoteHost['call'] => new RemoteHost(startWorker).call;
const extraWorkers = Math.min(navigator.hardwareConcurrency, MAX_WORKERS) - 1;
const host = pooled(newHost(), Array.from({ length: extraWorkers }, newHost));

export const createCryptoEngine: CreateCryptoEngine = (pickleKey) => engineCalling(pickleKey, host);

export function CryptoEngineHost(): null {
  return null;
}
