/** The blocks of Hebrew, Arabic and their neighbours, and the marks that force their direction. */
const RIGHT_TO_LEFT = /[\u0590-\u08FF\uFB1D-\uFDFF\uFE70-\uFEFC\u200F\u202B\u202E\u2067]/;

/** Whether text reads from the right, going by its first letter. */
export function startsRightToLeft(text: string): boolean {
  return RIGHT_TO_LEFT.test(/\p{L}/u.exec(text)?.[0] ?? '');
}

/**
 * For a user's words inside a sentence of the app's, all of which read from the left. Without this
 * a name in Arabic turns the sentence round.
 */
export function isolated(text: string): string {
  return RIGHT_TO_LEFT.test(text) ? `\u200E\u2068${text}\u2069` : text;
}
