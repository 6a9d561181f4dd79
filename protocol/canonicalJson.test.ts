import fc from 'fast-check';
import { expect, test } from 'vitest';
import { canonicalJson, compareCodePoints } from './canonicalJson';

test.each([
  ['{}', '{}'],
  ['{"one": 1, "two": "Two"}', '{"one":1,"two":"Two"}'],
  ['{"b": "2", "a": "1"}', '{"a":"1","b":"2"}'],
  [
    `{"auth": {"success": true, "mxid": "@john.doe:example.com", "profile": {
      "display_name": "John Doe", "three_pids": [
        {"medium": "email", "address": "john.doe@example.org"},
        {"medium": "msisdn", "address": "123456789"}]}}}`,
    '{"auth":{"mxid":"@john.doe:example.com","profile":{"display_name":"John Doe","three_pids":[{"address":"john.doe@example.org","medium":"email"},{"address":"123456789","medium":"msisdn"}]},"success":true}}',
  ],
  ['{"a": "日本語"}', '{"a":"日本語"}'],
  ['{"本": 2, "日": 1}', '{"日":1,"本":2}'],
  ['{"a": "\\u65E5"}', '{"a":"日"}'],
  ['{"a": null}', '{"a":null}'],
  ['{"a": -0, "b": 1e10}', '{"a":0,"b":10000000000}'],
])("the specification's vector %#", (input, expected) => {
  expect(canonicalJson(JSON.parse(input))).toBe(expected);
});

test('keys that look like numbers, or lie beyond the basic plane, sort by code point', () => {
  expect(canonicalJson({ '😀': 0, ｚ: 0, 9: 0, 10: 0 })).toBe('{"10":0,"9":0,"ｚ":0,"😀":0}');
});

test('the order is that of UTF-8 bytes', () => {
  const text = fc.string({ unit: 'binary', maxLength: 3 });
  const agrees = fc.property(text, text, (left, right) => {
    const expected = Buffer.compare(Buffer.from(left), Buffer.from(right));
    expect(Math.sign(compareCodePoints(left, right))).toBe(expected);
  });
  fc.assert(agrees, { seed: 1, numRuns: 2000 });
});

test.each(
  [0.5, 2 ** 53, NaN, JSON.parse('['.repeat(101) + ']'.repeat(101))].map((value) => [value]),
)('value %# has no canonical form', (value) =>
  expect(() => canonicalJson({ value })).toThrow(/whole|nested/),
);

test('a canonical form reads back as the value, whatever the order of its keys', () => {
  const { value } = fc.letrec((tie) => ({
    value: fc.oneof(
      { maxDepth: 3 },
      fc.oneof(fc.constant(null), fc.boolean(), fc.maxSafeInteger(), fc.string({ unit: 'binary' })),
      fc.array(tie('value'), { maxLength: 3 }),
      fc.dictionary(fc.string({ unit: 'binary', maxLength: 2 }), tie('value'), { maxKeys: 4 }),
    ),
  }));
  const reverseKeys = (_key, child) =>
    child?.constructor === Object ? Object.fromEntries(Object.entries(child).reverse()) : child;
  const readsBack = fc.property(value, (child) => {
    const text = canonicalJson({ child });
    expect(JSON.parse(text)).toEqual({ child });
    expect(canonicalJson(JSON.parse(text, reverseKeys))).toBe(text);
  });
  fc.assert(readsBack, { seed: 1, numRuns: 500 });
});
