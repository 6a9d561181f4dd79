import { pickFromGallery } from '@/platform/pickers';
import { uploadAvatar } from '@/services/media/uploadAvatar';
import { useSession } from './useSession';

/** The returned function picks a picture and uploads it. It gives undefined if the user cancels. */
export function useAvatarPicker(): () => Promise<string | undefined> {
  const { media } = useSession();
  return async () => {
    const [picked] = await pickFromGallery({ allowsEditing: true, aspect: [1, 1] });
    return picked && uploadAvatar(media, picked.blob);
  };
}
