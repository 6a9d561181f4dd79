import { clsx } from 'clsx';
import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useLargeText } from '@/hooks/useLargeText';
import { Button } from './Button';
import { Icon } from './Icon';
import { Text } from './Text';

const VARIANTS = {
  info: { box: 'bg-accent/10', tone: 'accent-ink' },
  warning: { box: 'bg-warning/10', tone: 'warning' },
  danger: { box: 'bg-danger/10', tone: 'danger-ink' },
} as const;

interface BannerProps {
  message: string;
  variant?: keyof typeof VARIANTS;
  icon?: LucideIcon;
  action?: { label: string; onPress: () => void; busy?: boolean };
  /** From edge to edge with square corners, instead of a card. */
  flush?: boolean;
  className?: string;
}

export function Banner(props: BannerProps): ReactNode {
  const { message, variant = 'info', icon, action, flush, className } = props;
  const { box, tone } = VARIANTS[variant];
  const isLarge = useLargeText();
  return (
    <View
      className={clsx(
        'min-h-11 pl-4',
        !isLarge && 'flex-row items-center gap-3',
        action ? 'pr-1' : 'pr-4',
        !flush && 'rounded-2xl',
        box,
        className,
      )}
    >
      {icon && !isLarge && <Icon icon={icon} size={20} tone={tone} />}
      <Text
        role={variant === 'danger' ? 'alert' : 'status'}
        size="small"
        className={isLarge ? 'py-3 pr-2' : 'flex-1 py-3'}
      >
        {message}
      </Text>
      {action && (
        <Button
          variant="ghost"
          compact
          className={isLarge ? '-mt-2 self-end' : 'max-w-[40%]'}
          {...action}
        />
      )}
    </View>
  );
}
