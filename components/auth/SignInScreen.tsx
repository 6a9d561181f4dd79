import { router, usePathname } from 'expo-router';
import MessagesSquare from 'lucide-react-native/icons/messages-square';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '@/components/ui/Button';
import { accounts } from '@/context/accounts';
import { useAppState } from '@/context/appState';
import { AuthCard } from './AuthCard';
import { AuthFields } from './AuthFields';
import { useAuthForm } from './useAuthForm';

export function SignInScreen(): ReactNode {
  const { t } = useTranslation(['auth', 'common']);
  const expired = useAppState((state) => state.expired);
  const pathname = usePathname();
  const form = useAuthForm();
  const signingIn = form.busyWith?.includes('password');

  const signIn = (): void =>
    form.submit({
      fields: ['server', 'username', 'password'],
      start: (values) => accounts.signIn(values),
    });
  const continueAsGuest = (): void =>
    form.submit({
      fields: ['server'],
      start: ({ server }) => accounts.continueAsGuest(server),
      onDone: () => pathname === '/' && router.replace('/explore'),
    });

  const welcome = pathname.startsWith('/room/') ? 'welcome.link' : 'welcome.plain';
  return (
    <AuthCard
      icon={MessagesSquare}
      title={t('common:appName')}
      message={t(expired ? 'welcome.expired' : welcome)}
    >
      <AuthFields form={form} purpose="signIn" onSubmit={signIn} />
      <View className="gap-2 pt-2">
        <Button label={t('signIn')} busy={signingIn} onPress={signIn} />
        <Button
          label={t('createAccount')}
          variant="secondary"
          onPress={() => router.push('/register')}
        />
        <Button
          label={t('continueAsGuest')}
          variant="ghost"
          busy={form.busyWith && !signingIn}
          onPress={continueAsGuest}
        />
      </View>
    </AuthCard>
  );
}
