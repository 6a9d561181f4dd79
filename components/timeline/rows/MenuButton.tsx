import { clsx } from 'clsx';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { IconButton } from '@/components/ui/IconButton';
import { desktopInput } from '@/platform/desktopInput';

/** Beside a message: shown on hover or focus, and always there for a screen reader. */
export function MenuButton({ isOwn, onPress }: { isOwn: boolean; onPress: () => void }): ReactNode {
  const { t } = useTranslation('timeline');
  return (
    <View
      className={clsx(
        'pointer-events-none absolute top-0 h-full max-h-11 justify-center opacity-0 web:focus-within:opacity-100',
        desktopInput.canHover && 'group-hover:pointer-events-auto group-hover:opacity-100',
        isOwn ? '-left-11' : desktopInput.canHover ? '-right-11' : 'right-0',
      )}
    >
      <IconButton
        icon={Ellipsis}
        size={18}
        tone="muted"
        label={t('menu.open')}
        onPress={onPress}
        onLongPress={onPress}
      />
    </View>
  );
}
