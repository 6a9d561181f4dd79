import ArrowDown from 'lucide-react-native/icons/arrow-down';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Badge } from '@/components/ui/Badge';
import { Button } from '@/components/ui/Button';
import { IconButton } from '@/components/ui/IconButton';
import { useRoomActions } from '@/context/roomActions';
import { useObservable } from '@/hooks/useObservable';
import { useSession } from '@/hooks/useSession';

const FLOATING = 'rounded-full border border-line bg-raised shadow-md';

/** Shown while the user is somewhere back in the history. */
export function HistoryButtons(): ReactNode {
  const { t } = useTranslation('timeline');
  const { roomId, open, jumpToLatest } = useRoomActions();
  const count = useObservable(useSession().rooms.watch(roomId))?.unreadCount ?? 0;
  return (
    <View className="absolute bottom-2 right-4 gap-3">
      <View className={FLOATING}>
        <IconButton
          icon={CalendarDays}
          size={20}
          tone="muted"
          label={t('date.title')}
          onPress={() => open({ kind: 'date', ts: Date.now() })}
        />
      </View>
      <View className={FLOATING}>
        <IconButton icon={ArrowDown} size={22} label={t('jumpToNewest')} onPress={jumpToLatest} />
        {count > 0 && (
          <View className="pointer-events-none absolute -right-1.5 -top-2">
            <Badge value={count} label={t('unreadCount', { count })} />
          </View>
        )}
      </View>
    </View>
  );
}

export function JumpToUnread({ onPress }: { onPress: () => void }): ReactNode {
  const { t } = useTranslation('timeline');
  return (
    <View className="absolute top-2 max-w-[90%] self-center rounded-2xl shadow-md">
      <Button compact icon={ArrowUp} label={t('jumpToUnread')} onPress={onPress} />
    </View>
  );
}
