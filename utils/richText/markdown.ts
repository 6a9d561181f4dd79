import MarkdownIt, { type StateInline, type Token } from 'markdown-it';

export interface Mention {
  userId: string;
  name: string;
}

export interface RenderedMarkdown {
  /** Absent when the text holds no formatting. */
  html?: string;
  userIds: string[];
  mentionsRoom: boolean;
}

const USER_ID = /^@[a-z0-9._=/+-]+:[a-z0-9-]+(?:\.[a-z0-9-]+)*(?::\d{1,5})?/i;
const WORD_CHARACTER = /[\p{L}\p{N}_]/u;
const PLAIN_TOKENS = new Set(['paragraph_open', 'paragraph_close', 'inline', 'text', 'softbreak']);

function mentionAt(text: string, known: Mention[]): (Mention & { length: number }) | undefined {
  const userId = USER_ID.exec(text)?.[0];
  if (userId) return { userId, name: userId, length: userId.length };
  const mention = known.find(
    ({ name }) => text.startsWith(`@${name}`) && !WORD_CHARACTER.test(text[name.length + 1] ?? ''),
  );
  return mention && { ...mention, length: mention.name.length + 1 };
}

function mentionRule(state: StateInline, silent: boolean): boolean {
  const { src, pos } = state;
  if (src[pos] !== '@' || state.linkLevel > 0) return false;
  if (WORD_CHARACTER.test(src[pos - 1] ?? '')) return false;
  const mention = mentionAt(src.slice(pos, state.posMax), state.env.mentions as Mention[]);
  if (!mention) return false;
  if (!silent) {
    const token = state.push('mention', '', 0);
    token.content = mention.name;
    token.info = mention.userId;
  }
  state.pos += mention.length;
  return true;
}

// The rules left out would change ordinary chat: indented lines, `&amp;`, `[1]: note`, `---`
// under a line. Linkify is on so that the underscores in an address are not read as emphasis.
const markdown = new MarkdownIt({ breaks: true, linkify: true }).disable([
  'code',
  'entity',
  'reference',
  'lheading',
  'image',
]);
const { escapeHtml } = markdown.utils;
markdown.inline.ruler.push('mention', mentionRule);
markdown.renderer.rules.mention = (tokens, index) => {
  const { info = '', content = '' } = tokens[index] ?? {};
  const path = encodeURIComponent(info).replace('%40', '@').replaceAll('%3A', ':');
  return `<a href="https://matrix.to/#/${path}">${escapeHtml(content)}</a>`;
};

function isFormatting(token: Token): boolean {
  return !PLAIN_TOKENS.has(token.type) && token.markup !== 'linkify';
}

export function renderMarkdown(text: string, mentions: Mention[]): RenderedMarkdown {
  const env = { mentions: [...mentions].sort((a, b) => b.name.length - a.name.length) };
  const blocks = markdown.parse(text, env);
  const tokens = blocks.flatMap((block) => [block, ...(block.children ?? [])]);
  const userIds = tokens.filter(({ type }) => type === 'mention').map(({ info }) => info);
  // A lone "-", "#" or "1." is something that was said, and not an empty list or heading.
  const isFormatted = tokens.some(isFormatting) && tokens.some(({ content }) => content.trim());
  const isOneParagraph = blocks.length === 3 && blocks[0]?.type === 'paragraph_open';
  const shown = isOneParagraph ? blocks.slice(1, 2) : blocks;
  return {
    html: isFormatted ? markdown.renderer.render(shown, markdown.options, env).trim() : undefined,
    userIds,
    mentionsRoom: tokens.some(
      ({ type, content }) => type === 'text' && /(?:^|\s)@room(?![\w-])/.test(content),
    ),
  };
}
