import type { ReactNode } from 'react';
import { ScrollView } from 'react-native';
import { desktopInput } from '@/platform/desktopInput';

/** Chips on one line that scrolls sideways. A mouse cannot swipe, so it gets a scroll bar. */
export function ChipRow({ children }: { children: ReactNode }): ReactNode {
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={desktopInput.canHover}
      keyboardShouldPersistTaps="handled"
      className="shrink-0 grow-0"
      contentContainerClassName="gap-1.5 px-4 py-1"
    >
      {children}
    </ScrollView>
  );
}
