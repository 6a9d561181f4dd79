import { CallService } from '@/services/calls/CallService';
import { CryptoService } from '@/services/crypto/CryptoService';
import { MediaService } from '@/services/media/MediaService';
import { LocalPushGateway } from '@/services/push/LocalPushGateway';
import type { PushGateway } from '@/services/push/types';
import { Search } from '@/services/search/Search';
import { SecurityService } from '@/services/security/SecurityService';
import type { Client } from './Client';
import type { SessionCore } from './types';

export interface Session extends SessionCore {
  readonly media: MediaService;
  readonly crypto: CryptoService;
  readonly security: SecurityService;
  readonly search: Search;
  readonly calls: CallService;
  readonly push: PushGateway;
}

/** Each feature is one line here and one in the type above. */
export function addFeatures(core: Client): Session {
  const media = core.use(new MediaService(core));
  const crypto = new CryptoService(core, media);
  const security = core.use(new SecurityService(core, crypto));
  const search = core.use(new Search(core));
  const calls = core.use(new CallService(core, crypto));
  const push = core.use(new LocalPushGateway(core));
  return Object.assign(core, { media, crypto, security, search, calls, push });
}
