import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { IdentityDialog } from '@/components/account/IdentityDialog';
import { useObservable } from '@/hooks/useObservable';
import { useSession } from '@/hooks/useSession';

export function StartOverDialog({ onClose }: { onClose: () => void }): ReactNode {
  const { t } = useTranslation('security');
  const { security } = useSession();
  const { phase } = useObservable(security.state);
  return (
    <IdentityDialog
      title={t('startOver.title')}
      message={t(phase === 'ready' ? 'startOver.unlocked' : 'startOver.locked')}
      action={t('startOver.action')}
      destructive
      onSubmit={(proof) => security.resetIdentity(proof)}
      onClose={onClose}
    />
  );
}
