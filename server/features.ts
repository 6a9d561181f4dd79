import { accountDataFeature } from './accountData/accountDataFeature';
import { accountsFeature } from './accounts/accountsFeature';
import { discoveryFeature } from './discovery/discoveryFeature';
import type { Feature } from './Feature';
import { keysFeature } from './keys/keysFeature';
import { mediaFeature } from './media/mediaFeature';
import { pushFeature } from './push/pushFeature';
import { roomsFeature } from './rooms/roomsFeature';
import { searchFeature } from './search/searchFeature';
import { webAppFeature } from './webApp/webAppFeature';

export const FEATURES: readonly Feature[] = [
  accountsFeature,
  roomsFeature,
  keysFeature,
  searchFeature,
  mediaFeature,
  discoveryFeature,
  accountDataFeature,
  pushFeature,
  webAppFeature,
];
