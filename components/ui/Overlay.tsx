import { useEffect, type ReactNode } from 'react';
import { restoreFocus } from '@/platform/keyboard';
import { Layer } from '@/platform/layers';
import type { LayerProps } from '@/platform/layers/types';
import { ToastView } from './ToastView';

/** A clear layer over the whole window. It holds the focus, and closes on Escape or Android's Back. */
export function Overlay({ label, onClose, children }: LayerProps): ReactNode {
  useEffect(() => restoreFocus, []);
  return (
    <Layer label={label} onClose={onClose}>
      {children}
      <ToastView />
    </Layer>
  );
}
