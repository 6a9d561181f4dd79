import type { TestServer } from './startTestServer';

/** Two new users in a public room of Alice's, both synced up to now. */
export async function twoInARoom(server: TestServer, options = {}) {
  const [alice, bob] = [await server.register(), await server.register()];
  const roomId = await alice.createRoom({ preset: 'public_chat', ...options });
  await bob.join(roomId);
  await Promise.all([alice.sync(), bob.sync()]);
  return { alice, bob, roomId };
}
