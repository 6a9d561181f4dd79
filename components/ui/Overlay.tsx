import { useEffect, type ReactNode } from 'react';
import { Modal } from 'react-native';
import { restoreFocus } from '@/platform/keyboard';
import { ToastView } from './ToastView';

interface OverlayProps {
  label: string;
  onClose: () => void;
  children: ReactNode;
}

/** A clear layer over the whole window. It holds the focus, and closes on Escape or Android's Back. */
export function Overlay({ label, onClose, children }: OverlayProps): ReactNode {
  useEffect(() => restoreFocus, []);
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      supportedOrientations={['portrait', 'landscape']}
      aria-label={label}
      onRequestClose={onClose}
    >
      {children}
      <ToastView />
    </Modal>
  );
}
