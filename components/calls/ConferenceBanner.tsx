import Phone from 'lucide-react-native/icons/phone';
import Video from 'lucide-react-native/icons/video';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '@/components/ui/Banner';
import { useConferenceLink } from '@/hooks/calls/useConferenceLink';
import { useMayCall } from '@/hooks/calls/useMayCall';
import { usePlaceCall } from '@/hooks/calls/usePlaceCall';
import { useObservable } from '@/hooks/useObservable';
import { useSession } from '@/hooks/useSession';

/** The ways into a room's conference: this banner, and its link. */
export function ConferenceBanner({ roomId }: { roomId: string }): ReactNode {
  const { t } = useTranslation('calls');
  const { calls } = useSession();
  const conference = useObservable(calls.rosters.watch(roomId));
  const current = useObservable(calls.current);
  const mayCall = useMayCall(roomId);
  const place = usePlaceCall(roomId);
  useConferenceLink(roomId);
  if (!conference || !mayCall || current?.view.get().roomId === roomId) return null;
  return (
    <Banner
      flush
      icon={conference.kind === 'video' ? Video : Phone}
      message={t('conference.banner', { count: conference.seats.length })}
      action={{ label: t('conference.join'), onPress: () => place(conference.kind) }}
    />
  );
}
