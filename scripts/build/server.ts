import { bundleForNode } from './nodeBundle';

export const SERVER_BUNDLE = 'dist/server/main.mjs';

export function buildServer(): Promise<void> {
  return bundleForNode('server/main.ts', SERVER_BUNDLE);
}
