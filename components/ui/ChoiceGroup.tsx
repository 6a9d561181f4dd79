import Circle from 'lucide-react-native/icons/circle';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import type { ReactNode } from 'react';
import { Group } from './Group';
import { Icon } from './Icon';
import { ListRow, type ListRowProps } from './ListRow';

export interface Choice<Value> extends Pick<
  ListRowProps,
  'title' | 'subtitle' | 'icon' | 'leading' | 'disabled'
> {
  value: Value;
}

interface ChoiceGroupProps<Value> {
  title?: string;
  footer?: string;
  choices: readonly Choice<Value>[];
  value: Value | undefined;
  onChange: (value: Value) => void;
  disabled?: boolean;
}

/** One of several, as radio rows. */
export function ChoiceGroup<Value extends string | number>(
  props: ChoiceGroupProps<Value>,
): ReactNode {
  const { choices, value: chosen, onChange, disabled, ...group } = props;
  return (
    <Group role="radiogroup" {...group}>
      {choices.map(({ value, ...row }) => (
        <ListRow
          key={value}
          role="radio"
          aria-label={row.title}
          aria-checked={value === chosen}
          disabled={disabled}
          onPress={() => onChange(value)}
          trailing={
            value === chosen ? (
              <Icon icon={CircleCheck} size={22} />
            ) : (
              <Icon icon={Circle} size={22} tone="muted" />
            )
          }
          {...row}
        />
      ))}
    </Group>
  );
}
