import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { useRoomActions } from '@/context/roomActions';
import { formatDay } from '@/utils/dates';

export function DayDivider({ ts }: { ts: number }): ReactNode {
  const { t } = useTranslation('timeline');
  const { open } = useRoomActions();
  const day = formatDay(ts);
  return (
    <View className="flex-row items-center px-4">
      <View className="h-px flex-1 bg-line" />
      <Touchable
        aria-label={t('date.divider', { day })}
        className="min-h-11 shrink justify-center px-3"
        onPress={() => open({ kind: 'date', ts })}
      >
        <Text size="caption" weight="medium" tone="muted" className="text-center">
          {day}
        </Text>
      </Touchable>
      <View className="h-px flex-1 bg-line" />
    </View>
  );
}

export function UnreadLine(): ReactNode {
  const { t } = useTranslation('timeline');
  return (
    <View className="flex-row items-center gap-3 px-4 pt-2">
      <View className="h-px flex-1 bg-accent" />
      <Text size="caption" weight="medium" tone="accent-ink" className="shrink text-center">
        {t('newMessages')}
      </Text>
      <View className="h-px flex-1 bg-accent" />
    </View>
  );
}
