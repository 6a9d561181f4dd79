import { clsx } from 'clsx';
import type { ComponentProps, ReactNode } from 'react';
import { Pressable } from 'react-native';
import { lightHaptic } from '@/platform/haptics';

export type TouchableProps = ComponentProps<typeof Pressable>;

/** The base of every control: a button that dims when pressed and answers with a haptic. */
export function Touchable({
  onPress,
  onLongPress,
  className,
  ...props
}: TouchableProps): ReactNode {
  const withHaptic = (handler: TouchableProps['onPress']): TouchableProps['onPress'] =>
    handler &&
    ((event) => {
      lightHaptic();
      handler(event);
    });
  return (
    <Pressable
      role="button"
      onPress={withHaptic(onPress)}
      onLongPress={withHaptic(onLongPress)}
      className={clsx('active:opacity-60', props.disabled && 'opacity-50', className)}
      {...props}
    />
  );
}
