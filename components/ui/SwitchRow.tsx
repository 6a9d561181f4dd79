import { clsx } from 'clsx';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { ListRow, type ListRowProps } from './ListRow';

interface SwitchRowProps extends Pick<ListRowProps, 'title' | 'subtitle' | 'icon' | 'disabled'> {
  value: boolean;
  onChange: (value: boolean) => void;
}

/** The whole row is the switch, so the track is only drawn: a control may not hold another. */
export function SwitchRow({ value, onChange, ...row }: SwitchRowProps): ReactNode {
  return (
    <ListRow
      role="switch"
      aria-label={row.title}
      aria-checked={value}
      onPress={() => onChange(!value)}
      trailing={
        <View
          className={clsx(
            'h-7 w-12 justify-center rounded-full border-2 px-0.5',
            value ? 'items-end border-accent bg-accent' : 'items-start border-muted',
          )}
        >
          <View className={clsx('h-5 w-5 rounded-full', value ? 'bg-on-accent' : 'bg-muted')} />
        </View>
      }
      {...row}
    />
  );
}
