import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/Button';
import { Prompt } from './Prompt';

export function RegisterPrompt({ canRead }: { canRead: boolean }): ReactNode {
  const { t } = useTranslation('timeline');
  return (
    <Prompt message={t(canRead ? 'guest.reading' : 'guest.shutOut')}>
      <Button
        label={t(canRead ? 'guest.registerToPost' : 'guest.register')}
        onPress={() => router.push('/register')}
      />
    </Prompt>
  );
}
