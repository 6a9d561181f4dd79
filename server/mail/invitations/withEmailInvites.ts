import { Type } from 'typebox';
import { asObject } from '@/protocol/json';
import { MatrixError } from '@/protocol/MatrixError';
import type { Feature } from '@/server/Feature';
import { route, type Route } from '@/server/http/route';
import { AnyObject } from '@/server/http/schemas';
import { validate } from '@/server/http/validate';
import { requireEmail } from '@/server/mail/addresses/addresses';
import { inviteByEmail } from './inviteByEmail';

const INVITE_PATH = '/rooms/:roomId/invite';
const EmailBody = Type.Object({ medium: Type.Literal('email'), address: Type.String() });
const Addresses = Type.Object({
  invite_3pid: Type.Optional(Type.Array(EmailBody, { maxItems: 10 })),
});

function eitherInvite(byUserId: Route): Route {
  return route({
    method: 'POST',
    path: INVITE_PATH,
    auth: 'user',
    rate: byUserId.rate,
    body: AnyObject,
    handle(call) {
      const { server, session, params, body } = call;
      if (body.medium === undefined) {
        return byUserId.handle({ ...call, body: validate(byUserId.body ?? AnyObject, body) });
      }
      const { address } = validate(EmailBody, body);
      return inviteByEmail(server, { roomId: params.roomId, sender: session.userId, address });
    },
  });
}

/** Addresses are checked before the room is made. It stands even if a letter is then refused. */
function createWithAddresses(create: Route): Route {
  return {
    ...create,
    async handle(call) {
      const { server, session, body } = call;
      const { invite_3pid = [] } = validate(Addresses, body);
      const addresses = new Set(invite_3pid.map(({ address }) => requireEmail(address)));
      const created = asObject(await create.handle(call));
      const invite = { roomId: String(created.room_id), sender: session?.userId ?? '' };
      for (const address of addresses) {
        await inviteByEmail(server, { ...invite, address }).catch((error: unknown) => {
          if (!(error instanceof MatrixError)) throw error;
          const reason = `The room was made, but ${address} was not invited. ${error.message}`;
          throw new MatrixError(400, 'M_UNKNOWN', reason, created);
        });
      }
      return created;
    },
  };
}

const EXTENSIONS: Record<string, (plain: Route) => Route> = {
  [INVITE_PATH]: eitherInvite,
  '/createRoom': createWithAddresses,
};

/** The standard gives invites by user ID and by address the same paths. Rooms need know only the first. */
export function withEmailInvites(rooms: Feature): Feature {
  return { ...rooms, routes: rooms.routes?.map((each) => EXTENSIONS[each.path]?.(each) ?? each) };
}
