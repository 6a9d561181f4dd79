import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { readMessage, summariseMessage } from './readMessage';
import { HTML_FORMAT } from './types';
import { fitsInEvent, writeMessage } from './writeMessage';

const received = ({ html }: { html?: string }) => ({ format: HTML_FORMAT, formatted_body: html });
const nobody = { userIds: [], room: false };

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
  expect(writeMessage(body)).toEqual({ msgtype: 'm.text', body, mentions: nobody });
});

it('turns Markdown into HTML, with no paragraph around a single one', () => {
  expect(writeMessage(' **a** ~~b~~ <i>\r\nc ')).toMatchObject({
    body: '**a** ~~b~~ <i>\nc',
    html: '<strong>a</strong> <s>b</s> &lt;i&gt;<br>\nc',
  });
  expect(readMessage(received(writeMessage('```ts\nlet a;\n```')))).toEqual([
    { kind: 'code', code: 'let a;', language: 'ts' },
  ]);
});

it('sends /me as an emote', () => {
  expect(writeMessage('/me waves')).toMatchObject({ msgtype: 'm.emote', body: 'waves' });
});

describe('mentions', () => {
  it('links picked names, the longest first, and typed IDs', () => {
    expect(writeMessage('@Ann <Lee>, @bo:b.org.', [ann, annLee])).toMatchObject({
      html:
        '<a href="https://matrix.to/#/@lee:a.org">Ann &lt;Lee&gt;</a>, ' +
        '<a href="https://matrix.to/#/@bo:b.org">@bo:b.org</a>.',
      mentions: { userIds: ['@lee:a.org', '@bo:b.org'] },
    });
  });

  it('notifies nobody from code, or from a name that was typed over', () => {
    expect(writeMessage('`@Ann @room` @Anna', [ann]).mentions).toEqual(nobody);
  });

  it('notifies the room', () => {
    expect(writeMessage('@room hi').mentions.room).toBe(true);
  });
});

it('measures a message in bytes, as it will be sent', () => {
  const message = writeMessage('字'.repeat(17_000));
  expect(fitsInEvent(message, { isEdit: false, encrypted: false })).toBe(true);
  expect(fitsInEvent(message, { isEdit: false, encrypted: true })).toBe(false);
  expect(fitsInEvent(message, { isEdit: true, encrypted: false })).toBe(false);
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
          const content = received(writeMessage(source, mentions));
          expect(summariseMessage(content)).toBe(squeezed(typed));
        }
      }),
      settings,
    );
  });
});
