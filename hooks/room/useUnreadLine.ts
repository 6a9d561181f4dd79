import type { FlashListRef } from '@shopify/flash-list';
import { useEffect, useState, type RefObject } from 'react';
import type { ListItem } from './useRows';

interface UnreadLine {
  /** True until the line has been on screen. */
  isAbove: boolean;
  /** -1 while its page is not loaded. */
  index: number;
  /** Call on scrolling. */
  locate: () => void;
  dismiss: () => void;
}

export function useUnreadLine(
  list: RefObject<FlashListRef<ListItem> | null>,
  rows: ListItem[],
  { isSettled, mayLieEarlier }: { isSettled: boolean; mayLieEarlier: boolean },
): UnreadLine {
  const index = rows.findIndex((row) => row?.startsUnread);
  const [place, setPlace] = useState<'above' | 'seen'>();
  const locate = (): void => {
    if (!list.current || !isSettled || place === 'seen' || (index < 0 && !mayLieEarlier)) return;
    setPlace(index < Math.max(0, list.current.getFirstVisibleIndex()) ? 'above' : 'seen');
  };
  useEffect(locate);
  return { isAbove: place === 'above', index, locate, dismiss: () => setPlace('seen') };
}
