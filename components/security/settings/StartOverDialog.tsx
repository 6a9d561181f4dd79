import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { FormDialog } from '@/components/security/FormDialog';
import { useObservable } from '@/hooks/useObservable';
import { useSession } from '@/hooks/useSession';

export function StartOverDialog({ onClose }: { onClose: () => void }): ReactNode {
  const { t } = useTranslation('security');
  const { security } = useSession();
  const { phase } = useObservable(security.state);
  return (
    <FormDialog
      title={t('startOver.title')}
      message={t(phase === 'ready' ? 'startOver.unlocked' : 'startOver.locked')}
      field={{ label: t('password'), secret: true, autoComplete: 'current-password' }}
      action={t('startOver.action')}
      destructive
      onSubmit={(password) => security.resetIdentity(password)}
      onClose={onClose}
    />
  );
}
