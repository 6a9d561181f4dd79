import { router } from 'expo-router';
import UserPlus from 'lucide-react-native/icons/user-plus';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';

/** Stands in for a screen that guests may not use. */
export function GuestNotice(): ReactNode {
  const { t } = useTranslation('auth');
  return (
    <EmptyState icon={UserPlus} title={t('guestNotice.title')} message={t('guestNotice.message')}>
      <Button label={t('createAccount')} onPress={() => router.push('/register')} />
    </EmptyState>
  );
}
