import fc from 'fast-check';
import { expect, it } from 'vitest';
import { APP_SCHEME, buildPermalink } from './buildLink';
import { parseLink } from './parseLink';

const HASHED_ID = `!${'aB-_'.repeat(10)}xyz`;
const room = (id: string, eventId?: string, via: string[] = []) => ({
  kind: 'room',
  room: id,
  eventId,
  via,
});

it.each([
  ['  #trip:example.org\r\n', room('#trip:example.org')],
  ['Join us (#trip:example.org:8448)!', room('#trip:example.org:8448')],
  [HASHED_ID, room(HASHED_ID)],
  ['<https://matrix.to/#/%23trip%3Aexample.org>', room('#trip:example.org')],
  [
    'matrix.to/#/!a:b.org/$e?via=b.org&amp;via=c.org&via=/x',
    room('!a:b.org', '$e', ['b.org', 'c.org']),
  ],
  ['[here](https://matrix.to/#/!a:b.org/%24old%2Fid)', room('!a:b.org', '$old/id')],
  ['matrix:r/trip:example.org?action=join', room('#trip:example.org')],
  ['MATRIX:roomid/a:b.org/e/event?via=b.org', room('!a:b.org', '$event', ['b.org'])],
  ['https://chat.example.org/app/room/!a:b.org?event=$e.', room('!a:b.org', '$e')],
  ['matrix:u/alice:example.org?action=chat', { kind: 'user', userId: '@alice:example.org' }],
  ['https://matrix.to/#/@alice:example.org', { kind: 'user', userId: '@alice:example.org' }],
  ['https://matrix.to.example.org/#/#trip:example.org', undefined],
  ['https://matrix.to/#/%E0%A4', undefined],
  ['!help', undefined],
  ['#hashtag', undefined],
  ['', undefined],
])('reads %j', (text, link) => expect(parseLink(text)).toEqual(link));

it('reads back the permalinks that it builds', () => {
  const link = fc.record({
    room: fc.constantFrom(HASHED_ID, '!a:b.org', '#café/&?:[::1]:8448'),
    eventId: fc.option(fc.stringMatching(/^\$[\w+/-]{43}$/), { nil: undefined }),
    via: fc.array(fc.constantFrom('b.org', 'localhost:8448', '[::1]'), { maxLength: 3 }),
  });
  const base = fc.constantFrom(
    APP_SCHEME,
    'http://127.0.0.1:8008/app/',
    'https://example.org/chat/app/',
  );
  fc.assert(
    fc.property(
      base,
      link,
      (start, parts) =>
        void expect(parseLink(buildPermalink(start, parts))).toEqual({ kind: 'room', ...parts }),
    ),
    { seed: 3 },
  );
});

it('never throws', () => {
  const piece = fc.oneof(
    fc.string({ unit: 'binary' }),
    fc.constantFrom(
      'matrix:',
      'r/',
      'matrix.to/#/',
      'parley://room/',
      '%',
      '!',
      '#',
      ':',
      '/$',
      '?via=',
    ),
  );
  fc.assert(
    fc.property(
      fc.array(piece),
      (pieces) => void expect(() => parseLink(pieces.join(''))).not.toThrow(),
    ),
    { seed: 3, numRuns: 1000 },
  );
});
