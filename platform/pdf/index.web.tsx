import { useEffect, type ReactNode } from 'react';
import type { FileViewProps } from './types';

/** The browser's own viewer, which phones' browsers lack. */
export function PdfView({ uri, name, onError }: FileViewProps): ReactNode {
  useEffect(() => {
    if (!navigator.pdfViewerEnabled) onError();
  }, [onError]);
  return (
    navigator.pdfViewerEnabled && <iframe src={uri} title={name} style={{ flex: 1, border: 0 }} />
  );
}
