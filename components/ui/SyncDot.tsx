import { clsx } from 'clsx';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useConnection } from '@/context/connection';

const COLORS = { online: 'bg-accent', connecting: 'bg-warning', offline: 'bg-danger' };

export function SyncDot(): ReactNode {
  const { t } = useTranslation();
  const { state } = useConnection();
  if (!state) return null;
  return (
    <View
      accessible
      role="img"
      aria-label={t(`sync.${state}`)}
      className={clsx('h-2 w-2 rounded-full', COLORS[state])}
    />
  );
}
