import dayjs from 'dayjs';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { DateField } from '@/components/timeline/DateField';
import { Button } from '@/components/ui/Button';
import { ListRow } from '@/components/ui/ListRow';
import { Sheet } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';
import type { Period } from './filters';

const RECENT = ['week', 'month', 'year'] as const;

interface PeriodPickerProps {
  onPick: (period: Period) => void;
  onClose: () => void;
}

export function PeriodPicker({ onPick, onClose }: PeriodPickerProps): ReactNode {
  const { t } = useTranslation('search');
  const [first, setFirst] = useState(() => dayjs().subtract(1, 'month').toDate());
  const [last, setLast] = useState(() => new Date());

  function pickDays(): void {
    const from = dayjs(Math.min(+first, +last)).startOf('day');
    const to = dayjs(Math.max(+first, +last)).startOf('day');
    const label = t('date.range', { first: from.format('l'), last: to.format('l') });
    onPick({ label, after: +from, before: +to.add(1, 'day') });
  }

  return (
    <Sheet visible title={t('date.title')} onClose={onClose}>
      {RECENT.map((unit) => {
        const period = {
          label: t(`date.${unit}`),
          after: +dayjs().subtract(1, unit).startOf('day'),
        };
        return <ListRow key={unit} title={period.label} onPress={() => onPick(period)} />;
      })}
      <View className="mt-2 gap-2 border-t border-line p-4">
        <Text size="small" tone="muted">
          {t('date.first')}
        </Text>
        <DateField label={t('date.first')} value={first} onChange={setFirst} />
        <Text size="small" tone="muted">
          {t('date.last')}
        </Text>
        <DateField label={t('date.last')} value={last} onChange={setLast} />
        <Button label={t('date.apply')} onPress={pickDays} className="mt-2" />
      </View>
    </Sheet>
  );
}
