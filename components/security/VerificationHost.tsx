import type { ReactNode } from 'react';
import { lazyComponent } from '@/components/ui/lazyComponent';
import { useObservable } from '@/hooks/useObservable';
import { useSession } from '@/hooks/useSession';

const VerificationSheet = lazyComponent(
  async () => (await import('./verification/VerificationSheet')).VerificationSheet,
);

/** Shows verifications over whatever screen is open, whichever side began them. */
export function VerificationHost(): ReactNode {
  const [verification] = useObservable(useSession().security.verifications.open);
  return verification && <VerificationSheet key={verification.id} verification={verification} />;
}
