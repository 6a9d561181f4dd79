import type { ReactNode } from 'react';
import { lazyComponent } from '@/components/ui/lazyComponent';
import { useObservable } from '@/hooks/useObservable';
import { useSession } from '@/hooks/useSession';

const CallWindow = lazyComponent(async () => (await import('./CallWindow')).CallWindow);

/** Shows the device's call over any screen, or as a bar in this place while it is minimised. */
export function CallHost(): ReactNode {
  const call = useObservable(useSession().calls.current);
  return call && <CallWindow key={call.view.get().startedTs} call={call} />;
}
