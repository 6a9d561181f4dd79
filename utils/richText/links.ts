import MarkdownIt from 'markdown-it';
import type { Mark, Span } from './types';

const SAFE_SCHEME = /^(?:https?:\/\/|ftp:\/\/|parley:\/\/|mailto:|magnet:|matrix:)/i;
const TRAILING_PUNCTUATION = /[.,;:!?)\]'"]+$/;

function tailLength(pattern: RegExp): (text: string, position: number) => number {
  return (text, position) =>
    pattern.exec(text.slice(position))?.[0].replace(TRAILING_PUNCTUATION, '').length ?? 0;
}

const finder = new MarkdownIt().linkify
  .set({ fuzzyLink: true })
  .add('//', null)
  .add('matrix:', { validate: tailLength(/^(?:r|u|roomid)\/\S{1,2000}/) })
  .add('parley:', { validate: tailLength(/^\/\/\S{1,2000}/) });

/** The address, if it is absolute and of a scheme that a message may link to. */
export function safeHref(href: string | undefined): string | undefined {
  const trimmed = href?.trim();
  return trimmed && SAFE_SCHEME.test(trimmed) ? trimmed : undefined;
}

/** Splits text into spans, so that each address in it is a link. */
export function findLinks(text: string, marks: readonly Mark[] = []): Span[] {
  const spans: Span[] = [];
  let position = 0;
  for (const match of finder.match(text) ?? []) {
    const isBareHost = match.schema === '';
    // Many file extensions are also country domains: main.py, README.md.
    if (isBareHost && !/^www\.|\/|\.(?:com|org|net|edu|gov|io)$/i.test(match.raw)) continue;
    if (match.index > position) spans.push({ text: text.slice(position, match.index), marks });
    const href = safeHref(isBareHost ? `https://${match.raw}` : match.url);
    spans.push({ text: match.raw, marks, href });
    position = match.lastIndex;
  }
  if (position < text.length) spans.push({ text: text.slice(position), marks });
  return spans;
}

function hostOf(href: string | undefined): string | undefined {
  return /^\w+:\/\/(?:www\.)?([^/?#]*)/.exec(href?.toLowerCase() ?? '')?.[1];
}

/** Whether a link's text names one site while the link leads to another. */
export function isMisleading(text: string, href: string): boolean {
  return findLinks(text).some((span) => hostOf(span.href) && hostOf(span.href) !== hostOf(href));
}
