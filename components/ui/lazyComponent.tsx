import CloudOff from 'lucide-react-native/icons/cloud-off';
import { useEffect, useState, type ComponentType, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { reportError } from '@/utils/reportError';
import { Button } from './Button';
import { EmptyState } from './EmptyState';

function LoadFailure({ onRetry }: { onRetry: () => void }): ReactNode {
  const { t } = useTranslation();
  return (
    <EmptyState icon={CloudOff} title={t('notLoaded.title')} message={t('notLoaded.message')}>
      <Button label={t('retry')} onPress={onRetry} />
    </EmptyState>
  );
}

/**
 * Splits a component into a script of its own. Unlike `React.lazy` it does not suspend: React holds
 * suspended content back for 300 ms, far longer than a cached script takes to load.
 */
export function lazyComponent<Props extends object>(
  load: () => Promise<ComponentType<Props>>,
): ComponentType<Props> & { preload(): Promise<unknown> } {
  let cached: ComponentType<Props> | undefined;
  const preload = async (): Promise<ComponentType<Props>> => (cached = await load());

  function Lazy(props: Props): ReactNode {
    const [Loaded, setLoaded] = useState(() => cached);
    const [failed, setFailed] = useState(false);
    useEffect(() => {
      if (Loaded || failed) return;
      preload().then(
        (component) => setLoaded(() => component),
        (error: unknown) => {
          reportError(error);
          setFailed(true);
        },
      );
    }, [Loaded, failed]);
    if (failed) return <LoadFailure onRetry={() => setFailed(false)} />;
    return Loaded && <Loaded {...props} />;
  }
  return Object.assign(Lazy, { preload });
}
