import type { Feature } from '@/server/Feature';
import { changePasswordRoute } from './changePassword';
import { deactivateRoute } from './deactivate';
import { deviceRoutes } from './devices';
import { createAccounts, Device, User } from './entities';
import { loginRoutes } from './login';
import { registerRoutes } from './register';
import { createRegistrationTokens, prepareRegistrationToken } from './registrationToken';
import { sharedSecretRoutes } from './sharedSecret';

export const accountsFeature: Feature = {
  routes: [
    ...registerRoutes,
    ...sharedSecretRoutes,
    ...loginRoutes,
    ...deviceRoutes,
    changePasswordRoute,
    deactivateRoute,
  ],
  entities: [User, Device],
  migrations: [createAccounts, createRegistrationTokens],
  start: prepareRegistrationToken,
};
