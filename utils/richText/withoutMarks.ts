const FENCE = /^```.*$/gm;
const PAIR = /(^|[\s(])(\*{1,3}|~~|`)([^\s*~`](?:[^\n*~`]*[^\s*~`])?)\2(?=$|[\s.,:;!?)])/g;

/** Drops Markdown's marks from a plain body, for one-line previews, which draw no formatting. */
export function withoutMarks(body: string): string {
  return body.replace(FENCE, '').replace(PAIR, '$1$3').trim() || body;
}
