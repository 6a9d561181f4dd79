import { parseQuery, type SearchQuery } from './query';

export const MAX_QUERY_LENGTH = 1000;
export const MAX_QUERY_TOKENS = 64;

export function hasTooManyTokens({ include, exclude }: SearchQuery): boolean {
  return [...include, ...exclude].flatMap((term) => term.tokens).length > MAX_QUERY_TOKENS;
}

/** As much of the start of what a person typed or pasted as a search may hold. */
export function cutToLimits(typed: string): string {
  const characters = [...typed.slice(0, 2 * MAX_QUERY_LENGTH)].slice(0, MAX_QUERY_LENGTH);
  const start = (length: number): string => characters.slice(0, length).join('');
  const fits = (length: number): boolean => !hasTooManyTokens(parseQuery(start(length)));
  let [longest, tooLong] = [0, characters.length];
  if (fits(tooLong)) return start(tooLong);
  while (tooLong - longest > 1) {
    const middle = (longest + tooLong) >> 1;
    if (fits(middle)) longest = middle;
    else tooLong = middle;
  }
  return start(longest);
}
