import { useMemo, useRef } from 'react';
import type { TimelineState } from '@/services/timeline/types';
import { buildRows, holds, type Row } from '@/services/timelineRows/buildRows';

/** `null` is a row with no height. */
export type ListItem = Row | null;

const FEW_ROWS = 15;

export function useRows(state: TimelineState): ListItem[] {
  const { entries, firstUnreadKey, focusKey } = state;
  const awaitsOlder = state.hasOlder && state.error === undefined;
  const shown = useRef<ListItem[]>([]);
  return useMemo(() => {
    const before = shown.current;
    const rows = buildRows(
      { entries, firstUnreadKey },
      before.filter((row) => row !== null),
    );
    // The oldest row's heading depends on the page above it, and losing it would shift the text.
    const [oldest] = rows;
    if (oldest && awaitsOlder && rows.length > FEW_ROWS && !holds(oldest, focusKey)) rows.shift();
    // FlashList looks for the row that it anchors to only when the number of rows changes,
    // which it does not when a full window gains a page at one end and drops one at the other.
    const hasSlid = rows.length === before.length && rows[0]?.key !== before[0]?.key;
    shown.current = hasSlid ? [...rows, null] : rows;
    return shown.current;
  }, [entries, firstUnreadKey, focusKey, awaitsOlder]);
}
