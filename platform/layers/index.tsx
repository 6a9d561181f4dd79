import type { PropsWithChildren, ReactNode } from 'react';
import { Modal } from 'react-native';
import type { LayerProps } from './types';

/** Covers the window, and any layer that was opened before it. */
export function Layer({ label, onClose, children }: LayerProps): ReactNode {
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={label}
      onRequestClose={onClose}
    >
      {children}
    </Modal>
  );
}

/** Goes around the whole app. */
export const LayerHost = ({ children }: PropsWithChildren): ReactNode => children;
