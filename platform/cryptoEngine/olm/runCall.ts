import type { EngineCall } from '@/platform/cryptoEngine/calls';
import { olmEngine } from './olmEngine';

export function runCall({ pickleKey, method, args }: EngineCall): Promise<unknown> {
  const run = olmEngine(pickleKey)[method] as (...args: unknown[]) => Promise<unknown>;
  return run(...args);
}
