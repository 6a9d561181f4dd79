import { Type } from 'typebox';
import { route } from '@/server/http/route';
import { AnyObject } from '@/server/http/schemas';
import { mapOf } from '@/server/keys/schemas';
import { deliver } from './inbox';

const TRANSACTION_MEMORY_MS = 24 * 60 * 60 * 1000;

export const sendToDeviceRoute = route({
  method: 'PUT',
  path: '/sendToDevice/:type/:txnId',
  auth: 'guest',
  rate: 'write',
  maxBodyBytes: 8 * 1024 * 1024,
  body: Type.Object({ messages: mapOf(mapOf(AnyObject)) }),
  handle: ({ server, session, params, body }) =>
    server.db.write(async (tx) => {
      const now = server.now();
      await tx.run('DELETE FROM to_device_transactions WHERE sent_ts < ?', [
        now - TRANSACTION_MEMORY_MS,
      ]);
      const isNew = await tx.run(
        `INSERT INTO to_device_transactions (user_id, device_id, type, txn_id, sent_ts)
         VALUES (?, ?, ?, ?, ?) ON CONFLICT DO NOTHING`,
        [session.userId, session.deviceId, params.type, params.txnId, now],
      );
      if (isNew) await deliver(server, tx, session.userId, params.type, body.messages);
    }),
});
