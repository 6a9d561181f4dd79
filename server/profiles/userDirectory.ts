import { Type } from 'typebox';
import { localpartOf } from '@/protocol/ids';
import { memberProfile } from '@/server/accounts/users';
import { route } from '@/server/http/route';
import { foldForDirectory } from '@/server/rooms/state/roomSummary';
import { migration } from '@/server/storage/migration';
import type { Transaction } from '@/server/storage/sql';

const DEFAULT_LIMIT = 10;
const MAX_LIMIT = 100;
const MAX_WORDS = 8;

interface Person {
  user_id: string;
  display_name: string | null;
  avatar_url: string | null;
}

export const createUserDirectory = migration('UserDirectory1790000000630', () => [
  `CREATE TABLE user_directory (
    user_id TEXT PRIMARY KEY,
    display_name TEXT,
    avatar_url TEXT,
    search_text TEXT NOT NULL
  )`,
]);

/** Lists the account's own profile, never a nickname that was meant for one room. */
export async function listInDirectory(tx: Transaction, userId: string): Promise<void> {
  const { displayname, avatar_url } = await memberProfile(tx, userId);
  await tx.run(
    `INSERT INTO user_directory (user_id, display_name, avatar_url, search_text) VALUES (?, ?, ?, ?)
     ON CONFLICT (user_id) DO UPDATE SET display_name = excluded.display_name,
       avatar_url = excluded.avatar_url, search_text = excluded.search_text`,
    [
      userId,
      displayname,
      avatar_url,
      foldForDirectory(` ${displayname ?? ''} ${localpartOf(userId)} `),
    ],
  );
}

const like = (column: string): string => `${column} LIKE ? ESCAPE '\\'`;

const IS_VISIBLE = `EXISTS (
  SELECT 1 FROM memberships AS theirs JOIN rooms AS r ON r.room_id = theirs.room_id
  WHERE theirs.user_id = d.user_id AND theirs.membership = 'join'
    AND (r.join_rule = 'public' OR r.history_visibility = 'world_readable' OR EXISTS (
      SELECT 1 FROM memberships AS mine
      WHERE mine.user_id = ? AND mine.room_id = r.room_id AND mine.membership = 'join')))`;

export const userDirectoryRoute = route({
  method: 'POST',
  path: '/user_directory/search',
  auth: 'user',
  rate: 'search',
  body: Type.Object({
    search_term: Type.String({ maxLength: 512 }),
    limit: Type.Optional(Type.Integer({ minimum: 0 })),
  }),
  async handle({ server, session, body }) {
    const term = foldForDirectory(body.search_term)
      .trim()
      .replace(/^@/, '')
      .replace(/[\\%_]/g, '\\$&');
    if (!term) return { results: [], limited: false };
    const words = term.split(/\s+/, MAX_WORDS);
    const limit = Math.min(body.limit ?? DEFAULT_LIMIT, MAX_LIMIT);
    // Whole words rank first, then the starts of words, then the rest.
    const people = await server.db.all<Person>(
      `SELECT user_id, display_name, avatar_url FROM user_directory AS d
       WHERE (${like('user_id')} OR ${words.map(() => like('search_text')).join(' AND ')})
         AND ${IS_VISIBLE}
       ORDER BY ${like('search_text')} DESC, ${like('search_text')} DESC, search_text LIMIT ?`,
      [
        `@${term}%`,
        ...words.map((word) => `%${word}%`),
        session.userId,
        `% ${term} %`,
        `% ${term}%`,
        limit + 1,
      ],
    );
    return {
      limited: people.length > limit,
      results: people.slice(0, limit).map((person) => ({
        user_id: person.user_id,
        display_name: person.display_name ?? undefined,
        avatar_url: person.avatar_url ?? undefined,
      })),
    };
  },
});
