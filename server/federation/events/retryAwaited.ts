import { authIdsOf, type Pdu } from '@/protocol/pdu';
import { askAny, badReply, ignoreRefusal } from '@/server/federation/transport/federationRequest';
import { perServer, type Homeserver } from '@/server/Homeserver';
import { Lanes } from '@/server/outbound/Lanes';
import { serversIn } from '@/server/rooms/members/roomServers';
import { requireRoom } from '@/server/rooms/roomRecords';
import { fetchAuthChain } from './fetchContext';
import { rulesOf, unknownAmong } from './judgeEvent';
import { saveOutliers } from './saveEvent';
import { verifyEvents } from './verifyEvent';

const LONGEST_WAIT_MS = 60 * 60_000;
/** After this, an event is taken in only when another cites it. */
const GIVE_UP_MS = 30 * 24 * 60 * 60_000;
const STILL_AWAITED = `FROM awaited_state JOIN rooms USING (room_id)
  WHERE local_count > 0 AND since_ts > ?`;

interface Awaited {
  eventId: string;
  roomId: string;
  pdu: string;
}

function awaitedFrom(server: Homeserver, name: string): Promise<Awaited[]> {
  return server.db.all(
    `SELECT event_id AS "eventId", room_id AS "roomId", pdu ${STILL_AWAITED} AND server_name = ?`,
    [server.now() - GIVE_UP_MS, name],
  );
}

async function retry(server: Homeserver, { eventId, roomId, pdu }: Awaited): Promise<void> {
  const { db } = server;
  const rules = await rulesOf(db, await requireRoom(db, roomId));
  const signed = { eventId, pdu: JSON.parse(pdu) as Pdu };
  const [event] = await verifyEvents(server, [signed], rules.version);
  if (!event) return;
  if ((await unknownAmong(db, authIdsOf(event.pdu))).length > 0) {
    await askAny(server, await serversIn(db, roomId), (origin) =>
      fetchAuthChain({ server, origin, rules }, eventId),
    ).catch(ignoreRefusal);
  }
  await saveOutliers(server, [event], rules);
}

/** Keeps trying each server whose state is awaited, so that its people need not speak to count. */
export const awaitedLanesOf = perServer(
  (server) =>
    new Lanes(server, {
      name: 'Verifying awaited state',
      longestWaitMs: LONGEST_WAIT_MS,
      async waiting() {
        const rows = await server.db.all<{ name: string }>(
          `SELECT DISTINCT server_name AS name ${STILL_AWAITED}`,
          [server.now() - GIVE_UP_MS],
        );
        return rows.map(({ name }) => name);
      },
      async step(name) {
        for (const awaited of await awaitedFrom(server, name)) await retry(server, awaited);
        if ((await awaitedFrom(server, name)).length === 0) return false;
        throw badReply(name, 'has events that cannot be verified yet');
      },
    }),
);
