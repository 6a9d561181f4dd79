import { CryptoService } from '@/services/crypto/CryptoService';
import { MediaService } from '@/services/media/MediaService';
import type { SessionCore } from './types';

export interface Session extends SessionCore {
  readonly media: MediaService;
  readonly crypto: CryptoService;
}

/** Each feature is one line here and one in the type above. */
export function addFeatures(core: SessionCore): Session {
  const media = core.use(new MediaService(core));
  const crypto = new CryptoService(core, media);
  return Object.assign(core, { media, crypto });
}
