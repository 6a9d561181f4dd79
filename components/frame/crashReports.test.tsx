import Constants from 'expo-constants';
import { waitFor } from '@testing-library/react-native';
import { startCrashReports } from '@/context/crashReports';
import { reportError } from '@/utils/reportError';

jest.mock('expo-constants', () => ({
  __esModule: true,
  default: { expoConfig: { version: '1.0.0', extra: {} } },
}));

// Bugsnag retries a failed report for as long as the process lives, which would keep Jest running.
jest.useFakeTimers();

const SECRETS = /dinner|syt_token|EsTc/;

it('reports to Bugsnag only with a key, with no text or secrets, and silently if it is down', async () => {
  const sent = jest
    .spyOn(globalThis, 'fetch')
    .mockRejectedValue(new TypeError('Network request failed'));
  const warn = jest.spyOn(console, 'warn');
  jest.spyOn(console, 'error').mockImplementation(() => {});
  const reports = () =>
    sent.mock.calls
      .filter(([url]) => String(url).endsWith('/notify'))
      .map(([, init]) => String(init?.body));

  startCrashReports();
  reportError(new RangeError('before there is a key'));

  const endpoints = { notify: 'http://127.0.0.1/notify', sessions: 'http://127.0.0.1/sessions' };
  Constants.expoConfig!.extra!.bugsnag = { apiKey: '0'.repeat(32), endpoints };
  startCrashReports();
  const cause = new Error('Bearer syt_token');
  reportError(new SyntaxError('Unexpected "dinner\n    at dinner:8:30"', { cause }));
  await waitFor(() => expect(reports().join()).toContain('SyntaxError'));
  // Bugsnag files whatever is thrown that is not an error under metadata.
  const unhandled = { recoveryKey: 'EsTc 1234', body: 'dinner' };
  jest.requireActual('@bugsnag/expo').notify(unhandled);

  await waitFor(() => expect(reports().join()).toContain('InvalidError'));
  expect(reports().join()).toContain('crashReports.test.tsx');
  expect(reports().join()).not.toContain('RangeError');
  expect(reports().join()).not.toMatch(SECRETS);
  expect(warn).not.toHaveBeenCalled();
});
