import { router } from 'expo-router';
import Unlink from 'lucide-react-native/icons/unlink';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { ThemeRoot } from './ThemeRoot';

/** The router draws this in place of the whole frame. */
export function NotFoundScreen(): ReactNode {
  const { t } = useTranslation();
  return (
    <ThemeRoot>
      <EmptyState icon={Unlink} title={t('notFound.title')} message={t('notFound.message')}>
        <Button label={t('notFound.action')} onPress={() => router.replace('/')} />
      </EmptyState>
    </ThemeRoot>
  );
}
