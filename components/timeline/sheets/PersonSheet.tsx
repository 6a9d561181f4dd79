import { router } from 'expo-router';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import { useEffect, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Avatar } from '@/components/ui/Avatar';
import { ListRow } from '@/components/ui/ListRow';
import { Sheet } from '@/components/ui/Sheet';
import { useRoomActions } from '@/context/roomActions';
import { useAction } from '@/hooks/useAction';
import { useSession } from '@/hooks/useSession';
import { openDirectChat } from '@/services/rooms/actions/create';
import type { Profile } from '@/services/rooms/types';

export function PersonSheet({
  userId,
  onClose,
}: {
  userId: string;
  onClose: () => void;
}): ReactNode {
  const { t } = useTranslation('timeline');
  const session = useSession();
  const { roomId } = useRoomActions();
  const [profile, setProfile] = useState<Profile>();
  useEffect(() => {
    session.background(
      session.members.profiles(roomId, [userId]).then((found) => setProfile(found.get(userId))),
    );
  }, [session, roomId, userId]);
  const message = useAction(async () => {
    const directId = await openDirectChat(session, userId);
    onClose();
    router.navigate({ pathname: '/room/[roomId]', params: { roomId: directId } });
  });
  const name = profile?.name ?? userId;
  return (
    <Sheet visible title={name} onClose={onClose}>
      <ListRow
        title={userId}
        leading={<Avatar id={userId} name={name} mxc={profile?.avatarUrl} size={48} />}
      />
      {!session.account.isGuest && userId !== session.account.userId && (
        <ListRow
          icon={MessageCircle}
          title={t('person.message')}
          disabled={message.busy}
          onPress={() => message.run()}
        />
      )}
    </Sheet>
  );
}
