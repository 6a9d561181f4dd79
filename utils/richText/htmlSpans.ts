import type { HtmlElement, HtmlNode } from './htmlTree';
import { findLinks, safeHref } from './links';
import type { Mark, Span } from './types';

export type SpanStyle = Omit<Span, 'text'>;

const MARKS = new Map<string, Mark>([
  ['b', 'bold'],
  ['strong', 'bold'],
  ['i', 'italic'],
  ['em', 'italic'],
  ['u', 'underline'],
  ['s', 'strike'],
  ['del', 'strike'],
  ['code', 'code'],
  ['sup', 'small'],
  ['sub', 'small'],
]);

/** A sender's colours are left out: they cannot be readable in both themes. */
export function styleInside({ tag, attributes }: HtmlElement, outer: SpanStyle): SpanStyle {
  const mark = attributes['data-mx-spoiler'] === undefined ? MARKS.get(tag) : 'spoiler';
  return {
    marks: mark && !outer.marks.includes(mark) ? [...outer.marks, mark] : outer.marks,
    href: (tag === 'a' ? safeHref(attributes.href) : undefined) ?? outer.href,
  };
}

export function spansOf(node: HtmlNode, style: SpanStyle): Span[] {
  if (typeof node === 'string') {
    const text = node.replace(/[ \t\r\n]+/g, ' ');
    const isLiteral = style.href !== undefined || style.marks.includes('code');
    return isLiteral ? [{ ...style, text }] : findLinks(text, style.marks);
  }
  if (node.tag === 'br') return [{ ...style, text: '\n' }];
  if (node.tag === 'img') {
    return [{ ...style, text: node.attributes.alt ?? node.attributes.title ?? '' }];
  }
  const inner = styleInside(node, style);
  return node.children.flatMap((child) => spansOf(child, inner));
}

/** Drops the white space that HTML does not show: at the ends, doubled, and after a break. */
export function trimSpans(spans: Span[]): Span[] {
  const kept: Span[] = [];
  for (const span of spans) {
    const followsSpace = /[ \n]$/.test(kept.at(-1)?.text ?? ' ');
    const text = followsSpace ? span.text.replace(/^ /, '') : span.text;
    if (text) kept.push({ ...span, text });
  }
  for (let last = kept.pop(); last; last = kept.pop()) {
    const text = last.text.trimEnd();
    if (text) return [...kept, { ...last, text }];
  }
  return [];
}
