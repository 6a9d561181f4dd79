import type { Feature } from '@/server/Feature';
import { migration } from '@/server/storage/migration';
import { accountDataRoutes, tagRoutes } from './routes';

const createAccountData = migration('AccountData1790000000110', () => [
  `CREATE TABLE account_data (
    user_id TEXT NOT NULL,
    room_id TEXT NOT NULL,
    type TEXT NOT NULL,
    content TEXT NOT NULL,
    position BIGINT NOT NULL,
    PRIMARY KEY (user_id, room_id, type)
  )`,
  'CREATE INDEX account_data_changes ON account_data (user_id, position)',
]);

export const accountDataFeature: Feature = {
  routes: [...accountDataRoutes, ...tagRoutes],
  migrations: [createAccountData],
};
