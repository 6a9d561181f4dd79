import { router } from 'expo-router';
import Bell from 'lucide-react-native/icons/bell';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Group } from '@/components/ui/Group';
import { ListRow } from '@/components/ui/ListRow';
import { PermissionBanner } from './PermissionBanner';

/** The part of Settings that leads to the rules. */
export function NotificationsGroup(): ReactNode {
  const { t } = useTranslation('notifications');
  return (
    <>
      <PermissionBanner />
      <Group>
        <ListRow
          chevron
          icon={Bell}
          title={t('title')}
          onPress={() => router.push('/settings/notifications')}
        />
      </Group>
    </>
  );
}
