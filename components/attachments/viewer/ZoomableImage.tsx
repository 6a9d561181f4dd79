import { Image } from 'expo-image';
import { useState, type ReactNode } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { ResumableZoom } from 'react-native-zoom-toolkit';
import type { FileViewProps } from '@/platform/pdf/types';

export function ZoomableImage({ uri, name, onError }: FileViewProps): ReactNode {
  const [frame, setFrame] = useState({ width: 0, height: 0 });
  return (
    <GestureHandlerRootView
      style={{ flex: 1 }}
      onLayout={({ nativeEvent: { layout } }) =>
        setFrame({ width: layout.width, height: layout.height })
      }
    >
      <ResumableZoom maxScale={5}>
        <Image
          source={uri}
          accessibilityLabel={name}
          contentFit="scale-down"
          cachePolicy="none"
          allowDownscaling={false}
          onError={onError}
          style={frame}
        />
      </ResumableZoom>
    </GestureHandlerRootView>
  );
}
