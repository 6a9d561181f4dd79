import { clsx } from 'clsx';
import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { Platform, View } from 'react-native';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface ChipProps {
  label: string;
  selected?: boolean;
  icon?: LucideIcon;
  /** After the label, such as a badge. */
  trailing?: ReactNode;
  onPress: () => void;
}

/** A pill that filters. It is drawn 32 px high inside a 44 px target. */
export function Chip({ label, selected = false, icon, trailing, onPress }: ChipProps): ReactNode {
  const tone = selected ? 'on-accent' : 'ink';
  const state = { [Platform.OS === 'web' ? 'aria-pressed' : 'aria-selected']: selected };
  return (
    <Touchable onPress={onPress} className="min-h-11 justify-center rounded-full" {...state}>
      <View
        className={clsx(
          'min-h-8 min-w-11 flex-row items-center justify-center gap-1.5 rounded-full px-3',
          selected ? 'bg-accent' : 'bg-raised',
        )}
      >
        {icon && <Icon icon={icon} size={16} tone={tone} />}
        <Text size="small" weight="medium" tone={tone} numberOfLines={1} className="max-w-[12rem]">
          {label}
        </Text>
        {trailing}
      </View>
    </Touchable>
  );
}
