import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Text } from '@/components/ui/Text';
import { listNames } from '@/hooks/room/listNames';
import { useObservable } from '@/hooks/useObservable';
import { useSession } from '@/hooks/useSession';

/** It keeps its height when empty, so that the messages stay still. */
export function TypingLine({ roomId }: { roomId: string }): ReactNode {
  const { t } = useTranslation('timeline');
  const people = useObservable(useSession().typing.watch(roomId));
  return (
    <Text size="caption" tone="muted" numberOfLines={1} aria-live="polite" className="min-h-5 px-5">
      {people.length > 0 && t('typing', { names: listNames(people), count: people.length })}
    </Text>
  );
}
