import { avatarPreview } from '@/services/media/previews';
import { usePreviewUri } from './usePreviewUri';
import { useSession } from './useSession';

export function useThumbnailUri(
  mxc: string | null | undefined,
  sizePx: number,
): string | undefined {
  const { media } = useSession();
  return usePreviewUri(mxc ? avatarPreview(media, mxc, sizePx) : undefined).uri;
}
