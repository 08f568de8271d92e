import type { Context } from '../../platform/context';
import type { Api } from '../../platform/http/api';
import { addressChangeRoutes } from './address-change-routes';
import { profileRoutes } from './profile-routes';
import { sessionRoutes } from './session-routes';
import { signInRoutes } from './sign-in-routes';

export function accountRoutes(api: Api, context: Context) {
  for (const addRoutes of [signInRoutes, sessionRoutes, profileRoutes, addressChangeRoutes])
    addRoutes(api, context);
}
