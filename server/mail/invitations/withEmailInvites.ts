import { Type } from 'typebox';
import type { Feature } from '@/server/Feature';
import { route, type Route } from '@/server/http/route';
import { AnyObject } from '@/server/http/schemas';
import { validate } from '@/server/http/validate';
import { inviteByEmail } from './inviteByEmail';

const INVITE_PATH = '/rooms/:roomId/invite';
const EmailBody = Type.Object({ medium: Type.Literal('email'), address: Type.String() });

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

/** The standard gives invites by user ID and by address one path. Rooms need know only the first. */
export function withEmailInvites(rooms: Feature): Feature {
  const routes = rooms.routes?.map((each) =>
    each.path === INVITE_PATH ? eitherInvite(each) : each,
  );
  return { ...rooms, routes };
}
