import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { AppState } from 'react-native';
import { MessageBody } from '@/components/timeline/rows/MessageBody';
import { SessionContext } from '@/context/SessionContext';
import { changedMembership, person, said } from '@/services/timelineRows/testing/entries';
import { ObservableValue } from '@/utils/Observable';
import { Conversation } from './Conversation';

jest.mock('expo-router', () => ({ router: {}, useIsFocused: () => true }));

jest.mock('@/components/timeline/rows/MessageBody', () => ({
  MessageBody: jest.fn(jest.requireActual('@/components/timeline/rows/MessageBody').MessageBody),
}));

// Files and encryption need native modules, and have tests of their own.
jest.mock('@/hooks/useThumbnailUri', () => ({ useThumbnailUri: () => undefined }));
jest.mock('@/hooks/useSendFiles', () => ({ useSendFiles: () => jest.fn() }));
jest.mock('@/components/account/ShareHistoryOffers', () => ({ ShareHistoryOffers: () => null }));
jest.mock('@/components/calls/ConferenceBanner', () => ({ ConferenceBanner: () => null }));
jest.mock('@/components/attachments/AttachButton', () => ({ AttachButton: () => null }));
jest.mock('@/components/attachments/Attachment', () => ({ Attachment: () => null }));
jest.mock('@/components/security/MessageShield', () => ({ MessageShield: () => null }));
jest.mock('@/components/security/IdentityChangeNotice', () => ({
  IdentityChangeNotice: () => null,
}));

const ROOM = {
  roomId: '!room',
  name: 'Trip',
  via: [],
  guestCanJoin: false,
  isJoined: true,
  isReadable: true,
};

function show(
  entries,
  { can = { post: true, react: true }, isGuest = false, hasNewer = false } = {},
) {
  const state = new ObservableValue({
    entries,
    status: 'ready',
    hasOlder: false,
    hasNewer,
    generation: 1,
  });
  const watching = (value) => {
    const observable = new ObservableValue(value);
    return () => observable;
  };
  const done = () => jest.fn(async () => undefined);
  const session = {
    account: { userId: person('me').userId, isGuest },
    background: () => undefined,
    timelines: { open: () => ({ state, close: done(), jumpToLatest: done(), loadNewer: done() }) },
    rooms: {
      get: () => undefined,
      setDraft: done(),
      watch: watching({ membership: 'join', unreadCount: 0 }),
      watchDetails: watching({ roomId: '!room', pinnedEventIds: [], can }),
    },
    members: { watch: watching([{ ...person('ann'), membership: 'join' }]) },
    typing: { watch: watching([]), set: done() },
    crypto: { prepareToSend: done() },
    receipts: { markRead: done() },
    outbox: { sendText: done(), resend: done() },
  };
  render(
    <SessionContext value={session}>
      <Conversation room={ROOM} />
    </SessionContext>,
  );
  act(() => jest.advanceTimersByTime(1000));
  const receive = (entry) =>
    act(() => state.set({ ...state.get(), entries: [...state.get().entries, entry] }));
  return { session, receive };
}

beforeEach(() => {
  jest.useFakeTimers();
  AppState.currentState = 'active';
});

test('one incoming message renders one row', () => {
  const { receive } = show([said('ann', 'one'), said('ann', 'two'), said('bob', 'three')]);
  const rendered = jest.mocked(MessageBody).mockClear();
  receive(said('bob', 'four'));
  expect(rendered.mock.calls.map(([{ entry }]) => entry.content.body)).toEqual(['four']);
});

test('receipts show five avatars and then a count, and a tap lists everyone', async () => {
  const readBy = [...'abcdefg'].map((name) => ({ ...person(`${name}-reader`), ts: 1 }));
  show([said('me', 'hi', { isOwn: true, readBy })]);
  expect(screen.getAllByText(/^[A-G]$/, { includeHiddenElements: true })).toHaveLength(5);
  fireEvent.press(screen.getByText('+2'));
  expect(await screen.findByText('g-reader')).toBeTruthy();
});

test.each([
  ['at the newest message in the foreground', 'active', false, 1],
  ['in the background', 'background', false, 0],
  ['back in the history', 'active', true, 0],
])('read receipts sent %s', (_, appState, hasNewer, count) => {
  AppState.currentState = appState;
  const { session } = show([said('ann', 'hi')], { hasNewer });
  expect(session.receipts.markRead).toHaveBeenCalledTimes(count);
});

test('a long press leads to a reply, with Markdown and a mention', async () => {
  const original = said('ann', 'Lunch?');
  const { session } = show([original]);
  fireEvent(screen.getByText('Lunch?'), 'longPress');
  fireEvent.press(await screen.findByRole('button', { name: 'Reply' }));
  fireEvent.changeText(screen.getByLabelText('Message'), '*yes* @ann');
  await act(async () => fireEvent.press(screen.getByRole('button', { name: 'Send' })));
  expect(session.outbox.sendText).toHaveBeenCalledWith(
    '!room',
    expect.objectContaining({
      html: expect.stringContaining('<em>yes</em>'),
      mentions: { userIds: [original.sender.userId], room: false },
      replyTo: { id: original.id, sender: original.sender.userId },
    }),
  );
  expect(screen.getByLabelText('Message').props.value).toBe('');
});

test('a message that could not be stored goes back into the composer', async () => {
  const { session } = show([]);
  session.outbox.sendText.mockRejectedValue(new Error('disk full'));
  fireEvent.changeText(screen.getByLabelText('Message'), 'precious');
  await act(async () => fireEvent.press(screen.getByRole('button', { name: 'Send' })));
  expect(screen.getByLabelText('Message').props.value).toBe('precious');
  expect(screen.getByText('Something went wrong. Try again.')).toBeTruthy();
});

test('membership changes fold into one line that unfolds', () => {
  const kick = changedMembership('cy', 'leave', {
    sender: person('ann'),
    content: { membership: 'leave', reason: 'spam' },
  });
  show([...['ann', 'bob', 'cy'].map((name) => changedMembership(name, 'join')), kick]);
  expect(screen.queryByText('ann removed cy: spam')).toBeNull();
  fireEvent.press(screen.getByText('ann and bob joined · cy was removed'));
  expect(screen.getByText('ann removed cy: spam')).toBeTruthy();
});

test('a spoiler stays out of sight until it is tapped, and an unreadable event says so', () => {
  const formatted_body = 'It was <span data-mx-spoiler>the butler</span>';
  const content = { msgtype: 'm.text', body: '', format: 'org.matrix.custom.html', formatted_body };
  show([said('ann', '', { content }), said('ann', '', { kind: 'unreadable' })]);
  expect(screen.queryByText(/butler/)).toBeNull();
  fireEvent.press(screen.getByText('Show spoiler'));
  expect(screen.getByText('the butler')).toBeTruthy();
  expect(screen.getByText("This message can't be read")).toBeTruthy();
});

test.each([
  [false, 'Only admins and moderators can post here.'],
  [true, 'Register to post'],
])('someone who may not post (guest: %s) is told: %s', (isGuest, words) => {
  show([], { can: { post: false }, isGuest });
  expect(screen.getByText(words)).toBeTruthy();
  expect(screen.queryByLabelText('Message')).toBeNull();
});
