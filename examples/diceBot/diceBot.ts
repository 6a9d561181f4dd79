import { randomBytes, randomInt, timingSafeEqual } from 'node:crypto';
import { createServer, type IncomingMessage, type Server } from 'node:http';
import { json } from 'node:stream/consumers';

export interface Registration {
  id: string;
  url: string;
  as_token: string;
  hs_token: string;
  sender_localpart: string;
  namespaces: object;
}

interface RoomEvent {
  event_id: string;
  room_id: string;
  type: string;
  content: { membership?: unknown; msgtype?: unknown; body?: unknown };
  state_key?: string;
}

export function newRegistration(port: number): Registration {
  return {
    id: 'dice',
    url: `http://127.0.0.1:${port}`,
    as_token: randomBytes(32).toString('hex'),
    hs_token: randomBytes(32).toString('hex'),
    sender_localpart: 'dice',
    namespaces: {},
  };
}

function answerTo(text: string): string | undefined {
  const [command, dice = '1d6'] = text.trim().toLowerCase().split(/\s+/);
  if (command !== '!roll') return undefined;
  const [, count, sides] = /^([1-9]\d?)?d([1-9]\d{0,2})$/.exec(dice) ?? [];
  if (!sides) return 'Try !roll 2d6. I have 99 dice, with up to 999 sides.';
  const rolls = Array.from({ length: Number(count ?? 1) }, () => randomInt(Number(sides)) + 1);
  const total = rolls.reduce((sum, roll) => sum + roll);
  return rolls.length > 1 ? `${rolls.join(' + ')} = ${total}` : String(total);
}

/** Joins the rooms that it is invited to, and answers `!roll 2d6`. */
export function diceBot(homeserver: string, { as_token, hs_token }: Registration): Server {
  async function call(method: string, path: string[], body?: object): Promise<Response> {
    const response = await fetch(
      `${homeserver}/_matrix/client/v3/${path.map(encodeURIComponent).join('/')}`,
      {
        method,
        headers: { authorization: `Bearer ${as_token}` },
        body: JSON.stringify(body),
      },
    );
    // Failing the transaction has it sent again, which would not help with a refusal.
    if (response.status >= 500) throw new Error(`The homeserver answered ${response.status}`);
    return response;
  }

  async function handle({ event_id, room_id, type, content, state_key }: RoomEvent): Promise<void> {
    if (type === 'm.room.member' && content.membership === 'invite') {
      const me = (await (await call('GET', ['account', 'whoami'])).json()) as { user_id: string };
      if (state_key === me.user_id) await call('POST', ['join', room_id], {});
    }
    // Bots speak in notices and never answer one, so two of them cannot loop.
    const body =
      type === 'm.room.message' && content.msgtype === 'm.text' && answerTo(String(content.body));
    // With the event's ID as the transaction's, an event that comes twice is answered once.
    if (body)
      await call('PUT', ['rooms', room_id, 'send', type, event_id], { msgtype: 'm.notice', body });
  }

  async function statusFor(request: IncomingMessage): Promise<number> {
    const offered = Buffer.from(request.headers.authorization ?? '');
    const expected = Buffer.from(`Bearer ${hs_token}`);
    if (offered.length !== expected.length || !timingSafeEqual(offered, expected)) return 403;
    if (request.url === '/_matrix/app/v1/ping') return 200;
    if (!request.url?.startsWith('/_matrix/app/v1/transactions/')) return 404;
    const { events } = (await json(request)) as { events: RoomEvent[] };
    for (const event of events) await handle(event);
    return 200;
  }

  return createServer((request, response) => {
    void statusFor(request)
      .catch(() => 500)
      .then((status) =>
        response.writeHead(status, { 'content-type': 'application/json' }).end('{}'),
      );
  });
}
