export interface Selection {
  start: number;
  end: number;
}

export interface TextEdit {
  text: string;
  selection: Selection;
}

export type Format =
  'bold' | 'italic' | 'strike' | 'code' | 'link' | 'quote' | 'bullets' | 'numbers';

function replace({ text, selection }: TextEdit, inner: string, open = '', close = ''): TextEdit {
  const start = selection.start + open.length;
  return {
    text: text.slice(0, selection.start) + open + inner + close + text.slice(selection.end),
    selection: { start, end: start + inner.length },
  };
}

function toggleWrap({ text, selection }: TextEdit, open: string, close = open): TextEdit {
  // Markdown does not see a marker that has a space on its inner side.
  const selected = text.slice(selection.start, selection.end);
  const inner = selected.trim();
  const start = selection.start + selected.indexOf(inner);
  const end = start + inner.length;
  if (text.slice(0, start).endsWith(open) && text.startsWith(close, end)) {
    const outer = { start: start - open.length, end: end + close.length };
    return replace({ text, selection: outer }, inner);
  }
  return replace({ text, selection: { start, end } }, inner, open, close);
}

function togglePrefix(edit: TextEdit, pattern: RegExp, prefix: (line: number) => string): TextEdit {
  const { text, selection } = edit;
  const start = text.slice(0, selection.start).lastIndexOf('\n') + 1;
  const end = `${text}\n`.indexOf('\n', selection.end);
  const lines = text.slice(start, end).split('\n');
  const changed = lines.every((line) => pattern.test(line))
    ? lines.map((line) => line.replace(pattern, ''))
    : lines.map((line, index) => prefix(index) + line);
  return replace({ text, selection: { start, end } }, '', changed.join('\n'));
}

/** Applies a toolbar format to the selection, or takes it off again. */
export function applyFormat(edit: TextEdit, format: Format): TextEdit {
  const selected = edit.text.slice(edit.selection.start, edit.selection.end);
  switch (format) {
    case 'bold':
      return toggleWrap(edit, '**');
    case 'italic':
      return toggleWrap(edit, '_');
    case 'strike':
      return toggleWrap(edit, '~~');
    case 'code': {
      if (!selected.includes('\n')) return toggleWrap(edit, '`');
      const startsLine = (edit.text[edit.selection.start - 1] ?? '\n') === '\n';
      return replace(edit, selected, startsLine ? '```\n' : '\n```\n', '\n```\n');
    }
    case 'link':
      return selected ? replace(edit, '', `[${selected}](`, ')') : replace(edit, '', '[', ']()');
    case 'quote':
      return togglePrefix(edit, /^> /, () => '> ');
    case 'bullets':
      return togglePrefix(edit, /^- /, () => '- ');
    case 'numbers':
      return togglePrefix(edit, /^\d+\. /, (line) => `${line + 1}. `);
  }
}

/** The name being typed after an `@` just before the caret, if any. */
export function mentionQuery({ text, selection }: TextEdit): string | undefined {
  if (selection.start !== selection.end) return undefined;
  return /(?:^|[\s(])@([^\s@]{0,64})$/.exec(text.slice(0, selection.start))?.[1];
}

export function completeMention(edit: TextEdit, name: string): TextEdit {
  const { end } = edit.selection;
  const start = end - (mentionQuery(edit) ?? '').length;
  return replace({ text: edit.text, selection: { start, end } }, '', `${name} `);
}
