import { useMemo, type ReactNode } from 'react';
import { Text } from 'react-native';
import type { JsonObject } from '@/protocol/json';
import { readMessage } from '@/utils/richText/readMessage';
import type { Block } from '@/utils/richText/types';
import { AppearanceContext, type Appearance } from './appearance';
import { Blocks } from './Blocks';

const FEW_EMOJI =
  /^(?:(?:\p{Emoji_Presentation}|\p{Extended_Pictographic}\uFE0F)(?:\u200D\p{Extended_Pictographic}|\uFE0F)* ?){1,6}$/u;

export function isFewEmoji(content: JsonObject): boolean {
  return content.msgtype === 'm.text' && !content.format && FEW_EMOJI.test(String(content.body));
}

function withLead(blocks: Block[], lead: string | undefined): Block[] {
  if (!lead) return blocks;
  const [first, ...rest] = blocks;
  const span = { text: `${lead} `, marks: ['italic'] as const };
  return first?.kind === 'paragraph'
    ? [{ ...first, spans: [span, ...first.spans] }, ...rest]
    : [{ kind: 'paragraph', spans: [span] }, ...blocks];
}

interface RichTextProps extends Appearance {
  content: JsonObject;
  /** Words before the message, such as the name in an emote. */
  lead?: string;
}

export function RichText({ content, lead, tone, onLongPress }: RichTextProps): ReactNode {
  const blocks = useMemo(() => withLead(readMessage(content), lead), [content, lead]);
  if (isFewEmoji(content)) {
    return <Text className="text-[2.25rem] leading-[3rem] text-ink">{String(content.body)}</Text>;
  }
  return (
    <AppearanceContext value={{ tone, onLongPress }}>
      <Blocks blocks={blocks} />
    </AppearanceContext>
  );
}
