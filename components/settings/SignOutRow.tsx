import { router } from 'expo-router';
import LogOut from 'lucide-react-native/icons/log-out';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { signOutWarning } from '@/components/security/signOutWarning';
import { ListRow } from '@/components/ui/ListRow';
import { Spinner } from '@/components/ui/Spinner';
import { confirm } from '@/context/feedback';
import { useAction } from '@/hooks/useAction';
import { useSession } from '@/hooks/useSession';

export function SignOutRow(): ReactNode {
  const { t } = useTranslation('settings');
  const session = useSession();
  const signOut = useAction(async () => {
    const question = (await signOutWarning(session)) ?? {
      title: t('signOut.title'),
      message: t(session.account.isGuest ? 'signOut.guest' : 'signOut.message'),
      action: t('signOut.action'),
      destructive: true,
    };
    if (!(await confirm(question))) return;
    await session.signOut();
    router.replace('/');
  });
  return (
    <ListRow
      danger
      icon={LogOut}
      title={t('signOut.action')}
      disabled={signOut.busy}
      trailing={signOut.busy && <Spinner />}
      onPress={() => signOut.run()}
    />
  );
}
