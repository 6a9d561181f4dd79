import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { RoomGate } from './RoomGate';

/** `/room/[roomId]?event=&via=`, which is also where every permalink leads. */
export function RoomScreen(): ReactNode {
  const { roomId, event, via } = useLocalSearchParams<{
    roomId: string;
    event?: string;
    via?: string | string[];
  }>();
  // The router hands a list over either repeated or joined by commas.
  const servers = [via ?? []]
    .flat()
    .flatMap((names) => names.split(','))
    .filter(Boolean);
  return <RoomGate key={roomId} address={roomId} eventId={event || undefined} via={servers} />;
}
