import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Avatar } from '@/components/ui/Avatar';
import { Button } from '@/components/ui/Button';
import { refreshOwnProfile } from '@/context/ownProfile';
import { useAction } from '@/hooks/useAction';
import { useAvatarPicker } from '@/hooks/useAvatarPicker';
import { useSession } from '@/hooks/useSession';
import { setAvatar } from '@/services/rooms/actions/profile';
import type { Profile } from '@/services/rooms/types';

export function ProfilePicture({ profile }: { profile: Profile }): ReactNode {
  const { t } = useTranslation('settings');
  const session = useSession();
  const pick = useAvatarPicker();
  const save = async (mxc: string | undefined): Promise<void> => {
    await setAvatar(session, mxc);
    await refreshOwnProfile(session);
  };
  const remove = useAction(() => save(undefined));
  const change = useAction(async () => {
    const mxc = await pick();
    if (mxc) await save(mxc);
  });

  return (
    <View className="items-center gap-2 pt-2">
      <Avatar id={profile.userId} name={profile.name} mxc={profile.avatarUrl} size={112} />
      {!session.account.isGuest && (
        <View className="flex-row flex-wrap justify-center">
          <Button
            compact
            variant="ghost"
            label={t('profile.changePicture')}
            busy={change.busy}
            onPress={() => change.run()}
          />
          {!!profile.avatarUrl && (
            <Button
              compact
              variant="ghost"
              label={t('profile.removePicture')}
              busy={remove.busy}
              onPress={() => remove.run()}
            />
          )}
        </View>
      )}
    </View>
  );
}
