import fc from 'fast-check';
import { expect, it } from 'vitest';
import { excerpt, highlightRanges } from './highlight';
import { formatQuery, parseQuery } from './query';
import { cutToLimits, hasTooManyTokens } from './queryLimits';

const marked = (text, typed) =>
  highlightRanges(text, parseQuery(typed).include).map(({ start, end }) => text.slice(start, end));

it('reads filters in any case, quoted or not', () => {
  expect(
    parseQuery('IN:“Trip plans” from:ann has:Images after:2024-2-29 before:2025 tent'),
  ).toMatchObject({
    rooms: ['Trip plans'],
    senders: ['ann'],
    kinds: ['image'],
    after: new Date(2024, 1, 29).getTime(),
    before: new Date(2025, 0, 1).getTime(),
    text: 'tent',
  });
});

it('searches for the words of a filter that means nothing', () => {
  const query = parseQuery('before:lunch after:2023-02-30');
  expect(query.include.map((term) => term.tokens.join(' '))).toEqual([
    'before lunch',
    'after 2023 02 30',
  ]);
  expect(query.after).toBeUndefined();
});

it('reads back what it wrote', () => {
  const query = parseQuery('in:!a:b from:@c:d has:link after:2024 before:2025-03 -no "two words');
  expect(parseQuery(formatQuery(query))).toEqual(query);
});

it('cuts an overlong query, and leaves others as they are', () => {
  expect(cutToLimits('word '.repeat(100_000))).toBe('word '.repeat(64));
  expect(cutToLimits('a'.repeat(1001))).toHaveLength(1000);
  expect(cutToLimits('晚上一起吃饭 -x')).toBe('晚上一起吃饭 -x');
  fc.assert(
    fc.property(fc.string({ unit: 'grapheme', minLength: 50, maxLength: 200 }), (typed) => {
      const cut = cutToLimits(typed);
      expect(typed.startsWith(cut) && cut.isWellFormed()).toBe(true);
      expect(hasTooManyTokens(parseQuery(cut))).toBe(false);
    }),
    { seed: 1, numRuns: 50 },
  );
});

it('marks matches in the text as it was written', () => {
  expect(marked('Un CAFÉ, Straße', 'strasse cafe')).toEqual(['CAFÉ', 'Straße']);
  expect(marked('晚上一起吃饭', '起吃 晚')).toEqual(['晚', '起吃']);
  expect(marked('ok 👍🏽 ｶﾞｲﾄﾞ', '👍 ガイド')).toEqual(['👍🏽', 'ｶﾞｲﾄﾞ']);
  expect(marked('my turn, my cat', '"my cat"')).toEqual(['my cat']);
});

it('cuts a long text around its first match', () => {
  const spans = excerpt(
    `${'hay '.repeat(200)}needle${' hay'.repeat(200)}`,
    parseQuery('needle').include,
  );
  expect(spans.map((span) => span.text).join('')).toMatch(/^…(hay ){5,10}needle.{150,240}…$/);
  expect(spans.filter((span) => span.matched)).toEqual([{ text: 'needle', matched: true }]);
});

it('finds any text by its own words, marking only inside it', () => {
  fc.assert(
    fc.property(fc.string({ unit: 'grapheme', maxLength: 8 }), (text) => {
      const { include } = parseQuery(`x${text}`);
      for (const term of include) {
        const [range] = highlightRanges(`x${text}`, [term]);
        expect(range!.end).toBeGreaterThan(range!.start);
        expect(range!.end).toBeLessThanOrEqual(text.length + 1);
      }
    }),
    { seed: 5, numRuns: 1000 },
  );
});
