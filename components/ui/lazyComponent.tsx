import { useEffect, useState, type ComponentType, type ReactNode } from 'react';

type LazyComponent<Props> = ComponentType<Props> & { preload: () => Promise<void> };

/**
 * Splits a component into a script of its own. Unlike `React.lazy` it does not suspend: React holds
 * suspended content back for 300 ms, far longer than a cached script takes to load.
 */
export function lazyComponent<Props extends object>(
  load: () => Promise<ComponentType<Props>>,
): LazyComponent<Props> {
  let Loaded: ComponentType<Props> | undefined;
  const preload = async (): Promise<void> => {
    Loaded ??= await load();
  };

  function Lazy(props: Props): ReactNode {
    const [{ Component, error }, setOutcome] = useState<{
      Component?: ComponentType<Props>;
      error?: unknown;
    }>({ Component: Loaded });
    useEffect(() => {
      if (Component) return;
      preload().then(
        () => setOutcome({ Component: Loaded }),
        (error: unknown) => setOutcome({ error }),
      );
    }, [Component]);
    if (error) throw error;
    return Component && <Component {...props} />;
  }
  return Object.assign(Lazy, { preload });
}
