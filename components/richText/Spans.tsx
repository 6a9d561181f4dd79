import { clsx } from 'clsx';
import { use, useState, type ComponentProps, type ReactNode } from 'react';
import { Text as NativeText, Platform, type TextStyle } from 'react-native';
import { Text } from '@/components/ui/Text';
import { i18n } from '@/locales/i18n';
import type { Mark, Span } from '@/utils/richText/types';
import { AppearanceContext, MONOSPACE } from './appearance';
import { LinkSpan } from './LinkSpan';

const MARK_CLASSES: Record<Mark, string> = {
  bold: 'font-bold',
  italic: 'italic',
  underline: 'underline',
  strike: 'line-through',
  code: 'rounded px-1 text-[0.8125rem]',
  small: 'text-[0.6875rem]',
  spoiler: 'rounded',
};

function fontOf(marks: readonly Mark[]): TextStyle | undefined {
  if (marks.includes('code')) return MONOSPACE;
  // iOS does not slant a font that has no italic face.
  if (Platform.OS === 'ios' && marks.includes('italic')) {
    return { fontFamily: 'System', fontWeight: marks.includes('bold') ? '700' : '400' };
  }
  return undefined;
}

interface SpansProps extends Pick<ComponentProps<typeof Text>, 'size' | 'weight'> {
  spans: Span[];
}

export function Spans({ spans, ...font }: SpansProps): ReactNode {
  const { tone } = use(AppearanceContext);
  const [isRevealed, setRevealed] = useState(false);
  const shade = tone === 'on-accent' ? 'bg-white/30' : 'bg-ink/10';

  const draw = ({ text, marks, href }: Span, index: number): ReactNode => {
    if (marks.includes('spoiler') && !isRevealed) {
      if (spans[index - 1]?.marks.includes('spoiler')) return null;
      return (
        <NativeText
          key={index}
          role="button"
          className={clsx('rounded-md px-2 font-medium', shade)}
          onPress={() => setRevealed(true)}
        >
          {i18n.t('timeline:richText.showSpoiler')}
        </NativeText>
      );
    }
    if (!href && marks.length === 0) return text;
    const isShaded = marks.includes('code') || marks.includes('spoiler');
    const look = {
      className: clsx(
        marks.map((mark) => MARK_CLASSES[mark]),
        isShaded && shade,
      ),
      style: fontOf(marks),
    };
    if (href) return <LinkSpan key={index} text={text} href={href} {...look} />;
    return (
      <NativeText key={index} {...look}>
        {text}
      </NativeText>
    );
  };

  return (
    <Text tone={tone} {...font}>
      {spans.map(draw)}
    </Text>
  );
}
