import { asString, type JsonObject } from '@/protocol/json';
import { blocksOf } from './htmlBlocks';
import { readHtmlTree } from './htmlTree';
import { findLinks } from './links';

import { HTML_FORMAT, type Block } from './types';

/** What to draw for a message. HTML that is empty or past the limits gives way to the plain body. */
export function readMessage(content: JsonObject): Block[] {
  const html = content.format === HTML_FORMAT ? asString(content.formatted_body) : undefined;
  const blocks = html ? blocksOf(readHtmlTree(html) ?? []) : [];
  if (blocks.length > 0) return blocks;
  return [{ kind: 'paragraph', spans: findLinks(asString(content.body) ?? '') }];
}

export function blockText(block: Block): string {
  const lines = (blocks: Block[]): string => blocks.map(blockText).join(' ');
  switch (block.kind) {
    case 'paragraph':
    case 'heading':
      return block.spans
        .map((span) => (span.marks.includes('spoiler') ? '▒▒▒' : span.text))
        .join('');
    case 'quote':
      return lines(block.blocks);
    case 'details':
      return blockText({ kind: 'paragraph', spans: block.summary });
    case 'list':
      return lines(block.items.flat());
    case 'table':
      return lines(block.rows.flat().map(({ spans }) => ({ kind: 'paragraph', spans })));
    case 'code':
      return block.code;
    case 'rule':
      return '';
  }
}

/** A message on one line, for quotations and previews: no markup, and spoilers stay hidden. */
export function summariseMessage(content: JsonObject): string {
  return readMessage(content).map(blockText).join(' ').replace(/\s+/g, ' ').trim();
}
