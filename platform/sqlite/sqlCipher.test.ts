import { expect, it } from 'vitest';
import app from '@/app.json';

// Plain SQLite ignores `PRAGMA key` without an error, so nothing else would show its absence.
it('builds SQLCipher into the phone apps', () => {
  expect(app.expo.plugins).toContainEqual(['expo-sqlite', { useSQLCipher: true }]);
});
