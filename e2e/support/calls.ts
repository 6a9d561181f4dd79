import type { TestUser } from '@/server/testing/TestUser';
import type { Page } from 'playwright-core';
import { expect } from 'vitest';
import { see, type useApp } from './app';
import { createDefaultRoom, roomPath } from './conversation';
import { field } from './controls';
import { signIn } from './signIn';

type App = ReturnType<typeof useApp>;

/** Runs in the page: keeps the fake camera small, and the connections where a test can ask them. */
function watchWebRtc(policy: RTCIceTransportPolicy) {
  const connections: RTCPeerConnection[] = [];
  const capture = navigator.mediaDevices.getUserMedia.bind(navigator.mediaDevices);
  navigator.mediaDevices.getUserMedia = (wanted) =>
    capture({ ...wanted, video: wanted?.video && { width: 160, height: 120, frameRate: 5 } });
  // Chromium fakes one camera. Listed twice, it can be flipped to.
  const list = navigator.mediaDevices.enumerateDevices.bind(navigator.mediaDevices);
  navigator.mediaDevices.enumerateDevices = async () => [...(await list()), ...(await list())];
  const Connection = new Proxy(RTCPeerConnection, {
    construct(Real, [configuration]) {
      connections.push(new Real({ ...configuration, iceTransportPolicy: policy }));
      return connections.at(-1)!;
    },
  });
  Object.assign(window, { connections, RTCPeerConnection: Connection });
}

/** Each of the people on a device of their own, in a room that the first made with the defaults. */
export async function meet(app: App, names: string[], policy: RTCIceTransportPolicy = 'all') {
  const users: TestUser[] = [];
  for (const displayname of names) {
    const user = await app.server.register();
    await user.ok('PUT', `/profile/${user.userId}/displayname`, { displayname });
    users.push(user);
  }
  async function open(user: TestUser, path: string) {
    const page = await app.newDevice();
    await page.addInitScript(watchWebRtc, policy);
    await page.goto(path);
    await signIn(page, user);
    return page;
  }

  const first = await open(users[0], '');
  const roomId = await createDefaultRoom(first, 'Trip');
  const others = await Promise.all(
    users.slice(1).map(async (user) => {
      await users[0].ok('POST', `/rooms/${roomId}/invite`, { user_id: user.userId });
      await user.join(roomId);
      return open(user, roomPath(roomId));
    }),
  );
  const pages = [first, ...others];
  for (const page of pages) {
    await see(field(page, 'Message'));
    await see(page.getByText(`${names.length} members`));
  }
  // A device that has published no keys yet would be left out of the first invite.
  const everyone = { device_keys: Object.fromEntries(users.map(({ userId }) => [userId, []])) };
  await expect
    .poll(async () => {
      const { device_keys } = await users[0].ok('POST', '/keys/query', everyone);
      return users.every(({ userId }) => Object.keys(device_keys[userId] ?? {}).length > 0);
    })
    .toBe(true);
  return { pages, users, roomId };
}

export const tile = (page: Page, name: string) => page.getByRole('group', { name, exact: true });

/** For each open connection: what it has received, and the kinds of candidate that it uses. */
export function mediaStats(page: Page) {
  return page.evaluate(() =>
    Promise.all(
      ((window as any).connections as RTCPeerConnection[])
        .filter(({ connectionState }) => connectionState === 'connected')
        .map(async (connection) => {
          const stats = await connection.getStats();
          const all: any[] = [...stats.values()];
          const inbound = (kind: string) =>
            all.find((each) => each.type === 'inbound-rtp' && each.kind === kind);
          const pair = stats.get(
            all.find(({ type }) => type === 'transport').selectedCandidatePairId,
          );
          return {
            frames: Number(inbound('video')?.framesDecoded ?? 0),
            audioPackets: Number(inbound('audio')?.packetsReceived ?? 0),
            path: [pair?.localCandidateId, pair?.remoteCandidateId].map(
              (id) => stats.get(id)?.candidateType,
            ),
          };
        }),
    ),
  );
}

/** Waits until the page decodes video and gets audio from exactly these people, and shows them. */
export async function seeVideoOf(page: Page, names: string[]) {
  const isFlowing = ({ frames, audioPackets }: { frames: number; audioPackets: number }) =>
    frames >= 5 && audioPackets > 0;
  await expect
    .poll(async () => (await mediaStats(page)).map(isFlowing), { timeout: 60_000, interval: 250 })
    .toEqual(names.map(() => true));
  for (const name of [...names, 'You']) {
    const video = tile(page, name).locator('video');
    await expect
      .poll(() => video.evaluate((each: HTMLVideoElement) => !each.paused && each.videoWidth > 0))
      .toBe(true);
  }
}
