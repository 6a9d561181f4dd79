import { accountDataFeature } from './accountData/accountDataFeature';
import { accountsFeature } from './accounts/accountsFeature';
import { adminFeature } from './admin/adminFeature';
import { appservicesFeature } from './appservices/appservicesFeature';
import { clusterFeature } from './cluster/clusterFeature';
import { discoveryFeature } from './discovery/discoveryFeature';
import type { Feature } from './Feature';
import { federationFeature } from './federation/federationFeature';
import { keysFeature } from './keys/keysFeature';
import { withEmailInvites } from './mail/invitations/withEmailInvites';
import { mailFeature } from './mail/mailFeature';
import { mediaFeature } from './media/mediaFeature';
import { monitoringFeature } from './monitoring/monitoringFeature';
import { openIdFeature } from './openid/openIdFeature';
import { presenceFeature } from './presence/presenceFeature';
import { profilesFeature } from './profiles/profilesFeature';
import { pushFeature } from './push/pushFeature';
import { pushersFeature } from './pushers/pushersFeature';
import { realtimeFeature } from './realtime/realtimeFeature';
import { receiptsFeature } from './receipts/receiptsFeature';
import { roomsFeature } from './rooms/roomsFeature';
import { searchFeature } from './search/searchFeature';
import { ssoFeature } from './sso/ssoFeature';
import { syncFeature } from './sync/syncFeature';
import { typingFeature } from './typing/typingFeature';
import { voipFeature } from './voip/voipFeature';
import { webAppFeature } from './webApp/webAppFeature';
import { webhooksFeature } from './webhooks/webhooksFeature';

export const FEATURES: readonly Feature[] = [
  clusterFeature,
  accountsFeature,
  withEmailInvites(roomsFeature),
  keysFeature,
  searchFeature,
  mediaFeature,
  discoveryFeature,
  monitoringFeature,
  accountDataFeature,
  pushFeature,
  webAppFeature,
  profilesFeature,
  receiptsFeature,
  typingFeature,
  presenceFeature,
  pushersFeature,
  openIdFeature,
  appservicesFeature,
  voipFeature,
  webhooksFeature,
  mailFeature,
  ssoFeature,
  adminFeature,
  federationFeature,
  syncFeature,
  realtimeFeature,
];
