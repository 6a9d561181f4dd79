import type { ColorScheme } from '@/utils/theme';

/** The platform's own picker, for a day up to today. */
export interface DatePickerProps {
  label: string;
  value: Date;
  scheme: ColorScheme;
  onChange: (date: Date) => void;
}
