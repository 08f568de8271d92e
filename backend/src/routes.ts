import { accountRoutes } from './accounts/routes';
import type { Context } from './context';
import { householdRoutes } from './households/routes';
import type { Api } from './http/api';
import { healthRoutes } from './http/health';
import { liveRoutes } from './live/routes';
import { savedListRoutes } from './saved-lists/routes';
import { shoppingRoutes } from './shopping/routes';

export const ROUTE_GROUPS: ((api: Api, context: Context) => void | Promise<void>)[] = [
  accountRoutes,
  healthRoutes,
  householdRoutes,
  liveRoutes,
  savedListRoutes,
  shoppingRoutes,
];
