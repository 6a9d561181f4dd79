/** The state event that tells a room's members of a webhook, under the webhook's ID. */
export const WEBHOOK_STATE = 'chat.parley.webhook';

/** The unstable feature that a server with webhooks advertises, and the start of their routes. */
export const WEBHOOKS_FEATURE = 'chat.parley.webhooks';

/** Whether this is a webhook's account, which only ever posts. */
export function isWebhookBot(userId: string): boolean {
  return /^@webhook-[0-9a-f]{12}:/.test(userId);
}

/** The unstable feature of a server that lists its application services, and the start of those routes. */
export const SERVICES_FEATURE = 'chat.parley.services';

export interface OfferedService {
  user_id: string;
  kind: 'bot' | 'bridge';
  displayname?: string;
  avatar_url?: string;
}
