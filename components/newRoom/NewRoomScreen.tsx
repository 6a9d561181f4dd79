import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { GuestNotice } from '@/components/auth/GuestNotice';
import { Screen } from '@/components/ui/Screen';
import { useSession } from '@/hooks/useSession';
import { RoomForm } from './RoomForm';

export function NewRoomScreen({ isSpace = false }: { isSpace?: boolean }): ReactNode {
  const { t } = useTranslation('rooms');
  const { isGuest } = useSession().account;
  return (
    <Screen title={t(isSpace ? 'new.space' : 'new.room')} back="/" scroll>
      {isGuest ? <GuestNotice /> : <RoomForm isSpace={isSpace} />}
    </Screen>
  );
}

export function NewSpaceScreen(): ReactNode {
  return <NewRoomScreen isSpace />;
}
