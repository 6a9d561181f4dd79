import { clsx } from 'clsx';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { use, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { startsRightToLeft } from '@/utils/direction';
import { blockText } from '@/utils/richText/readMessage';
import type { Block, Span } from '@/utils/richText/types';
import { AppearanceContext } from './appearance';
import { CodeBlock } from './CodeBlock';
import { Spans } from './Spans';
import { Table } from './Table';

function Details({ summary, blocks }: { summary: Span[]; blocks: Block[] }): ReactNode {
  const { t } = useTranslation('timeline');
  const { tone } = use(AppearanceContext);
  const [isOpen, setOpen] = useState(false);
  const title = summary.length > 0 ? summary : [{ text: t('richText.details'), marks: [] }];
  return (
    <View>
      <Touchable
        aria-expanded={isOpen}
        className="min-h-11 flex-row items-center gap-1"
        onPress={() => setOpen(!isOpen)}
      >
        <Icon icon={isOpen ? ChevronDown : ChevronRight} size={18} tone={tone} />
        <View className="shrink">
          <Spans spans={title} weight="medium" />
        </View>
      </Touchable>
      {isOpen && <Blocks blocks={blocks} className="pl-6" />}
    </View>
  );
}

function BlockView({ block }: { block: Block }): ReactNode {
  const { tone } = use(AppearanceContext);
  const border = tone === 'on-accent' ? 'border-on-accent/30' : 'border-muted/40';
  const isMirrored = (): boolean => startsRightToLeft(blockText(block));
  switch (block.kind) {
    case 'paragraph':
      return <Spans spans={block.spans} />;
    case 'heading':
      return (
        <Spans spans={block.spans} size={block.level <= 2 ? 'title' : 'label'} weight="bold" />
      );
    case 'quote':
      return (
        <Blocks
          blocks={block.blocks}
          className={clsx(
            'max-w-full',
            isMirrored() ? 'self-end border-r-[3px] pr-3' : 'self-start border-l-[3px] pl-3',
            border,
          )}
        />
      );
    case 'list': {
      const row = isMirrored() ? 'flex-row-reverse gap-1.5' : 'flex-row gap-1.5';
      return (
        <View role="list">
          {block.items.map((item, index) => (
            <View key={index} role="listitem" className={row}>
              <Text tone={tone} className="min-w-4 shrink-0 text-right">
                {block.start === undefined ? '•' : `${block.start + index}.`}
              </Text>
              <Blocks blocks={item} className="shrink" />
            </View>
          ))}
        </View>
      );
    }
    case 'code':
      return <CodeBlock code={block.code} language={block.language} />;
    case 'table':
      return <Table rows={block.rows} border={border} />;
    case 'details':
      return <Details summary={block.summary} blocks={block.blocks} />;
    case 'rule':
      return <View role="separator" className={clsx('my-1 border-t', border)} />;
  }
}

export function Blocks({ blocks, className }: { blocks: Block[]; className?: string }): ReactNode {
  return (
    <View className={clsx('gap-1', className)}>
      {blocks.map((block, index) => (
        <BlockView key={index} block={block} />
      ))}
    </View>
  );
}
