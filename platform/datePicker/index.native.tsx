import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import dayjs from 'dayjs';
import type { ReactNode } from 'react';
import { Platform, Pressable, Text } from 'react-native';
import { fontFamilies, palettes } from '@/utils/theme';
import type { DatePickerProps } from './types';

export function DatePicker({ label, value, scheme, onChange }: DatePickerProps): ReactNode {
  const colors = palettes[scheme];
  const options = {
    value,
    mode: 'date',
    maximumDate: new Date(),
    onValueChange: (_event: unknown, date: Date) => onChange(date),
  } as const;
  if (Platform.OS === 'ios') {
    return (
      <DateTimePicker
        {...options}
        aria-label={label}
        display="inline"
        themeVariant={scheme}
        accentColor={colors['accent-ink']}
      />
    );
  }
  // Android's picker is a dialog, so a field opens it.
  return (
    <Pressable
      role="button"
      accessibilityHint={label}
      onPress={() => DateTimePickerAndroid.open(options)}
      style={{ padding: 14, borderRadius: 16, backgroundColor: colors.raised }}
    >
      <Text style={{ color: colors.ink, fontFamily: fontFamilies.sans, fontSize: 16 }}>
        {dayjs(value).format('LL')}
      </Text>
    </Pressable>
  );
}
