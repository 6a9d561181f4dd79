import { clsx } from 'clsx';
import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { desktopInput } from '@/platform/desktopInput';
import type { ColorToken } from '@/utils/theme';
import { Icon } from './Icon';
import { Touchable, type TouchableProps } from './Touchable';

interface IconButtonProps extends Omit<TouchableProps, 'children'> {
  icon: LucideIcon;
  label: string;
  tone?: ColorToken;
  size?: number;
  /** On an accent circle, for a screen's main action. */
  filled?: boolean;
}

export function IconButton({
  icon,
  label,
  tone,
  size,
  filled,
  className,
  ...props
}: IconButtonProps): ReactNode {
  return (
    <Touchable
      aria-label={label}
      {...desktopInput.tooltipProps(label)}
      className={clsx(
        'h-11 w-11 items-center justify-center rounded-full',
        filled ? 'bg-accent hover:bg-accent/90' : 'hover:bg-ink/10',
        className,
      )}
      {...props}
    >
      <Icon icon={icon} size={size} tone={filled ? 'on-accent' : tone} />
    </Touchable>
  );
}
