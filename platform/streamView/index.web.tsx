import { useCallback, type ReactNode, type RefCallback } from 'react';
import type { StreamAudioProps, StreamVideoProps } from './types';

function useSource(stream: MediaStream): RefCallback<HTMLMediaElement> {
  return useCallback(
    (element) => {
      if (element) element.srcObject = stream;
    },
    [stream],
  );
}

export function StreamVideo({ stream, fit, isMirrored }: StreamVideoProps): ReactNode {
  return (
    <video
      ref={useSource(stream)}
      aria-hidden
      autoPlay
      muted
      playsInline
      style={{
        position: 'absolute',
        width: '100%',
        height: '100%',
        objectFit: fit,
        transform: isMirrored ? 'scaleX(-1)' : undefined,
      }}
    />
  );
}

export function StreamAudio({ stream, isSilent }: StreamAudioProps): ReactNode {
  return <audio ref={useSource(stream)} autoPlay muted={isSilent} />;
}
