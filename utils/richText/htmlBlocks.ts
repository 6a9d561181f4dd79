import { spansOf, styleInside, trimSpans, type SpanStyle } from './htmlSpans';
import { isElement, textOf, type HtmlElement, type HtmlNode } from './htmlTree';
import type { Block, Span, TableCell } from './types';

/** Deeper quotes and lists leave no room for text on a phone, so they stop indenting. */
export const MAX_INDENTS = 6;

interface Context {
  style: SpanStyle;
  indents: number;
}

const BLOCK_TAG = /^(?:p|div|h[1-6]|blockquote|ul|ol|li|pre|hr|table|details|summary|caption)$/;

function holdsBlock(node: HtmlNode): node is HtmlElement {
  return typeof node !== 'string' && (BLOCK_TAG.test(node.tag) || node.children.some(holdsBlock));
}

function codeBlock(pre: HtmlElement, { style }: Context): Block {
  const code = textOf(pre).replace(/\n$/, '');
  if (style.marks.includes('spoiler')) {
    return { kind: 'paragraph', spans: [{ text: code, marks: ['spoiler', 'code'] }] };
  }
  const classes = pre.children.find((child) => isElement(child, 'code'))?.attributes.class;
  return { kind: 'code', code, language: /\blanguage-([\w+#-]{1,30})/.exec(classes ?? '')?.[1] };
}

function listBlock(list: HtmlElement, context: Context): Block {
  const start = /^-?\d{1,9}$/.test(list.attributes.start ?? '') ? Number(list.attributes.start) : 1;
  return {
    kind: 'list',
    start: list.tag === 'ol' ? start : undefined,
    items: list.children
      .filter((child) => typeof child !== 'string' || child.trim())
      .map((child) => blocksOf([child], context)),
  };
}

function tableRows(nodes: HtmlNode[], style: SpanStyle): TableCell[][] {
  return nodes.flatMap((node) => {
    if (typeof node === 'string') return [];
    if (node.tag !== 'tr') return tableRows(node.children, style);
    const cells = node.children.filter((child) => isElement(child, 'th', 'td'));
    return [
      cells.map((cell) => ({
        isHeader: cell.tag === 'th',
        spans: trimSpans(spansOf(cell, style)),
      })),
    ];
  });
}

function elementBlocks(element: HtmlElement, outer: Context): Block[] {
  const { tag, children } = element;
  const style = styleInside(element, outer.style);
  const context = { ...outer, style };
  const indented = { style, indents: outer.indents + 1 };

  if (tag === 'hr') return [{ kind: 'rule' }];
  if (tag === 'pre') return [codeBlock(element, context)];
  if (/^h[1-6]$/.test(tag)) {
    return [{ kind: 'heading', level: Number(tag[1]), spans: trimSpans(spansOf(element, style)) }];
  }
  if (tag === 'table') {
    const captions = children.filter((child) => isElement(child, 'caption'));
    return [...blocksOf(captions, context), { kind: 'table', rows: tableRows(children, style) }];
  }
  if (outer.indents >= MAX_INDENTS) return blocksOf(children, context);
  if (tag === 'blockquote') return [{ kind: 'quote', blocks: blocksOf(children, indented) }];
  if (tag === 'ul' || tag === 'ol') return [listBlock(element, indented)];
  if (tag === 'details') {
    const title = children.find((child) => isElement(child, 'summary'));
    const rest = children.filter((child) => child !== title);
    const summary = title ? trimSpans(spansOf(title, style)) : [];
    return [{ kind: 'details', summary, blocks: blocksOf(rest, indented) }];
  }
  return blocksOf(children, context);
}

/** Keeps the tags that the Matrix specification allows. Any other gives only its text. */
export function blocksOf(
  nodes: HtmlNode[],
  context: Context = { style: { marks: [] }, indents: 0 },
): Block[] {
  const blocks: Block[] = [];
  let pending: Span[] = [];
  const endParagraph = (): void => {
    const spans = trimSpans(pending);
    if (spans.length > 0) blocks.push({ kind: 'paragraph', spans });
    pending = [];
  };
  for (const node of nodes) {
    if (holdsBlock(node)) {
      endParagraph();
      blocks.push(...elementBlocks(node, context));
    } else {
      pending.push(...spansOf(node, context.style));
    }
  }
  endParagraph();
  return blocks;
}
