import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { highlight } from './highlight';
import { MAX_INDENTS } from './htmlBlocks';
import { readMessage, summariseMessage } from './readMessage';
import { HTML_FORMAT } from './types';

const formatted = (html: string) => ({ body: 'plain', format: HTML_FORMAT, formatted_body: html });
const read = (html: string): any[] => readMessage(formatted(html));
const linksIn = (body: string) =>
  (readMessage({ body })[0] as any).spans.flatMap((span: any) => span.href ?? []);

describe('HTML from other clients', () => {
  it('flattens inline styles and collapses white space', () => {
    expect(read('<p>\n a <b> b <i>c</i></b><br>\n d </p>')).toMatchObject([
      {
        spans: [
          { text: 'a ', marks: [] },
          { text: 'b ', marks: ['bold'] },
          { text: 'c', marks: ['bold', 'italic'] },
          { text: '\n' },
          { text: 'd' },
        ],
      },
    ]);
  });

  it('reads lists, quotes, code, tables and details', () => {
    expect(
      read(`<ol start="3">\n<li>a<ul><li>b</li></ul></li>\n</ol><blockquote>q</blockquote>
        <pre><code class="language-js">a &lt; b\n  c\n</code></pre>
        <table><thead><tr><th>h</th></tr></thead><tr><td>d</td></tr></table>
        <details><summary>s</summary>more</details>`),
    ).toMatchObject([
      { kind: 'list', start: 3, items: [[{ kind: 'paragraph' }, { kind: 'list' }]] },
      { kind: 'quote', blocks: [{ spans: [{ text: 'q' }] }] },
      { kind: 'code', code: 'a < b\n  c', language: 'js' },
      { kind: 'table', rows: [[{ isHeader: true }], [{ isHeader: false }]] },
      { kind: 'details', summary: [{ text: 's' }], blocks: [{ spans: [{ text: 'more' }] }] },
    ]);
  });

  it('shows only the text of unknown tags, and nothing of scripts', () => {
    const html = '<marquee>hi</marquee><script>x()</script><img src="https://a.test/p" alt=" cat">';
    expect(summariseMessage(formatted(html))).toBe('hi cat');
  });

  it.each(['javascript:x()', ' JAVASCRIPT:x()', 'data:text/html,x', '/settings', '//a.test'])(
    'does not link to %s',
    (href) => expect(read(`<a href="${href}">x</a>`)[0].spans[0].href).toBeUndefined(),
  );

  it('keeps a spoiler hidden in a summary, also around a code block', () => {
    const html = 'he <span data-mx-spoiler>dies<pre>twice</pre></span>';
    expect(summariseMessage(formatted(html))).not.toMatch(/dies|twice/);
  });

  it('stops indenting deep quotes, and uses the plain body past the limits', () => {
    const quotes = JSON.stringify(read(`${'<blockquote>'.repeat(50)}x`)).match(/quote/g);
    expect(quotes).toHaveLength(MAX_INDENTS);
    expect(summariseMessage(formatted(`${'<b>'.repeat(20_000)}x`))).toBe('plain');
    expect(summariseMessage(formatted('<i>x</i>'.repeat(5000)))).toBe('plain');
  });
});

it('strips the quotation that older clients put before a reply', () => {
  expect(summariseMessage(formatted('<mx-reply><b>old</b></mx-reply>new'))).toBe('new');
});

it('finds addresses in plain text, but not file names', () => {
  expect(
    linksIn('(https://a.org/x_(y)), www.b.de, main.py, me@c.org and matrix:r/trip:d.org.'),
  ).toEqual(['https://a.org/x_(y)', 'https://www.b.de', 'mailto:me@c.org', 'matrix:r/trip:d.org']);
  expect(linksIn('http://127.0.0.1:8008/app/room/!a?event=%24b')).toHaveLength(1);
});

it('highlights known languages without changing the code', () => {
  const tokens = highlight('const a = "<b>";', 'js');
  expect(tokens).toContainEqual({ text: 'const', scope: 'keyword' });
  expect(tokens.map(({ text }) => text).join('')).toBe('const a = "<b>";');
  expect(highlight('x', 'unheard-of')).toEqual([{ text: 'x' }]);
});

it('reads any mix of tags without failing, and links only to allowed schemes', () => {
  const tags = 'a b p ol li pre code table tr td details summary span br mx-reply'.split(' ');
  const piece = fc.oneof(
    fc.constantFrom(...tags.flatMap((tag) => [`<${tag}>`, `</${tag}>`])),
    fc.constantFrom('<a href="file:///x">', '<a href="https://a.test">', '<a href='),
    fc.string(),
  );
  fc.assert(
    fc.property(fc.array(piece, { maxLength: 40 }), (pieces) => {
      expect(JSON.stringify(read(pieces.join('')))).not.toMatch(/"href":"(?!https?:|mailto:)/);
    }),
    { seed: 7, numRuns: 500 },
  );
});
