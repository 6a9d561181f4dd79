import Clock from 'lucide-react-native/icons/clock';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { MessageShield } from '@/components/security/MessageShield';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import type { TimelineEntry } from '@/services/timeline/types';

/** The small marks beside a message. */
export function StatusMarks({ entry }: { entry: TimelineEntry }): ReactNode {
  const { t } = useTranslation('timeline');
  return (
    <View className="min-h-[22px] min-w-4 flex-row items-center gap-1">
      {(entry.encryption || entry.unencrypted) && <MessageShield entry={entry} />}
      {entry.edited && entry.kind === 'message' && (
        <Text size="caption" tone="muted">
          {t('edited')}
        </Text>
      )}
      {entry.sendState === 'pending' && (
        <Icon icon={Clock} size={14} tone="muted" label={t('sending.pending')} />
      )}
    </View>
  );
}
