export type Mark = 'bold' | 'italic' | 'underline' | 'strike' | 'code' | 'small' | 'spoiler';

/** A run of text with one style. Inline nesting is flattened into `marks`. */
export interface Span {
  text: string;
  marks: readonly Mark[];
  href?: string;
}

export interface TableCell {
  isHeader: boolean;
  spans: Span[];
}

export type Block =
  | { kind: 'paragraph'; spans: Span[] }
  | { kind: 'heading'; level: number; spans: Span[] }
  | { kind: 'quote'; blocks: Block[] }
  | { kind: 'list'; start?: number; items: Block[][] }
  | { kind: 'code'; code: string; language?: string }
  | { kind: 'table'; rows: TableCell[][] }
  | { kind: 'details'; summary: Span[]; blocks: Block[] }
  | { kind: 'rule' };

export const HTML_FORMAT = 'org.matrix.custom.html';
