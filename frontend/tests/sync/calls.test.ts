import { expect, test } from 'vitest';
import { accountCalls } from '@/api/accounts';
import { importCalls } from '@/api/exporting';
import { householdCalls } from '@/api/households';
import { recipeCalls } from '@/api/recipes';
import openapi from '../../../documentation/backend/openapi.json';

const routes = Object.entries(openapi.paths).flatMap(([path, methods]) =>
  Object.keys(methods).map((method) => `${method.toUpperCase()} ${path.replace(/\{\w+\}/g, 'x')}`),
);

test.each([accountCalls, importCalls, householdCalls, recipeCalls].flatMap(Object.entries))(
  'the call %s names a route that the server has',
  (_name, makeCall) => {
    const { method = 'GET', url } = makeCall('x', 'x', 'x');
    expect(routes).toContain(`${method} /api${url}`);
  },
);
