/** The state event that tells a room's members of a webhook, under the webhook's ID. */
export const WEBHOOK_STATE = 'chat.parley.webhook';

/** The unstable feature that a server with webhooks advertises, and the start of their routes. */
export const WEBHOOKS_FEATURE = 'chat.parley.webhooks';
