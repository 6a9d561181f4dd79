import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useSession } from '@/hooks/useSession';
import { currentContent } from '@/services/events/edits';
import { readRelations } from '@/services/events/eventRows';
import type { Session } from '@/services/session/Session';
import { describeMessage } from './describeMessage';

async function summarise(session: Session, roomId: string, eventId: string): Promise<string> {
  const event = await session.events.fetch(roomId, eventId);
  if (event.redacted) return describeMessage({ kind: 'deleted', content: {} });
  if (event.decryption?.ok === false)
    return describeMessage({ kind: 'undecryptable', content: {} });
  const relations = await readRelations(session.db, roomId, [eventId]);
  return describeMessage({ kind: 'message', content: currentContent(event, relations) });
}

/** One line for a message anywhere in a room's history, read again as the room changes. */
export function useMessageSummary(roomId: string, eventId: string): string | undefined {
  const { t } = useTranslation('timeline');
  const session = useSession();
  const [summary, setSummary] = useState<{ eventId: string; text: string }>();
  useEffect(() => {
    let isWanted = true;
    const show = (text: string): void => {
      if (isWanted) setSummary({ eventId, text });
    };
    const read = (): void =>
      void summarise(session, roomId, eventId).then(show, () => {
        stop();
        show(t('reply.missing'));
      });
    const stop = session.rooms.watch(roomId).subscribe(read);
    read();
    return () => {
      isWanted = false;
      stop();
    };
  }, [session, roomId, eventId, t]);
  return summary?.eventId === eventId ? summary.text : undefined;
}
