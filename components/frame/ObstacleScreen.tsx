import AppWindow from 'lucide-react-native/icons/app-window';
import DatabaseZap from 'lucide-react-native/icons/database-zap';
import LockOpen from 'lucide-react-native/icons/lock-open';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { openApp, type Obstacle } from '@/context/appState';

const ICONS = {
  insecure: LockOpen,
  elsewhere: AppWindow,
  outdated: DatabaseZap,
  failed: DatabaseZap,
};

export function ObstacleScreen({ obstacle }: { obstacle: Obstacle }): ReactNode {
  const { t } = useTranslation();
  return (
    <EmptyState
      icon={ICONS[obstacle]}
      title={t(`obstacles.${obstacle}.title`)}
      message={t(`obstacles.${obstacle}.message`)}
    >
      {(obstacle === 'elsewhere' || obstacle === 'failed') && (
        <Button
          label={t(obstacle === 'elsewhere' ? 'useHere' : 'retry')}
          onPress={() => void openApp({ takeOver: true })}
        />
      )}
    </EmptyState>
  );
}
