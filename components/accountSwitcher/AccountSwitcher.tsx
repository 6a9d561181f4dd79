import { router } from 'expo-router';
import UserPlus from 'lucide-react-native/icons/user-plus';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Avatar } from '@/components/ui/Avatar';
import { Badge } from '@/components/ui/Badge';
import { Group } from '@/components/ui/Group';
import { ListRow } from '@/components/ui/ListRow';
import { switchAccount, useAppState } from '@/context/appState';
import { hasPlannedFeatures } from '@/context/plannedFeatures';
import { useObservable } from '@/hooks/useObservable';
import { localpartOf } from '@/protocol/ids';
import type { Session } from '@/services/session/Session';

function AccountRow({ session }: { session: Session }): ReactNode {
  const { t } = useTranslation('switcher');
  const { userId, homeserverUrl } = session.account;
  const rooms = useObservable(session.rooms.list).filter(({ unreadCount }) => unreadCount).length;
  return (
    <ListRow
      leading={<Avatar id={userId} name={localpartOf(userId)} size={36} />}
      title={userId}
      subtitle={homeserverUrl}
      trailing={rooms > 0 && <Badge value={rooms} label={t('unread', { rooms })} />}
      onPress={() => switchAccount(session)}
    />
  );
}

export function AccountSwitcher(): ReactNode {
  const { t } = useTranslation('switcher');
  const { session: current, sessions } = useAppState();
  if (!hasPlannedFeatures()) return null;
  return (
    <Group title={t('title')}>
      {sessions
        .filter((session) => session !== current)
        .map((session) => (
          <AccountRow key={session.storageId} session={session} />
        ))}
      <ListRow
        icon={UserPlus}
        title={t('add')}
        onPress={() => router.push('/settings/addAccount')}
      />
    </Group>
  );
}
