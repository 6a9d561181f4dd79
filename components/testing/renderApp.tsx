import { act, fireEvent, render, screen, waitFor } from '@testing-library/react-native';
import { ExpoRoot } from 'expo-router';
import { getMockContext } from 'expo-router/testing-library';
import { adoptSession, launchApp, useAppState } from '@/context/appState';
import { StandInServer } from '@/services/testing/standIns/StandInServer';

let mockServer: StandInServer;

jest.mock('@/context/accounts', () => ({
  get accounts() {
    return mockServer.accounts;
  },
}));

/** A new backend for each test, with the app signed out. */
export function withStandInServer() {
  beforeEach(() => {
    mockServer = new StandInServer();
    // The real client updates screens by itself, outside any `act`; tests wait for what they expect.
    globalThis.IS_REACT_ACT_ENVIRONMENT = false;
  });
  afterEach(() => act(async () => useAppState.getState().session?.close()));
  return () => mockServer;
}

/** The whole app, with its real routes. */
export function renderApp(location = '/') {
  render(<ExpoRoot context={getMockContext('./app')} location={location} />);
}

export async function renderSignedIn(location = '/') {
  // Launching later would open the account a second time, and the first session would never close.
  launchApp();
  await waitFor(() => expect(useAppState.getState().phase).toBe('open'));
  const session = await mockServer.signIn();
  adoptSession(session);
  renderApp(location);
  return session;
}

export async function press(name: string | RegExp, role = 'button') {
  fireEvent.press(await screen.findByRole(role, { name }));
}

export async function fill(label: string, text: string) {
  fireEvent.changeText(await screen.findByLabelText(label), text);
}
