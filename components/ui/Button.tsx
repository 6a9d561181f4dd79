import { clsx } from 'clsx';
import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { Icon } from './Icon';
import { Spinner } from './Spinner';
import { Text } from './Text';
import { Touchable, type TouchableProps } from './Touchable';

const VARIANTS = {
  primary: { box: 'bg-accent hover:bg-accent/90', tone: 'on-accent' },
  secondary: { box: 'bg-raised hover:bg-line', tone: 'ink' },
  ghost: { box: 'hover:bg-accent/10', tone: 'accent-ink' },
  danger: { box: 'bg-danger/10 hover:bg-danger/20', tone: 'danger-ink' },
} as const;

interface ButtonProps extends Omit<TouchableProps, 'children'> {
  label: string;
  variant?: keyof typeof VARIANTS;
  icon?: LucideIcon;
  busy?: boolean;
  compact?: boolean;
}

export function Button({
  label,
  variant = 'primary',
  icon,
  busy = false,
  compact,
  disabled,
  className,
  ...props
}: ButtonProps): ReactNode {
  const { box, tone } = VARIANTS[variant];
  return (
    <Touchable
      aria-label={label}
      aria-busy={busy}
      disabled={disabled || busy}
      className={clsx(
        'max-w-full flex-row items-center justify-center gap-2 rounded-2xl py-2',
        compact ? 'min-h-11 px-3' : 'min-h-12 px-5',
        box,
        className,
      )}
      {...props}
    >
      {busy ? <Spinner tone={tone} /> : icon && <Icon icon={icon} tone={tone} size={20} />}
      <Text
        size={compact ? 'body' : 'label'}
        weight="medium"
        tone={tone}
        className="shrink text-center"
      >
        {label}
      </Text>
    </Touchable>
  );
}
