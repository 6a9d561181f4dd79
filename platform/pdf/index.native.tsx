import type { ReactNode } from 'react';
import Pdf from 'react-native-pdf';
import type { FileViewProps } from './types';

export function PdfView({ uri, onError }: FileViewProps): ReactNode {
  return <Pdf source={{ uri }} onError={onError} style={{ flex: 1 }} />;
}
