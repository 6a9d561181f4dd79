import { sendRequest, TestUser } from '@/server/testing/TestUser';

export const API_PASSWORD = 'a password to keep secret';

/** A new account on a server with open registration. */
export async function apiAccount(url: string): Promise<TestUser> {
  const account = { password: API_PASSWORD, auth: { type: 'm.login.dummy' } };
  const { body } = await sendRequest(url, 'POST', '/register', account);
  return new TestUser(url, body, API_PASSWORD);
}

/** The text of every message in a room, oldest first. */
export async function storedTexts(user: TestUser, roomId: string): Promise<string[]> {
  const texts: string[] = [];
  for (let from = ''; ;) {
    const page = await user.ok('GET', `/rooms/${roomId}/messages?dir=f&limit=1000${from}`);
    texts.push(...page.chunk.flatMap((event: any) => event.content.body ?? []));
    if (!page.end) return texts;
    from = `&from=${page.end}`;
  }
}
