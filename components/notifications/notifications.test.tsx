import { act, screen, waitFor } from '@testing-library/react-native';
import * as Notifications from 'expo-notifications';
import { renderSignedIn, withStandInServer } from '@/components/testing/renderApp';
import { TEST_USER } from '@/services/testing/standIns/StandInServer';

const server = withStandInServer();
const system = jest.mocked(Notifications);
const ANN = '@ann:stand.in';

test('a phone shows a new message, and a tap opens its room', async () => {
  const roomId = server().rooms.create('Trip', [TEST_USER.userId, ANN]);
  const session = await renderSignedIn();
  await screen.findByText('Trip');
  const eventId = server().rooms.append(roomId, ANN, 'm.sticker', { body: 'Wave' });
  await act(() => session.sync.catchUp());
  await waitFor(() => expect(system.scheduleNotificationAsync).toHaveBeenCalledTimes(1));
  const [request] = system.scheduleNotificationAsync.mock.lastCall!;
  expect(request.content).toMatchObject({ title: 'Trip', data: { target: { roomId, eventId } } });

  const [tap] = system.addNotificationResponseReceivedListener.mock.lastCall!;
  act(() => tap({ notification: { request } } as never));
  expect(await screen.findByRole('heading', { name: 'Trip' })).toBeOnTheScreen();
});

test('a denied permission offers the system’s settings', async () => {
  system.getPermissionsAsync.mockResolvedValue({ granted: false, canAskAgain: false } as never);
  await renderSignedIn('/settings');
  expect(await screen.findByRole('button', { name: 'Open settings' })).toBeOnTheScreen();
});
