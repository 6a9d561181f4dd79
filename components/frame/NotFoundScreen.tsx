import { router } from 'expo-router';
import Unlink from 'lucide-react-native/icons/unlink';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';

export function NotFoundScreen(): ReactNode {
  const { t } = useTranslation();
  return (
    <EmptyState icon={Unlink} title={t('notFound.title')} message={t('notFound.message')}>
      <Button label={t('notFound.action')} onPress={() => router.replace('/')} />
    </EmptyState>
  );
}
