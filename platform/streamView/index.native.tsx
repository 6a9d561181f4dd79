import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { RTCView, type MediaStream } from 'react-native-webrtc';
import type { StreamVideoProps } from './types';

export function StreamVideo({ stream, fit, isMirrored, isOnTop }: StreamVideoProps): ReactNode {
  return (
    <RTCView
      streamURL={(stream as unknown as MediaStream).toURL()}
      objectFit={fit}
      mirror={isMirrored}
      zOrder={isOnTop ? 1 : 0}
      style={StyleSheet.absoluteFill}
    />
  );
}

/** The library plays every audio track that it receives. */
export function StreamAudio(): ReactNode {
  return null;
}
