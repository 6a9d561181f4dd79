import { clsx } from 'clsx';
import type { ComponentProps, ReactNode } from 'react';
import { Platform, Text as NativeText } from 'react-native';
import { typeScale } from '@/utils/theme';

const SIZES = {
  display: 'text-display',
  title: 'text-title',
  label: 'text-label',
  body: 'text-body',
  small: 'text-small',
  caption: 'text-caption',
};

const WEIGHTS = { regular: 'font-sans', medium: 'font-medium', bold: 'font-bold' };

const TONES = {
  ink: 'text-ink',
  muted: 'text-muted',
  'accent-ink': 'text-accent-ink',
  'on-accent': 'text-on-accent',
  'on-code': 'text-on-code',
  'danger-ink': 'text-danger-ink',
  warning: 'text-warning',
};

export type Tone = keyof typeof TONES;

interface TextProps extends ComponentProps<typeof NativeText> {
  size?: keyof typeof SIZES;
  weight?: keyof typeof WEIGHTS;
  tone?: Tone;
}

/** What `maxFontSizeMultiplier` does on phones, for browsers, which ignore it. */
function capped(size: keyof typeof SIZES, multiplier: number): object {
  const [fontSize, lineHeight] = typeScale[size].map(
    (points) => `min(${points / 16}rem, ${points * multiplier}px)`,
  );
  return { fontSize, lineHeight };
}

/** Size, weight and colour are props; `className` is for layout. */
export function Text({
  size = 'body',
  weight = 'regular',
  tone = 'ink',
  className,
  ...props
}: TextProps): ReactNode {
  const cap = Platform.OS === 'web' && props.maxFontSizeMultiplier;
  return (
    <NativeText
      className={clsx(SIZES[size], WEIGHTS[weight], TONES[tone], className)}
      {...(cap && { style: capped(size, cap) })}
      {...props}
    />
  );
}
