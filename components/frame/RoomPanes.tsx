import { Stack, useIsFocused } from 'expo-router';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { usePaneCount } from '@/hooks/usePaneCount';

/** A room's screens: a stack, or in a wide window the timeline with the top screen beside it. */
export function RoomPanes(): ReactNode {
  const panes = usePaneCount();
  const focused = useIsFocused();
  return (
    <Stack
      screenOptions={{ headerShown: false }}
      layout={({ state, descriptors, children }) => {
        // Each room picked in the sidebar joins the history; only the open one keeps its timeline.
        if (panes > 1 && !focused) return <View />;
        if (panes < 3) return <View className="flex-1">{children}</View>;
        const timeline = state.routes.findLast(({ name }) => name === 'index');
        const top = state.routes[state.index];
        return (
          <View className="flex-1 flex-row">
            {timeline && (
              <View key={timeline.key} className="flex-1">
                {descriptors[timeline.key]?.render()}
              </View>
            )}
            {top && top !== timeline && (
              <View
                key={top.key}
                className={timeline ? 'w-[360px] border-l border-line' : 'flex-1'}
              >
                {descriptors[top.key]?.render()}
              </View>
            )}
          </View>
        );
      }}
    />
  );
}
