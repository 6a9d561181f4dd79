import type { ReactNode } from 'react';
import { lazyComponent } from './lazyComponent';
import { Overlay } from './Overlay';
import type { SheetPanelProps } from './SheetPanel';

// The gesture and animation libraries are a fifth of the app's script, so they load on first use.
const SheetPanel = lazyComponent(async () => (await import('./SheetPanel')).SheetPanel);

interface SheetProps extends SheetPanelProps {
  visible: boolean;
}

/** Rises from the bottom, as tall as its content, which scrolls if it must. */
export function Sheet({ visible, ...panel }: SheetProps): ReactNode {
  if (!visible) return null;
  return (
    <Overlay label={panel.title} onClose={panel.onClose}>
      <SheetPanel {...panel} />
    </Overlay>
  );
}
