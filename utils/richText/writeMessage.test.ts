import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { readMessage, summariseMessage } from './readMessage';
import { writeMessage } from './writeMessage';

const ann = { userId: '@ann:a.org', name: 'Ann' };
const annLee = { userId: '@lee:a.org', name: 'Ann <Lee>' };

it.each([
  'hello',
  'two\n\nparagraphs',
  '<b>not bold</b> &amp; so on',
  '¯\\_(ツ)_/¯',
  'https://a.org/__init__.py',
  'a\n    indented',
  '-',
  '1.',
  '***',
  '#general',
  '/meeting at 3',
  'ann@a.org',
])('sends %j as plain text', (body) => {
  expect(writeMessage(body)).toEqual({ msgtype: 'm.text', body, 'm.mentions': {} });
});

it('turns Markdown into HTML, with no paragraph around a single one', () => {
  expect(writeMessage(' **a** ~~b~~ <i>\r\nc ')).toMatchObject({
    body: '**a** ~~b~~ <i>\nc',
    formatted_body: '<strong>a</strong> <s>b</s> &lt;i&gt;<br>\nc',
  });
  expect(readMessage(writeMessage('```ts\nlet a;\n```'))).toEqual([
    { kind: 'code', code: 'let a;', language: 'ts' },
  ]);
});

it('sends /me as an emote', () => {
  expect(writeMessage('/me waves')).toMatchObject({ msgtype: 'm.emote', body: 'waves' });
});

describe('mentions', () => {
  it('links picked names, the longest first, and typed IDs', () => {
    expect(writeMessage('@Ann <Lee>, @bo:b.org.', { mentions: [ann, annLee] })).toMatchObject({
      formatted_body:
        '<a href="https://matrix.to/#/@lee:a.org">Ann &lt;Lee&gt;</a>, ' +
        '<a href="https://matrix.to/#/@bo:b.org">@bo:b.org</a>.',
      'm.mentions': { user_ids: ['@lee:a.org', '@bo:b.org'] },
    });
  });

  it('notifies nobody from code, or from a name that was typed over', () => {
    expect(writeMessage('`@Ann @room` @Anna', { mentions: [ann] })['m.mentions']).toEqual({});
  });

  it('notifies the room, and the sender replied to, but never oneself', () => {
    const replyTo = { eventId: '$a', sender: ann.userId };
    expect(writeMessage('@room @me:a.org', { replyTo, ownUserId: '@me:a.org' })).toMatchObject({
      'm.mentions': { user_ids: [ann.userId], room: true },
      'm.relates_to': { 'm.in_reply_to': { event_id: '$a' } },
    });
  });
});

describe("users' text stays text", () => {
  const settings = { seed: 11, numRuns: 400 };
  const markup = fc.constantFrom('<script>', '</b>', '<img src=x>', '&lt;', '<!--', '"', "'", ' ');
  const text = fc
    .array(fc.oneof(markup, fc.stringMatching(/^[a-z0-9é字]{1,6}$/)), { minLength: 1 })
    .map((pieces) => `x${pieces.join('')}x`);
  const squeezed = (value: string) => value.replace(/\s+/g, ' ');

  it('in a plain body', () => {
    fc.assert(
      fc.property(fc.string({ unit: 'grapheme' }), (body) => {
        const [{ spans }] = readMessage({ body }) as any;
        expect(spans.map((span: any) => span.text).join('')).toBe(body);
      }),
      settings,
    );
  });

  it('inside formatting, a code block and a mentioned name', () => {
    fc.assert(
      fc.property(text, (typed) => {
        const mentions = [{ userId: ann.userId, name: typed }];
        for (const source of [`**${typed}**`, `\`\`\`\n${typed}\n\`\`\``, `@${typed}`]) {
          const content = writeMessage(source, { mentions });
          expect(content).toHaveProperty('formatted_body');
          expect(summariseMessage(content)).toBe(squeezed(typed));
        }
      }),
      settings,
    );
  });
});
