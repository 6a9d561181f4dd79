import type { ReactNode } from 'react';
import { View } from 'react-native';
import { RoomAvatar } from '@/components/rooms/RoomAvatar';
import { Text } from '@/components/ui/Text';
import { roomTitle } from '@/hooks/roomTitle';
import type { RoomSummary } from '@/services/rooms/types';

export function InfoHeader({ room }: { room: RoomSummary }): ReactNode {
  return (
    <View className="items-center gap-1 pt-2">
      <RoomAvatar room={room} size={88} />
      <Text selectable size="display" weight="bold" className="mt-2 max-w-full text-center">
        {roomTitle(room)}
      </Text>
      {!!room.topic && (
        <Text selectable tone="muted" className="max-w-full text-center">
          {room.topic}
        </Text>
      )}
    </View>
  );
}
