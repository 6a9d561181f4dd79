import type { ServerResponse } from 'node:http';
import type { SyncResponse } from '@/protocol/syncResponse';
import { GLOBAL } from '@/server/accountData/accountData';
import type { Session } from '@/server/accounts/sessions';
import { perServer, type Homeserver } from '@/server/Homeserver';
import { topics } from '@/server/Notifier';
import { notePoll } from '@/server/presence/ownPresence';
import type { PresenceState } from '@/server/presence/presence';
import { matchesFilter } from '@/server/rooms/timeline/eventFilter';
import { formatToken, type StreamToken } from '@/server/storage/stream';
import { typingOf } from '@/server/typing/Typing';
import { accountDataChanges } from './accountDataChanges';
import { recentChangesOf } from './RecentChanges';
import type { SyncOptions } from './RoomsLook';
import { roomsSection } from './roomsSection';
import { SharedReads } from './SharedReads';
import { UserWatch } from './UserWatch';

export interface SyncRequest extends SyncOptions {
  server: Homeserver;
  session: Session;
  since: StreamToken | undefined;
  presence: PresenceState | undefined;
}

const sectionsOf = perServer(({ features }) => features.flatMap(({ sync }) => sync ?? []));

/** Resolves to the reply, unless there is no news and the poll may go on. */
async function lookOnce(
  request: SyncRequest,
  watch: UserWatch,
  isLast: boolean,
): Promise<string | undefined> {
  const { server, session, since, filter, fullState, useStateAfter } = request;
  const changes = recentChangesOf(server);
  let upTo: number;
  // The watch must know every room joined by `upTo`, and have subscribed before it was read.
  do upTo = await changes.catchUp();
  while (await watch.refresh(changes, upTo));
  const shared = since && SharedReads.at(server, upTo);
  const nextCursors = { t: typingOf(server).serial };
  const sql = shared ?? server.db;
  const look = {
    server,
    session,
    since,
    upTo,
    nextCursors,
    changes,
    filter,
    fullState,
    useStateAfter,
    shared,
    sql,
  };

  const accountData = await accountDataChanges(look);
  const { json: rooms, changedRoomIds } = await roomsSection(look, watch, accountData);
  const events = (accountData.get(GLOBAL) ?? []).filter((event) =>
    matchesFilter(filter.account_data, event),
  );
  const response: Partial<SyncResponse> = events.length > 0 ? { account_data: { events } } : {};
  const willReply = isLast || rooms !== undefined || events.length > 0;
  const window = { server, session, since, upTo, nextCursors, changes, changedRoomIds, willReply };
  for (const section of sectionsOf(server)) {
    if (await section(window, response)) window.willReply = true;
  }
  if (!window.willReply) return undefined;

  response.next_batch = formatToken(upTo, nextCursors);
  const json = JSON.stringify(response);
  return rooms ? `{"rooms":${rooms},${json.slice(1)}` : json;
}

/** Subscribes, then reads, then waits, so that no change can fall between a look and the wait. */
export async function longPoll(
  request: SyncRequest,
  timeoutMs: number,
  connection: ServerResponse,
  checkSession: () => Promise<unknown>,
): Promise<string | undefined> {
  const { server, session } = request;
  const watch = UserWatch.of(server, session.userId);
  let isOver = timeoutMs === 0 || !request.since || request.fullState || server.stopping.aborted;
  // Where reads take a round trip, a sign-out may have come between the token's check and this.
  let deviceChanged = !isOver && server.db.isShared;
  let wake = (): void => undefined;
  const end = (): void => {
    isOver = true;
    wake();
  };
  const cleanUps = [
    watch.listen(() => wake()),
    server.notifier.subscribe(
      [topics.device(session.userId, session.deviceId), topics.stopping],
      () => {
        deviceChanged = true;
        if (server.stopping.aborted) isOver = true;
        wake();
      },
    ),
  ];
  const timer = isOver ? undefined : setTimeout(end, timeoutMs);
  connection.once('close', end);
  try {
    await notePoll(server, session.userId, request.presence);
    while (!connection.destroyed) {
      const woken = new Promise<void>((resolve) => (wake = resolve));
      const reply = await lookOnce(request, watch, isOver);
      if (deviceChanged) await checkSession();
      deviceChanged = false;
      if (reply) return reply;
      await woken;
    }
    return undefined;
  } finally {
    clearTimeout(timer);
    for (const cleanUp of cleanUps) cleanUp();
  }
}
