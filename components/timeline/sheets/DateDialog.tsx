import dayjs from 'dayjs';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { DateField } from '@/components/timeline/DateField';
import { Button } from '@/components/ui/Button';
import { Dialog } from '@/components/ui/Dialog';
import { useRoomActions } from '@/context/roomActions';

export function DateDialog({ ts, onClose }: { ts: number; onClose: () => void }): ReactNode {
  const { t } = useTranslation(['timeline', 'common']);
  const { jumpToDate } = useRoomActions();
  const [date, setDate] = useState(new Date(ts));
  return (
    <Dialog title={t('date.title')} onClose={onClose}>
      <DateField label={t('date.label')} value={date} onChange={setDate} />
      <View className="flex-row justify-end gap-2">
        <Button variant="secondary" label={t('common:cancel')} onPress={onClose} />
        <Button
          label={t('date.jump')}
          onPress={() => {
            onClose();
            jumpToDate(Math.max(0, dayjs(date).startOf('day').valueOf()));
          }}
        />
      </View>
    </Dialog>
  );
}
