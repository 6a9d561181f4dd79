import { clsx } from 'clsx';
import type { ComponentProps, ReactNode } from 'react';
import { Pressable } from 'react-native';
import { lightHaptic } from '@/platform/haptics';

export interface TouchableProps extends ComponentProps<typeof Pressable> {
  /** A long press, or in a browser a right-click or the menu key. */
  onMenu?: () => void;
}

/** The base of every control: a button that dims when pressed and answers with a haptic. */
export function Touchable({
  onPress,
  onMenu,
  onLongPress = onMenu,
  className,
  ...props
}: TouchableProps): ReactNode {
  const withHaptic = (handler: TouchableProps['onPress']): TouchableProps['onPress'] =>
    handler &&
    ((event) => {
      lightHaptic();
      handler(event);
    });
  const contextMenu = onMenu && {
    onContextMenu: (event: Event) => {
      event.preventDefault();
      onMenu();
    },
  };
  return (
    <Pressable
      role="button"
      onPress={withHaptic(onPress)}
      onLongPress={withHaptic(onLongPress)}
      className={clsx('active:opacity-60', props.disabled && 'opacity-50', className)}
      {...contextMenu}
      {...props}
    />
  );
}
