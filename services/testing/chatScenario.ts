import { afterEach, expect, it } from 'vitest';
import { parseLink } from '@/protocol/links/parseLink';
import { addAlias, listAliases, removeAlias } from '@/services/rooms/actions/aliases';
import { createRoom, openDirectChat } from '@/services/rooms/actions/create';
import { previewRoom, publicRooms, searchUsers } from '@/services/rooms/actions/directory';
import {
  forgetRoom,
  invite,
  joinByAddress,
  joinRoom,
  knock,
  leaveRoom,
} from '@/services/rooms/actions/membership';
import { ban, kick, reportEvent, setIgnored, unban } from '@/services/rooms/actions/moderation';
import { setAvatar, setDisplayName } from '@/services/rooms/actions/profile';
import { checkLeaving, handOverAndLeave, setRequiredLevels } from '@/services/rooms/actions/roles';
import {
  guestModeOf,
  isListed,
  setJoinRule,
  setName,
  setPinned,
} from '@/services/rooms/actions/settings';
import { browseSpace } from '@/services/rooms/actions/spaces';
import { setTag } from '@/services/rooms/actions/tags';
import { upgradeRoom } from '@/services/rooms/actions/upgrade';
import { filterRooms } from '@/services/rooms/filters';
import { permalinkFor } from '@/services/rooms/permalinks';
import { lastEntry, pair, post, scrollToEnd } from './rooms';
import { PASSWORD, TestDevice, textsOf, until } from './TestDevice';

/** What the client must do alike on every homeserver. Guests must be allowed there. */
export function chatScenario(serverUrl: () => string) {
  afterEach(async () => expect(await TestDevice.closeAll()).toEqual([]));

  it.each([false, true])(
    'chats, with replies, edits, reactions and deletions (encrypted: %s)',
    async (encrypted) => {
      const { alice, bob, roomId } = await pair(serverUrl(), { encrypted });
      const [ours, theirs] = [await alice.open(roomId), await bob.open(roomId)];
      const hello = await alice.say(roomId, 'hello');
      await expect
        .poll(() => bob.session.rooms.get(roomId))
        .toMatchObject({
          name: 'Trip',
          encrypted,
          unreadCount: 1,
          preview: { text: 'hello', senderName: 'Alice' },
        });

      bob.session.typing.set(roomId, true);
      await until(alice.session.typing.watch(roomId), ([typist]) => typist?.name === 'Bob');
      await bob.session.receipts.markRead(roomId);
      await expect.poll(() => lastEntry(ours).readBy).toMatchObject([{ name: 'Bob' }]);

      await bob.session.outbox.sendText(roomId, {
        body: 'hi',
        replyTo: { id: hello, sender: alice.userId },
      });
      await bob.session.outbox.react(roomId, hello, '👍');
      await alice.session.outbox.edit(roomId, hello, { body: 'hello, Bob' });
      for (const timeline of [ours, theirs]) {
        await expect
          .poll(() => timeline.state.get().entries.slice(-2))
          .toMatchObject([
            {
              content: { body: 'hello, Bob' },
              edited: true,
              sendState: 'sent',
              unencrypted: false,
              reactions: [{ key: '👍', senders: [{ name: 'Bob' }] }],
            },
            {
              content: { body: 'hi' },
              sendState: 'sent',
              reply: { original: { content: { body: 'hello, Bob' } } },
            },
          ]);
      }
      await bob.session.outbox.redact(
        roomId,
        theirs.state.get().entries.at(-2)!.reactions[0].ownId!,
      );
      await expect.poll(() => ours.state.get().entries.at(-2)!.reactions).toEqual([]);
      await alice.session.outbox.redact(roomId, hello);
      await expect.poll(() => textsOf(theirs)).toEqual(['(deleted)', 'hi']);
      const stored = await bob.session.db.all('SELECT json, decryption FROM events');
      expect(JSON.stringify(stored)).not.toContain('hello');
    },
  );

  it('pages by 30, opens at a permalink or a date, and scrolls to both ends', async () => {
    const { alice, roomId } = await pair(serverUrl());
    const bodies = Array.from({ length: 100 }, (_, index) => `m${index}`);
    const ids = await post(alice, roomId, bodies);
    const laptop = await alice.signInElsewhere();
    const latest = await laptop.open(roomId);
    expect(textsOf(latest)).toEqual(bodies.slice(-30));

    const link = parseLink(await permalinkFor(alice.session, roomId, ids[20]));
    expect(link).toMatchObject({ room: roomId, eventId: ids[20] });
    const linked = await laptop.open(roomId, ids[20]);
    expect(linked.state.get()).toMatchObject({ focusKey: ids[20], hasNewer: true });
    expect(textsOf(linked)).toEqual(bodies.slice(5, 36));
    await scrollToEnd(linked, 'newer');
    await scrollToEnd(linked, 'older');
    expect(textsOf(linked)).toEqual(bodies);

    await latest.jumpToDate(
      linked.state.get().entries.find(({ eventId }) => eventId === ids[3])!.ts - 1,
    );
    expect(textsOf(latest)).toContain('m3');
  });

  it('shares one direct chat, named after the other person', async () => {
    const [alice, bob] = [
      await TestDevice.register(serverUrl(), 'Alice'),
      await TestDevice.register(serverUrl(), 'Bob'),
    ];
    const roomId = await openDirectChat(alice.session, ` ${bob.userId.toUpperCase()}\n`);
    await alice.say(roomId, 'just us');
    await expect
      .poll(() => filterRooms(bob.session.rooms.list.get(), 'invites'))
      .toMatchObject([{ name: 'Alice', isDirect: true, inviter: { userId: alice.userId } }]);
    expect(await openDirectChat(bob.session, alice.userId)).toBe(roomId);
    expect(await openDirectChat(alice.session, bob.userId)).toBe(roomId);
    const timeline = await bob.open(roomId);
    await expect.poll(() => textsOf(timeline)).toEqual(['just us']);

    await setDisplayName(bob.session, 'Robert');
    await setAvatar(bob.session, undefined);
    await setTag(alice.session, roomId, 'm.lowpriority', true);
    await setTag(alice.session, roomId, 'm.favourite', true);
    await expect
      .poll(() => filterRooms(alice.session.rooms.list.get(), 'direct'))
      .toMatchObject([{ name: 'Robert', tags: ['m.favourite'], encrypted: true }]);
    await expect
      .poll(() => searchUsers(alice.session, 'Robert'))
      .toMatchObject([{ userId: bob.userId }]);
    await leaveRoom(bob.session, roomId);
    await expect.poll(() => alice.session.rooms.get(roomId)).toMatchObject({ isAbandoned: true });
    expect(await openDirectChat(alice.session, bob.userId)).not.toBe(roomId);
  });

  it('lets a guest read live, post, and keep the room on registering', async () => {
    const alice = await TestDevice.register(serverUrl(), 'Alice');
    const alias = `lobby-${Date.now()}`;
    const roomId = await createRoom(alice.session, {
      name: alias,
      access: 'public',
      guests: 'post',
      alias,
    });
    await alice.say(roomId, 'welcome');
    const guest = await TestDevice.guest(serverUrl());
    await expect
      .poll(async () => (await publicRooms(guest.session, { term: alias })).rooms)
      .toMatchObject([{ roomId, guestCanJoin: true }]);
    expect(await previewRoom(guest.session, alice.session.rooms.get(roomId)!.alias!)).toMatchObject(
      { roomId, name: alias, worldReadable: true },
    );
    const timeline = await guest.open(roomId);
    await alice.say(roomId, 'live');
    await expect.poll(() => textsOf(timeline)).toEqual(['welcome', 'live']);
    expect(guest.session.rooms.list.get()).toEqual([]);

    await joinByAddress(guest.session, ` #${alias.toUpperCase()} `);
    await guest.say(roomId, 'thanks');
    await expect.poll(() => textsOf(timeline)).toEqual(['welcome', 'live', 'thanks']);
    const { userId } = guest;
    guest.session = await guest.accounts.upgradeGuest(guest.session, { password: PASSWORD });
    await guest.say(roomId, 'registered');
    expect(guest.session.account).toMatchObject({ userId, isGuest: false });

    await setJoinRule(alice.session, roomId, 'invite');
    expect([
      guestModeOf(await alice.session.rooms.details(roomId)),
      await isListed(alice.session, roomId),
    ]).toEqual(['off', false]);
  });

  it('leaves a private room to its admins, who can loosen that', async () => {
    const { alice, bob, roomId } = await pair(serverUrl());
    expect((await bob.session.rooms.details(roomId)).can).toMatchObject({
      post: true,
      invite: false,
      kick: false,
    });
    await expect(setName(bob.session, roomId, 'Mine')).rejects.toMatchObject({
      errcode: 'M_FORBIDDEN',
    });
    await setRequiredLevels(alice.session, roomId, { invite: 0, events_default: 50 });
    await until(
      bob.session.rooms.watchDetails(roomId),
      (details) => details?.can.invite && !details.can.post,
    );

    const eventId = await alice.say(roomId, 'rules');
    await setPinned(alice.session, roomId, eventId, true);
    await reportEvent(bob.session, roomId, eventId, 'Too strict');
    expect((await alice.session.rooms.details(roomId)).pinnedEventIds).toEqual([eventId]);
    const alias = await addAlias(alice.session, roomId, `Our Trip ${Date.now()}`);
    expect([
      alice.session.rooms.get(roomId)!.alias,
      await listAliases(alice.session, roomId),
    ]).toEqual([alias, [alias]]);
    await removeAlias(alice.session, roomId, alias);
    expect(alice.session.rooms.get(roomId)!.alias).toBeUndefined();
  });

  it('kicks, takes a knock, and bans with the removal of messages', async () => {
    const { alice, bob, roomId } = await pair(serverUrl());
    await post(bob, roomId, ['spam', 'more spam']);
    await kick(alice.session, roomId, bob.userId, 'Calm down');
    await expect
      .poll(() => bob.session.rooms.list.get())
      .toMatchObject([{ membership: 'leave', removal: { by: alice.userId, reason: 'Calm down' } }]);

    await setJoinRule(alice.session, roomId, 'knock');
    await knock(bob.session, roomId, 'Sorry');
    expect(bob.session.rooms.get(roomId)!.membership).toBe('knock');
    await until(alice.session.members.watch(roomId), (members) =>
      members?.some(({ reason }) => reason === 'Sorry'),
    );
    await invite(alice.session, roomId, bob.userId);
    await joinRoom(bob.session, roomId);

    await ban(alice.session, roomId, bob.userId, { removeMessages: true });
    const timeline = await alice.open(roomId);
    await expect.poll(() => textsOf(timeline)).toEqual(['(deleted)', '(deleted)']);
    await expect.poll(() => bob.session.rooms.get(roomId)!.membership).toBe('ban');
    await unban(alice.session, roomId, bob.userId);
    await forgetRoom(bob.session, roomId);
    await bob.session.sync.catchUp();
    expect([
      bob.session.rooms.list.get(),
      await bob.session.db.all('SELECT id FROM events'),
    ]).toEqual([[], []]);
  });

  it('asks the only admin for a successor, who can then upgrade; history runs through', async () => {
    const { alice, bob, roomId } = await pair(serverUrl());
    const carol = await TestDevice.register(serverUrl(), 'Carol');
    await invite(alice.session, roomId, carol.userId);
    await joinRoom(carol.session, roomId);
    const before = await alice.say(roomId, 'before');
    expect(await checkLeaving(alice.session, roomId)).toMatchObject({
      needsSuccessor: true,
      cannotRejoin: true,
    });
    await handOverAndLeave(alice.session, roomId, bob.userId);
    expect(alice.session.rooms.list.get()).toEqual([]);

    await bob.session.sync.catchUp();
    expect(Object.values((await bob.session.rooms.details(roomId)).can)).not.toContain(false);
    const { roomId: newId, notInvited } = await upgradeRoom(bob.session, roomId);
    expect(notInvited).toEqual([]);
    await joinRoom(carol.session, newId);
    await carol.say(newId, 'after');
    expect(carol.session.rooms.list.get()).toMatchObject([{ roomId: newId, name: 'Trip' }]);

    const timeline = await (await carol.signInElsewhere()).open(newId);
    await scrollToEnd(timeline, 'older');
    expect(textsOf(timeline)).toEqual(['before', 'after']);
    await timeline.jumpToEvent(before, roomId);
    expect(timeline.state.get().focusKey).toBe(before);
  });

  it('gathers rooms in a space, whose members may join them', async () => {
    const { alice, bob, roomId: spaceId } = await pair(serverUrl(), { isSpace: true });
    const roomId = await createRoom(alice.session, {
      name: 'Inside',
      access: 'private',
      parentSpaceId: spaceId,
    });
    await createRoom(alice.session, { name: 'Outside', access: 'private' });
    await setJoinRule(alice.session, roomId, 'restricted', [spaceId]);
    expect(filterRooms(alice.session.rooms.list.get(), 'all', spaceId)).toMatchObject([{ roomId }]);
    const { rooms } = await browseSpace(bob.session, spaceId);
    expect(rooms).toMatchObject([{ roomId, name: 'Inside' }]);
    expect(await joinRoom(bob.session, roomId, rooms[0].via)).toBe(roomId);
  });

  it('hides an ignored user, and brings their messages back afterwards', async () => {
    const { alice, bob, roomId } = await pair(serverUrl());
    const timeline = await alice.open(roomId);
    await bob.say(roomId, 'one');
    await setIgnored(alice.session, bob.userId, true);
    await bob.say(roomId, 'two');
    await alice.say(roomId, 'three');
    await expect.poll(() => textsOf(timeline)).toEqual(['three']);
    await setIgnored(alice.session, bob.userId, false);
    await expect.poll(() => textsOf(timeline)).toEqual(['one', 'two', 'three']);
  });

  it('removes a declined invite on every device, though the inviter has left', async () => {
    const [alice, bob] = [
      await TestDevice.register(serverUrl()),
      await TestDevice.register(serverUrl()),
    ];
    const roomId = await createRoom(alice.session, {
      name: 'Gone',
      access: 'private',
      invite: [bob.userId],
    });
    const laptop = await bob.signInElsewhere();
    expect(laptop.session.rooms.list.get()).toMatchObject([{ name: 'Gone', membership: 'invite' }]);
    await leaveRoom(alice.session, roomId);
    await leaveRoom(bob.session, roomId);
    await expect
      .poll(() => [bob, laptop].flatMap(({ session }) => session.rooms.list.get()))
      .toEqual([]);
  });
}
