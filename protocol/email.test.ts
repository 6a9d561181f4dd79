import { expect, test } from 'vitest';
import { normaliseEmail } from './email';

test.each([
  ' Ann@Example.ORG\r\n',
  'ann @ example.org',
  'mailto:ann@example.org',
  '\u202aann@example.org\u202c',
  'ａｎｎ＠example。org',
  'ann@example.org.',
  'Ann <ann@example.org>;',
  'Lee, Ann <Ann@example.org> ',
])('%j is ann@example.org', (typed) => {
  expect(normaliseEmail(typed)).toBe('ann@example.org');
});

test.each([
  'ann',
  'ann@example',
  '@ann:example.org',
  'Ann Lee ann@example.org',
  'ann@example.org, bob@example.org',
  'ann@example.org, Bob <bob@example.org>',
  'ann@example.org\r\nBcc: bob',
  `${'a'.repeat(250)}@example.org`,
])('%j is not one address', (typed) => {
  expect(normaliseEmail(typed)).toBeUndefined();
});
