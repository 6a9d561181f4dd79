import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { lazyComponent } from '@/components/ui/lazyComponent';
import { Sheet } from '@/components/ui/Sheet';
import type { RoomSheet } from '@/context/roomActions';
import { formatRecency } from '@/utils/dates';
import { DateDialog } from './DateDialog';
import { MessageMenu } from './MessageMenu';
import { PeopleSheet } from './PeopleSheet';
import { PersonSheet } from './PersonSheet';

const EmojiPicker = lazyComponent(async () => (await import('./EmojiPicker')).EmojiPicker);
const ReportDialog = lazyComponent(async () => (await import('./ReportDialog')).ReportDialog);

interface RoomSheetsProps {
  sheet: RoomSheet;
  onClose: () => void;
}

export function RoomSheets({ sheet, onClose }: RoomSheetsProps): ReactNode {
  const { t } = useTranslation('timeline');
  switch (sheet.kind) {
    case 'menu':
      return <MessageMenu entry={sheet.entry} onClose={onClose} />;
    case 'emoji':
      return (
        <Sheet visible title={t('menu.react')} onClose={onClose}>
          <EmojiPicker entry={sheet.entry} onClose={onClose} />
        </Sheet>
      );
    case 'report':
      return <ReportDialog entry={sheet.entry} onClose={onClose} />;
    case 'receipts': {
      const people = sheet.entry.readBy.map((reader) => ({
        ...reader,
        detail: formatRecency(reader.ts),
      }));
      return <PeopleSheet title={t('receipts.title')} people={people} onClose={onClose} />;
    }
    case 'reactions': {
      const people = sheet.entry.reactions.flatMap(({ key, senders }) =>
        senders.map((sender) => ({ ...sender, detail: key })),
      );
      return <PeopleSheet title={t('reactions.title')} people={people} onClose={onClose} />;
    }
    case 'person':
      return <PersonSheet userId={sheet.userId} onClose={onClose} />;
    case 'date':
      return <DateDialog ts={sheet.ts} onClose={onClose} />;
  }
}
