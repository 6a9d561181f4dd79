import { lazyComponent } from '@/components/ui/lazyComponent';

export default lazyComponent(
  async () => (await import('@/components/security/settings/SecurityScreen')).SecurityScreen,
);
