import Olm from '@matrix-org/olm';
import { beforeAll, describe, expect, it, vi } from 'vitest';
import { createCryptoEngine } from './index.node';
import { RemoteHost } from './RemoteHost';
import { behavesAsAnEngine, keepsSecrets } from './testing/contract';
import { plainEngine } from './testing/plainEngine';

describe('the plain engine', () => behavesAsAnEngine(() => plainEngine));

describe('Olm in Node', () => {
  const unfreed = new Set();
  let made = 0;

  beforeAll(async () => {
    await createCryptoEngine('key').createAccount();
    for (const [name, Original] of Object.entries<any>(Olm).filter(
      ([, value]) => value?.prototype?.free,
    )) {
      (Olm as any)[name] = class extends Original {
        constructor() {
          super();
          unfreed.add(this);
          made++;
        }
        free() {
          unfreed.delete(this);
          super.free();
        }
      };
    }
  });

  behavesAsAnEngine(createCryptoEngine);
  keepsSecrets(createCryptoEngine);

  it('has freed every object that those cases made', async () => {
    await createCryptoEngine('key').createGroupSession();
    expect(made).toBeGreaterThan(0);
    expect(unfreed.size).toBe(0);
  });
});

describe('a remote host', () => {
  it('replaces a host that goes silent, and gives up after three', async () => {
    const close = vi.fn();
    const host = new RemoteHost(() => ({ send: () => {}, close }), 5);
    await expect(
      host.call({ pickleKey: 'key', method: 'createAccount', args: [] }),
    ).rejects.toThrow('keeps stopping');
    expect(close).toHaveBeenCalledTimes(3);
  });
});
