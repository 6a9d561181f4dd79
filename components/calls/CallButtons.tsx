import Phone from 'lucide-react-native/icons/phone';
import Video from 'lucide-react-native/icons/video';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton } from '@/components/ui/IconButton';
import { useMayCall } from '@/hooks/calls/useMayCall';
import { usePlaceCall } from '@/hooks/calls/usePlaceCall';

export function CallButtons({ roomId }: { roomId: string }): ReactNode {
  const { t } = useTranslation('calls');
  const place = usePlaceCall(roomId);
  if (!useMayCall(roomId)) return null;
  return (
    <>
      <IconButton icon={Phone} label={t('start.voice')} onPress={() => place('voice')} />
      <IconButton icon={Video} label={t('start.video')} onPress={() => place('video')} />
    </>
  );
}
