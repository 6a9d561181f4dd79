import FileDown from 'lucide-react-native/icons/file-down';
import FileUp from 'lucide-react-native/icons/file-up';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { string } from 'yup';
import { FormDialog } from '@/components/security/FormDialog';
import { Group } from '@/components/ui/Group';
import { ListRow } from '@/components/ui/ListRow';
import { showToast } from '@/context/feedback';
import { useSession } from '@/hooks/useSession';
import { pickDocuments } from '@/platform/pickers';
import type { PickedFile } from '@/platform/pickers/types';
import { exportKeyFile, importKeyFile } from '@/services/security/keyFiles';
import { toastSecurityError } from '@/components/security/describeSecurityError';
import { saveTextFile } from './textFiles';

const MIN_PASSPHRASE = 8;

export function KeyFileGroup(): ReactNode {
  const { t } = useTranslation('security');
  const { crypto } = useSession();
  const [exporting, setExporting] = useState(false);
  const [picked, setPicked] = useState<PickedFile>();
  const field = { label: t('files.passphrase'), secret: true };
  const pick = (): void =>
    void pickDocuments().then(([file]) => setPicked(file), toastSecurityError);
  async function importKeys(file: PickedFile, passphrase: string): Promise<void> {
    const count = await importKeyFile(crypto, file.blob, passphrase);
    showToast(t('files.imported', { count }));
  }
  return (
    <>
      <Group title={t('files.group')} footer={t('files.footer')}>
        <ListRow icon={FileDown} title={t('files.export')} onPress={() => setExporting(true)} />
        <ListRow icon={FileUp} title={t('files.import')} onPress={pick} />
      </Group>
      {exporting && (
        <FormDialog
          title={t('files.export')}
          message={t('files.exportMessage')}
          field={{
            ...field,
            autoComplete: 'new-password',
            rule: string().min(MIN_PASSPHRASE, t('files.short', { min: MIN_PASSPHRASE })),
          }}
          repeatLabel={t('files.repeat')}
          action={t('files.exportAction')}
          onSubmit={async (passphrase) =>
            saveTextFile('parley-keys.txt', await exportKeyFile(crypto, passphrase))
          }
          onClose={() => setExporting(false)}
        />
      )}
      {picked && (
        <FormDialog
          title={t('files.import')}
          message={t('files.importMessage', { name: picked.name })}
          field={field}
          action={t('files.importAction')}
          onSubmit={(passphrase) => importKeys(picked, passphrase)}
          onClose={() => setPicked(undefined)}
        />
      )}
    </>
  );
}
