import type { ReactNode } from 'react';
import type { FileViewProps } from './types';

export function PdfView(props: FileViewProps): ReactNode;
