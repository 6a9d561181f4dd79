import { useEventListener } from 'expo';
import { useVideoPlayer, VideoView } from 'expo-video';
import { useEffect, type ReactNode } from 'react';
import type { FileViewProps } from '@/platform/pdf/types';

export function VideoPlayer({ uri, name, onError }: FileViewProps): ReactNode {
  const player = useVideoPlayer(uri);
  useEventListener(player, 'statusChange', ({ status }) => status === 'error' && onError());
  // On web the player can start only once its view is mounted.
  useEffect(() => player.play(), [player]);
  return <VideoView player={player} aria-label={name} style={{ width: '100%', height: '100%' }} />;
}
