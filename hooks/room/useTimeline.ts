import { useLayoutEffect, useState } from 'react';
import { useSession } from '@/hooks/useSession';
import type { Timeline } from '@/services/timeline/types';

/** A room's timeline, open while the component is mounted, starting at `eventId` if given. */
export function useTimeline(roomId: string, eventId?: string): Timeline | undefined {
  const { timelines } = useSession();
  const [timeline, setTimeline] = useState<Timeline>();
  useLayoutEffect(() => {
    const opened = timelines.open(roomId, { eventId });
    setTimeline(opened);
    return () => opened.close();
  }, [timelines, roomId, eventId]);
  return timeline;
}
