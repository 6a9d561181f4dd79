import dayjs from 'dayjs';
import type { ReactNode } from 'react';
import { fontFamilies, palettes } from '@/utils/theme';
import type { DatePickerProps } from './types';

const INPUT_FORMAT = 'YYYY-MM-DD';

export function DatePicker({ label, value, scheme, onChange }: DatePickerProps): ReactNode {
  const colors = palettes[scheme];
  return (
    <input
      type="date"
      aria-label={label}
      defaultValue={dayjs(value).format(INPUT_FORMAT)}
      max={dayjs().format(INPUT_FORMAT)}
      onChange={({ target }) => target.value && onChange(dayjs(target.value).toDate())}
      style={{
        minHeight: 48,
        padding: '0 16px',
        borderRadius: 16,
        font: `1rem ${fontFamilies.sans}`,
        color: colors.ink,
        background: colors.raised,
        colorScheme: scheme,
      }}
    />
  );
}
