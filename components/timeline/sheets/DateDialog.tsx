import dayjs from 'dayjs';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { DateField } from '@/components/timeline/DateField';
import { Dialog } from '@/components/ui/Dialog';
import { DialogButtons } from '@/components/ui/DialogButtons';
import { useRoomActions } from '@/context/roomActions';

export function DateDialog({ ts, onClose }: { ts: number; onClose: () => void }): ReactNode {
  const { t } = useTranslation('timeline');
  const { jumpToDate } = useRoomActions();
  const [date, setDate] = useState(new Date(ts));
  return (
    <Dialog title={t('date.title')} onClose={onClose}>
      <DateField label={t('date.label')} value={date} onChange={setDate} />
      <DialogButtons
        action={t('date.jump')}
        onCancel={onClose}
        onAction={() => {
          onClose();
          jumpToDate(Math.max(0, dayjs(date).startOf('day').valueOf()));
        }}
      />
    </Dialog>
  );
}
