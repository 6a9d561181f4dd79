import { i18n } from '@/locales/i18n';
import {
  DamagedFile,
  FileTooLarge,
  LocationNotRemovable,
  UnreadablePicture,
  VideoTagsNotRemovable,
} from '@/services/media/errors';

export function describeMediaError(error: unknown): string | undefined {
  if (error instanceof FileTooLarge)
    return i18n.t('media:errors.tooLarge', { max: error.maxMegabytes });
  if (error instanceof DamagedFile) return i18n.t('media:errors.damaged');
  if (error instanceof LocationNotRemovable) return i18n.t('media:errors.location');
  if (error instanceof VideoTagsNotRemovable) return i18n.t('media:errors.videoLocation');
  if (error instanceof UnreadablePicture) return i18n.t('media:errors.unreadablePicture');
  return undefined;
}
