export interface ReporterSettings {
  apiKey: string;
  appVersion?: string;
  /** For a Bugsnag of one's own. */
  endpoints?: { notify: string; sessions: string };
}

/** From its start, a reporter also catches unhandled errors by itself. */
export type StartReporter = (settings: ReporterSettings) => Promise<{ notify(error: Error): void }>;
