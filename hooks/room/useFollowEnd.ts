import type { FlashListRef } from '@shopify/flash-list';
import { useEffect, useRef, useState, type RefObject } from 'react';
import type { NativeScrollEvent } from 'react-native';

const NEAR_END_PX = 48;
const AT_END_PX = 4;

interface Options {
  /** Whether the list ends at the newest message. */
  isLive: boolean;
  initially: boolean;
  /** A new value goes to the end. */
  request: number;
}

interface FollowEnd {
  isFollowing: boolean;
  /** Call when the list is moved by anything but the user. */
  onMove: (isAtEnd: boolean) => void;
  onScroll: (event: NativeScrollEvent) => void;
  /** Call when the list or its content changes size. */
  keepAtEnd: () => void;
}

/** Holds a list at its end as it grows, until the user scrolls up. */
export function useFollowEnd<Item>(
  list: RefObject<FlashListRef<Item> | null>,
  { isLive, initially, request }: Options,
): FollowEnd {
  const [isFollowing, setState] = useState(initially);
  const latest = useRef({ isFollowing, request, offset: 0, distance: 0 }).current;

  const setFollowing = (value: boolean): void => {
    latest.isFollowing = value;
    setState(value);
  };
  const keepAtEnd = (): void => {
    if (latest.isFollowing) list.current?.getNativeScrollRef()?.scrollToEnd({ animated: false });
  };

  useEffect(() => {
    if (request === latest.request) return;
    latest.request = request;
    setFollowing(true);
    keepAtEnd();
  });

  return {
    isFollowing,
    keepAtEnd,
    onMove: (isAtEnd) => setFollowing(isAtEnd && isLive),
    onScroll({ contentOffset: { y: offset }, contentSize, layoutMeasurement }) {
      const distance = contentSize.height - layoutMeasurement.height - offset;
      // Growing content adds distance without moving the offset back; only the user does both.
      const movedUp = offset < latest.offset && distance > latest.distance;
      Object.assign(latest, { offset, distance });
      if (movedUp && distance > AT_END_PX) setFollowing(false);
      else if (isLive && distance < NEAR_END_PX) setFollowing(true);
    },
  };
}
