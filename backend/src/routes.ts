import { accountRoutes } from './accounts/routes';
import type { Context } from './context';
import { householdRoutes } from './households/routes';
import type { Api } from './http/api';
import { healthRoutes } from './http/health';
import { liveRoutes } from './live/routes';
import { photoRoutes } from './photos/routes';
import { recipeRoutes } from './recipes/routes';
import { retailerRoutes } from './retailer/routes';
import { savedListRoutes } from './saved-lists/routes';
import { sharingRoutes } from './sharing/routes';
import { shoppingRoutes } from './shopping/routes';

export const ROUTE_GROUPS: ((api: Api, context: Context) => void | Promise<void>)[] = [
  accountRoutes,
  healthRoutes,
  householdRoutes,
  liveRoutes,
  photoRoutes,
  recipeRoutes,
  retailerRoutes,
  savedListRoutes,
  sharingRoutes,
  shoppingRoutes,
];
