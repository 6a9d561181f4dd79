import { Parser } from 'htmlparser2';

export interface HtmlElement {
  tag: string;
  attributes: Record<string, string | undefined>;
  children: HtmlNode[];
}
export type HtmlNode = HtmlElement | string;

/** The Matrix specification's limit. */
const MAX_DEPTH = 100;
const MAX_ELEMENTS = 2000;
const HIDDEN_TAGS = new Set(['mx-reply', 'script', 'style', 'head', 'template', 'iframe']);

/** Parses HTML, leaving out what is never shown. Gives up on a document past the limits. */
export function readHtmlTree(html: string): HtmlNode[] | undefined {
  const root: HtmlElement = { tag: '', attributes: {}, children: [] };
  const open = [root];
  let elements = 0;
  let isTooLarge = false;
  const parser = new Parser({
    onopentag(tag, attributes) {
      const element = { tag, attributes, children: [] };
      if (!HIDDEN_TAGS.has(tag)) open.at(-1)?.children.push(element);
      open.push(element);
      if (++elements > MAX_ELEMENTS || open.length > MAX_DEPTH) {
        isTooLarge = true;
        parser.pause();
      }
    },
    ontext(text) {
      const siblings = open.at(-1)?.children ?? [];
      const previous = siblings.at(-1);
      if (typeof previous === 'string') siblings[siblings.length - 1] = previous + text;
      else siblings.push(text);
    },
    onclosetag() {
      if (open.length > 1) open.pop();
    },
  });
  parser.end(html);
  return isTooLarge ? undefined : root.children;
}

export function isElement(node: HtmlNode, ...tags: string[]): node is HtmlElement {
  return typeof node !== 'string' && tags.includes(node.tag);
}

export function textOf(node: HtmlNode): string {
  if (typeof node === 'string') return node;
  return node.tag === 'br' ? '\n' : node.children.map(textOf).join('');
}
