import { clsx } from 'clsx';
import type { ComponentProps, ReactNode } from 'react';
import { Text as NativeText } from 'react-native';

const SIZES = {
  display: 'text-2xl leading-8',
  title: 'text-lg leading-7',
  label: 'text-[15px] leading-[22px]',
  body: 'text-sm leading-[22px]',
  small: 'text-[13px] leading-5',
  caption: 'text-xs leading-[18px]',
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

/** Size, weight and colour are props; `className` is for layout. */
export function Text({
  size = 'body',
  weight = 'regular',
  tone = 'ink',
  className,
  ...props
}: TextProps): ReactNode {
  return (
    <NativeText className={clsx(SIZES[size], WEIGHTS[weight], TONES[tone], className)} {...props} />
  );
}
