import { expect, test } from 'vitest';
import { withoutMarks } from './withoutMarks';

test.each([
  ['to the **coast**, *soon*, ~~not~~ `now`', 'to the coast, soon, not now'],
  ['```ts\nlet a\n```', 'let a'],
  ['2*3*4 and 2 * 3 * 4', '2*3*4 and 2 * 3 * 4'],
  ['*.ts and *.js', '*.ts and *.js'],
  ['```', '```'],
])('%j is previewed as %j', (body, preview) => {
  expect(withoutMarks(body)).toBe(preview);
});
