import Constants from 'expo-constants';
import { startReporter } from '@/platform/crashReports';
import type { ReporterSettings } from '@/platform/crashReports/types';
import { onErrorReported } from '@/utils/reportError';

/** Does nothing unless app.json has `extra.bugsnag.apiKey`. Reporting never fails the app. */
export function startCrashReports(): void {
  const settings: ReporterSettings | undefined = Constants.expoConfig?.extra?.bugsnag;
  if (!settings?.apiKey) return;
  const reporter = startReporter({ ...settings, appVersion: Constants.expoConfig?.version }).catch(
    () => undefined,
  );
  onErrorReported(
    (error) =>
      void reporter.then((started) =>
        started?.notify(error instanceof Error ? error : new Error()),
      ),
  );
}
