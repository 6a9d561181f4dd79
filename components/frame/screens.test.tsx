import { screen } from '@testing-library/react-native';
import { renderSignedIn, withStandInServer } from '@/components/testing/renderApp';
import { TEST_USER } from '@/services/testing/standIns/StandInServer';

const server = withStandInServer();

test.each([
  ['/new/room', 'New room'],
  ['/new/space', 'New space'],
  ['/new/direct', 'New direct chat'],
  ['/join', 'Join by address'],
  ['/explore', 'Explore'],
  ['/search', 'Search'],
  ['/settings', 'Settings'],
  ['/settings/profile', 'Profile'],
  ['/settings/ignored', 'Ignored users'],
  ['/settings/notifications', 'Notifications'],
  ['/settings/security', 'Security'],
  ['/settings/devices', 'Devices'],
  ['/room/ROOM', 'Trip'],
  ['/room/ROOM/info', 'Room info'],
  ['/room/ROOM/members', 'Members'],
  ['/room/ROOM/files', 'Media and files'],
  ['/room/ROOM/integrations', 'Integrations'],
  ['/nowhere', 'This link leads nowhere'],
])('%s renders on a phone', async (path, title) => {
  const roomId = server().rooms.create('Trip', [TEST_USER.userId]);
  server().rooms.say(roomId, TEST_USER.userId, 'Hello');
  await renderSignedIn(path.replace('ROOM', encodeURIComponent(roomId)));
  expect(await screen.findByRole('heading', { name: title })).toBeOnTheScreen();
});
