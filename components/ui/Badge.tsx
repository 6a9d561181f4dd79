import { clsx } from 'clsx';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Text } from './Text';

const VARIANTS = {
  accent: { box: 'bg-accent', tone: 'on-accent' },
  danger: { box: 'bg-danger', tone: 'on-accent' },
  neutral: { box: 'bg-raised', tone: 'muted' },
} as const;

interface BadgeProps {
  /** A word, or a count, which stops at "99+". */
  value: string | number;
  variant?: keyof typeof VARIANTS;
  /** What a screen reader says in place of the bare value. */
  label?: string;
}

export function Badge({ value, variant = 'accent', label }: BadgeProps): ReactNode {
  const { box, tone } = VARIANTS[variant];
  return (
    <View
      {...(label && { accessible: true, role: 'img', 'aria-label': label })}
      className={clsx(
        'min-h-5 min-w-5 max-w-full items-center justify-center rounded-full px-1.5',
        box,
      )}
    >
      <Text
        size="caption"
        weight="medium"
        tone={tone}
        numberOfLines={1}
        maxFontSizeMultiplier={typeof value === 'number' ? 1.3 : 1.6}
      >
        {typeof value === 'number' && value > 99 ? '99+' : value}
      </Text>
    </View>
  );
}
