import { afterAll, expect, test } from 'vitest';
import { z } from 'zod';
import { accountCalls } from '@/api/accounts';
import { importCalls } from '@/api/exporting';
import { householdCalls } from '@/api/households';
import { recipeCalls } from '@/api/recipes';
import { startStandIn } from '../../../backend/tests/support/stand-in';

const repliesByRoute = new Map();
const server = await startStandIn({
  beforeRoutes: (app) =>
    app.addHook('onRoute', ({ method, url, schema }) => {
      repliesByRoute.set(`${method} ${url.replace(/:\w+/g, 'x')}`, schema?.response?.[200]);
    }),
});
afterAll(() => server.stop());

const shapeOf = (schema) => schema && z.toJSONSchema(schema, { unrepresentable: 'any' });

test.each([accountCalls, importCalls, householdCalls, recipeCalls].flatMap(Object.entries))(
  "the call %s names a route that the server has, and that route's reply",
  (_name, makeCall) => {
    const { method = 'GET', url, reply } = makeCall('x', 'x', 'x');
    const route = `${method} /api${url}`;
    expect([...repliesByRoute.keys()]).toContain(route);
    expect(shapeOf(reply)).toEqual(shapeOf(repliesByRoute.get(route)));
  },
);
