import { PRIVATE_REPORTS } from './privacy';
import type { StartReporter } from './types';

export const startReporter: StartReporter = async (settings) => {
  const { default: Bugsnag } = await import('@bugsnag/expo');
  return Bugsnag.start({ ...settings, ...PRIVATE_REPORTS });
};
