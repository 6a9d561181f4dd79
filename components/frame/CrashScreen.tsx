import { reloadAppAsync } from 'expo';
import type { ErrorBoundaryProps } from 'expo-router';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useEffect, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { reportError } from '@/utils/reportError';
import { ThemeRoot } from './ThemeRoot';

export function CrashScreen({ error, retry }: ErrorBoundaryProps): ReactNode {
  const { t } = useTranslation();
  useEffect(() => reportError(error), [error]);
  return (
    <ThemeRoot>
      <EmptyState icon={TriangleAlert} title={t('crash.title')} message={t('crash.message')}>
        <Button label={t('retry')} onPress={() => void retry()} />
        <Button
          label={t('crash.restart')}
          variant="secondary"
          onPress={() => void reloadAppAsync()}
        />
      </EmptyState>
    </ThemeRoot>
  );
}
