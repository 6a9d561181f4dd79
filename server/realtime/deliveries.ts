import { tokenRevoked } from '@/server/accounts/hooks';
import type { Homeserver } from '@/server/Homeserver';
import { topics } from '@/server/Notifier';
import { receiptStored, toReceiptEvent } from '@/server/receipts/receipts';
import { toClientEvents } from '@/server/rooms/events/clientEvents';
import { eventStored, membershipChanged } from '@/server/rooms/hooks';
import { typingOf } from '@/server/typing/Typing';
import { CALL_SIGNALS, deliverSignal } from './callSignals';
import type { Connections } from './Connections';

export function startDeliveries(server: Homeserver, connections: Connections): void {
  eventStored.on(server, (tx, { event }) => {
    const signal = CALL_SIGNALS.find((name) => event.type === `m.${name}`);
    const subject = event.type === 'm.room.member' ? event.stateKey : undefined;
    tx.afterCommit(() =>
      connections.deliver(
        event.roomId,
        async ({ socket, view, sql }) => {
          const isUnwantedInvite = view.membership === 'invite' && view.ignores(event.sender);
          if (!view.sees(event) || isUnwantedInvite) return;
          const [payload] = await toClientEvents(sql, view, [event], { bundle: false });
          socket.emit('event', payload);
        },
        subject,
      ),
    );
    if (signal) tx.afterCommit(() => deliverSignal(connections, signal, event));
  });

  receiptStored.on(server, (tx, receipt) =>
    tx.afterCommit(() =>
      connections.deliver(receipt.room_id, ({ socket, view }) => {
        const event = view.membership === 'join' && toReceiptEvent([receipt], view.viewer.userId);
        if (event) socket.emit('receipt', { ...event, room_id: receipt.room_id });
      }),
    ),
  );

  typingOf(server).on('change', (roomId) => {
    const typists = typingOf(server).usersIn(roomId);
    connections.deliver(roomId, ({ socket, view }) => {
      const userIds = typists.filter((userId) => !view.ignores(userId));
      if (view.membership === 'join') socket.emit('typing', { room_id: roomId, user_ids: userIds });
    });
  });

  membershipChanged.on(server, (tx, { roomId, userId, membership }) =>
    tx.afterCommit(() =>
      connections.enqueue(async () => {
        for (const socket of connections.socketsIn(topics.user(userId))) {
          await socket[membership === 'join' ? 'join' : 'leave'](topics.room(roomId));
        }
      }),
    ),
  );

  tokenRevoked.on(server, (tx, { userId, deviceId }) =>
    tx.afterCommit(() => {
      for (const socket of connections.socketsIn(topics.device(userId, deviceId))) {
        socket.disconnect(true);
      }
    }),
  );
}
