import { clsx } from 'clsx';
import { memo, type ReactNode } from 'react';
import { View } from 'react-native';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { i18n } from '@/locales/i18n';
import { desktopInput } from '@/platform/desktopInput';
import { ROW_TARGET } from '@/platform/keyboard/marks';

/**
 * Beside a message: shown on hover or focus, and always there for a screen reader. Every row has
 * one, so its dots are text, which draws sooner than an icon.
 */
export const MenuButton = memo(function MenuButton({
  isOwn,
  onPress,
}: {
  isOwn: boolean;
  onPress: () => void;
}): ReactNode {
  return (
    <View
      className={clsx(
        'pointer-events-none absolute top-0 h-full max-h-11 justify-center opacity-0 web:focus-within:opacity-100',
        desktopInput.canHover && 'group-hover:pointer-events-auto group-hover:opacity-100',
        isOwn ? '-left-11' : desktopInput.canHover ? '-right-11' : 'right-0',
      )}
    >
      <Touchable
        {...ROW_TARGET}
        aria-label={i18n.t('timeline:menu.open')}
        className="h-11 w-11 items-center justify-center rounded-full hover:bg-ink/10"
        onPress={onPress}
        onLongPress={onPress}
      >
        <Text
          aria-hidden
          maxFontSizeMultiplier={1}
          size="caption"
          tone="muted"
          className="select-none"
        >
          •••
        </Text>
      </Touchable>
    </View>
  );
});
