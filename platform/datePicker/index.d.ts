import type { ReactNode } from 'react';
import type { DatePickerProps } from './types';

export declare function DatePicker(props: DatePickerProps): ReactNode;
