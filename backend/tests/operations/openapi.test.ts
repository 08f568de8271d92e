import { readFileSync } from 'node:fs';
import { expect, test } from 'vitest';
import { describeApi, OPENAPI_FILE } from '../../tools/describe-api';

const kept = JSON.parse(readFileSync(OPENAPI_FILE, 'utf8'));

test('the OpenAPI description is current', async () => {
  expect(kept, 'Run "npm run openapi"').toEqual(JSON.parse(JSON.stringify(await describeApi())));
});

test('it describes the bearer token, the Idempotency-Key, the limits and the errors', () => {
  const add = kept.paths['/api/households/{householdId}/items'].post;
  expect(add.security).toEqual([{ bearer: [] }]);
  expect(add.parameters).toContainEqual(expect.objectContaining({ in: 'header', name: 'Idempotency-Key' }));
  expect(add.requestBody.content['application/json'].schema.properties.items).toMatchObject({
    maxItems: 500,
    items: { properties: { name: { maxLength: 200 } } },
  });
  expect(add.responses.default.content['application/json'].schema.$ref).toBe('#/components/schemas/Error');
  expect(kept.paths['/api/auth/code'].post.security).toEqual([]);
  for (const [, name] of JSON.stringify(kept).matchAll(/"#\/components\/schemas\/(\w+)"/g))
    expect(kept.components.schemas).toHaveProperty(name);
});
