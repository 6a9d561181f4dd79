import { useTranslation } from 'react-i18next';
import { confirm, showToast } from '@/context/feedback';
import type { PickedFile } from '@/platform/pickers/types';
import { prepareAttachment } from '@/services/media/prepareAttachment';
import { describeError } from './describeError';
import { useSession } from './useSession';

/** Queues files in order. One that is refused gets a toast, and does not hold up the rest. */
export function useSendPicked(roomId: string): (picked: PickedFile[]) => Promise<void> {
  const { media } = useSession();
  return async (picked) => {
    for (const file of picked) {
      try {
        await media.attachments.send(roomId, await prepareAttachment(file));
      } catch (error) {
        showToast(describeError(error), 'error');
      }
    }
  };
}

/** For pasted and dropped files. It asks first, since either can happen by accident. */
export function useSendFiles(roomId: string): (dropped: File[]) => void {
  const { t } = useTranslation('media');
  const sendPicked = useSendPicked(roomId);
  return (dropped) => {
    const picked = dropped.map((blob) => ({ blob, name: blob.name, mimetype: blob.type }));
    void confirm({
      title: t('confirmSend', { count: picked.length }),
      message: picked.map(({ name }) => name).join(', '),
      action: t('send'),
    }).then((agreed) => (agreed ? sendPicked(picked) : undefined));
  };
}
