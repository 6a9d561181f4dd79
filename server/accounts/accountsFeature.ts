import type { Feature } from '@/server/Feature';
import { createAccounts, Device, User } from './entities';

export const accountsFeature: Feature = {
  entities: [User, Device],
  migrations: [createAccounts],
};
