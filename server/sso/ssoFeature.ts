import { Type } from 'typebox';
import { showPage } from '@/server/accounts/pages';
import type { Feature } from '@/server/Feature';
import { route } from '@/server/http/route';
import { confirmRoutes, finishConfirming } from './confirm';
import { CALLBACK_PATH } from './provider';
import { finishSignIn, signInRoutes } from './signIn';
import { createSsoAccounts } from './ssoAccounts';
import { comeBack } from './trip';

const callbackRoute = route({
  method: 'GET',
  path: CALLBACK_PATH,
  under: 'root',
  auth: 'none',
  rate: 'login',
  query: Type.Object({ state: Type.String() }),
  handle: ({ server, query, request, reply }) =>
    showPage(reply, async () => {
      const { errand, identity } = await comeBack(server, request, query.state);
      return 'confirms' in errand
        ? finishConfirming(server, identity, errand.confirms)
        : finishSignIn(server, identity, errand.returnTo);
    }),
});

export const ssoFeature: Feature = {
  routes: [...signInRoutes, ...confirmRoutes, callbackRoute],
  migrations: [createSsoAccounts],
};
