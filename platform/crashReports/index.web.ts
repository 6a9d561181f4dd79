import { PRIVATE_REPORTS } from './privacy';
import type { StartReporter } from './types';

/** The Expo package does not run in a browser. Its sibling is fetched only when there is a key. */
export const startReporter: StartReporter = async (settings) => {
  const { default: Bugsnag } = await import('@bugsnag/browser');
  return Bugsnag.start({
    ...settings,
    ...PRIVATE_REPORTS,
    collectUserIp: false,
    generateAnonymousId: false,
    trackInlineScripts: false,
  });
};
