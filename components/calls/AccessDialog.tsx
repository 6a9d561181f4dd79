import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Linking, Platform } from 'react-native';
import { Button } from '@/components/ui/Button';
import { Dialog } from '@/components/ui/Dialog';
import { Text } from '@/components/ui/Text';

/** Follows a refusal of the camera or microphone. */
export function AccessDialog({ onClose }: { onClose: () => void }): ReactNode {
  const { t } = useTranslation(['calls', 'common']);
  const isPhone = Platform.OS !== 'web';
  return (
    <Dialog title={t('denied.title')} onClose={onClose}>
      <Text tone="muted">{t(isPhone ? 'denied.phone' : 'denied.browser')}</Text>
      {isPhone && <Button label={t('denied.open')} onPress={() => void Linking.openSettings()} />}
      <Button variant="secondary" label={t('common:close')} onPress={onClose} />
    </Dialog>
  );
}
