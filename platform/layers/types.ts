import type { ReactNode } from 'react';

export interface LayerProps {
  label: string;
  /** Escape, Android's Back, or VoiceOver's scrub. */
  onClose: () => void;
  children: ReactNode;
}
