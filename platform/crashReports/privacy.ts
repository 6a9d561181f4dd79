import type { Config, Event } from '@bugsnag/expo';

/**
 * An error's message may quote anything: a JSON parser and a database both repeat their input. So a
 * report keeps only the error's class, its places in the code, and the app's and device's versions.
 */
function strip(event: Event): void {
  for (const error of event.errors) {
    const { errorMessage, stacktrace } = error;
    // Further lines of a message are parsed as frames.
    error.stacktrace = stacktrace.filter(
      ({ file, lineNumber }) => lineNumber !== undefined && !errorMessage.includes(file),
    );
    error.errorMessage = '';
  }
  event.context = undefined;
  event.request = {};
  const { metaData = {} } = (event as Event & { toJSON(): { metaData?: object } }).toJSON();
  for (const section of Object.keys(metaData)) event.clearMetadata(section);
}

export const PRIVATE_REPORTS = {
  onError: strip,
  // Breadcrumbs would hold addresses, console output and what was tapped.
  enabledBreadcrumbTypes: [],
  maxBreadcrumbs: 0,
  autoTrackSessions: false,
  logger: null,
} satisfies Partial<Config>;
