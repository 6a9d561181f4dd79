import type { PushOutcome } from '@/protocol/push/evaluate';
import { evaluatorOf, PUSH_RULES, rulesetIn } from '@/services/push/judge';
import type { SessionCore } from '@/services/session/types';
import type { CallEvent } from './CallEvents';

/** What the user's push rules make of an invite: whether it shows, and whether it is heard. */
export function alertOf(
  { account, accountData, rooms }: SessionCore,
  { roomId, type, sender, content }: CallEvent,
): PushOutcome {
  return evaluatorOf(rulesetIn(accountData.get(PUSH_RULES)))(
    { room_id: roomId, type, sender, content },
    {
      userId: account.userId,
      displayName: undefined,
      memberCount: rooms.get(roomId)?.joinedCount ?? 0,
      mayNotify: () => false,
    },
  );
}
