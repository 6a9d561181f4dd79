import type { Socket } from 'socket.io';
import { Type } from 'typebox';
import { forbidden, MatrixError } from '@/protocol/MatrixError';
import type { Homeserver } from '@/server/Homeserver';
import { toMatrixError } from '@/server/http/errors';
import { checkJson } from '@/server/http/parseJson';
import { limitRate } from '@/server/http/rateLimits';
import { AnyObject } from '@/server/http/schemas';
import { validate } from '@/server/http/validate';
import { appendEvent } from '@/server/rooms/events/appendEvent';
import { requireJoined } from '@/server/rooms/members/memberships';
import { findRoom } from '@/server/rooms/roomRecords';
import { sessionOf } from './Connections';

/** Each stands for the room event of the same name with `m.` before it. */
export const CALL_SIGNALS = ['call.invite', 'call.answer', 'call.candidates', 'call.hangup'];

const Signal = Type.Object({ room_id: Type.String(), content: AnyObject });

async function sendSignal(
  server: Homeserver,
  socket: Socket,
  name: string,
  payload: unknown,
): Promise<object> {
  const { userId, isGuest } = sessionOf(socket);
  await limitRate(server, 'send', userId);
  if (isGuest) throw new MatrixError(403, 'M_GUEST_ACCESS_FORBIDDEN', 'Guests cannot call.');
  checkJson(payload);
  const { room_id: roomId, content } = validate(Signal, payload);
  return server.db.write(async (tx) => {
    await requireJoined(tx, roomId, userId);
    if ((await findRoom(tx, roomId))?.encryption) {
      throw forbidden('In an encrypted room, call signalling must be encrypted.');
    }
    const event = await appendEvent(server, tx, {
      roomId,
      sender: userId,
      type: `m.${name}`,
      content,
    });
    return { event_id: event.eventId };
  });
}

export function acceptCallSignals(server: Homeserver, socket: Socket): void {
  for (const name of CALL_SIGNALS) {
    socket.on(name, async (payload: unknown, acknowledge: unknown) => {
      const reply = await sendSignal(server, socket, name, payload).catch((error: Error) =>
        toMatrixError(server.log, error, name).toJSON(),
      );
      if (typeof acknowledge === 'function') acknowledge(reply);
    });
  }
}
