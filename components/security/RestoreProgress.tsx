import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { Text } from '@/components/ui/Text';
import { useObservable } from '@/hooks/useObservable';
import { useSession } from '@/hooks/useSession';

export function RestoreProgress(): ReactNode {
  const { t } = useTranslation('security');
  const { restoring } = useObservable(useSession().security.backup.status);
  if (!restoring) return null;
  const label = restoring.total > 0 ? t('backup.restoring', restoring) : t('backup.downloading');
  return (
    <View className="gap-2 px-4 py-3">
      <Text size="small" tone="muted">
        {label}
      </Text>
      <ProgressBar value={restoring.done / restoring.total} label={label} />
    </View>
  );
}
