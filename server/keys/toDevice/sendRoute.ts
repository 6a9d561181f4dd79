import { Type } from 'typebox';
import { route } from '@/server/http/route';
import { splitByServer } from '@/server/keys/remote/byServer';
import { DeviceMessages } from '@/server/keys/schemas';
import { deliver } from './inbox';
import { relay } from './relay';
import { isFirstSending } from './transactions';

export const sendToDeviceRoute = route({
  method: 'PUT',
  path: '/sendToDevice/:type/:txnId',
  auth: 'guest',
  rate: 'write',
  maxBodyBytes: 8 * 1024 * 1024,
  body: Type.Object({ messages: DeviceMessages }),
  handle: ({ server, session, params: { type, txnId }, body }) =>
    server.db.write(async (tx) => {
      if (!(await isFirstSending(server, tx, session, type, txnId))) return;
      const { local, remote } = splitByServer(server, body.messages);
      await deliver(server, tx, session.userId, type, local);
      for (const [destination, messages] of remote) {
        await relay(server, tx, destination, { sender: session.userId, type, messages });
      }
    }),
});
