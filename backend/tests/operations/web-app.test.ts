import { mkdirSync, mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { gzipSync } from 'node:zlib';
import { expect, onTestFinished, test } from 'vitest';
import { freshServer } from '../support/each-test';
import { rawConnection, requestHead, statusOf } from '../support/raw';

const SCRIPT = '/_expo/static/entry-0123.js';

async function serverWithWebApp() {
  const folder = mkdtempSync(join(tmpdir(), 'recipe-shopping-'));
  onTestFinished(() => rmSync(folder, { recursive: true }));
  // Version managers and npx keep packages under folders that start with a dot.
  const webRoot = join(folder, '.hidden/web');
  mkdirSync(join(webRoot, '_expo/static'), { recursive: true });
  writeFileSync(join(webRoot, '../outside.txt'), 'private');
  writeFileSync(join(webRoot, 'index.html'), 'the page');
  writeFileSync(join(webRoot, SCRIPT), 'the script');
  writeFileSync(join(webRoot, `${SCRIPT}.gz`), gzipSync('the script'));
  return (await freshServer({ webRoot })).origin;
}

test('every page address gets the app, which browsers must revalidate', async () => {
  const origin = await serverWithWebApp();
  for (const path of ['/', '/recipes/some-id?servings=6', '/apiary']) {
    const reply = await fetch(origin + path);
    expect([reply.status, await reply.text()], path).toEqual([200, 'the page']);
    expect(reply.headers.get('cache-control')).toBe('no-cache');
    const held = { 'if-none-match': reply.headers.get('etag'), 'cache-control': 'max-age=0' };
    expect((await fetch(origin + path, { headers: held })).status).toBe(304);
    expect((await fetch(origin + path, { method: 'HEAD' })).status).toBe(200);
  }
});

test('scripts are compressed for those who ask, and cached for good', async () => {
  const origin = await serverWithWebApp();
  for (const [accepted, used] of [
    ['gzip', 'gzip'],
    ['identity', null],
  ]) {
    const reply = await fetch(origin + SCRIPT, { headers: { 'accept-encoding': accepted } });
    expect([reply.headers.get('content-encoding'), await reply.text()]).toEqual([used, 'the script']);
    expect(reply.headers.get('cache-control')).toContain('immutable');
    expect(reply.headers.get('vary')).toMatch(/accept-encoding/i);
  }
});

test('a missing script or API route is 404, not the page', async () => {
  const origin = await serverWithWebApp();
  for (const path of ['/_expo/static/old.js', '/assets/old.png', '/api', '/api/nothing']) {
    const reply = await fetch(origin + path);
    expect([reply.status, (await reply.json()).error.code], path).toEqual([404, 'not_found']);
  }
});

test('an odd path gets nothing from outside the web app, and no server error', async () => {
  const origin = await serverWithWebApp();
  const paths = ['/../outside.txt', '/%2e%2e/outside.txt', '/..%2foutside.txt', '/%00', '//', '/_expo/'];
  for (const path of [...paths, '/index.html/x', `/${'a'.repeat(5_000)}`]) {
    const reply = await (
      await rawConnection(origin, requestHead(`GET ${path}`, { connection: 'close' }))
    ).closed;
    expect(reply, path).not.toContain('private');
    expect(statusOf(reply), path).toBeLessThan(500);
  }
});

test('pages, files, API replies and errors all carry the security headers', async () => {
  const origin = await serverWithWebApp();
  for (const path of [
    '/',
    '/recipes',
    SCRIPT,
    '/api/health',
    '/api/households',
    '/api/nothing',
    '/api/%zz',
  ]) {
    const headers = Object.fromEntries((await fetch(origin + path)).headers);
    expect(headers, path).toMatchObject({
      'x-content-type-options': 'nosniff',
      'x-frame-options': 'SAMEORIGIN',
      'referrer-policy': 'no-referrer',
      'strict-transport-security': expect.stringMatching(/^max-age=\d+$/),
      'content-security-policy': expect.stringContaining("script-src 'self';"),
      ...(path.startsWith('/api') && { 'cache-control': 'no-store' }),
    });
  }
});

test("the content security policy admits sockets without relying on 'self', and plain HTTP", async () => {
  const policy = (await fetch(await serverWithWebApp())).headers.get('content-security-policy');
  expect(/connect-src ([^;]*)/.exec(policy)[1].split(' ')).toEqual(expect.arrayContaining(['ws:', 'wss:']));
  expect(policy).not.toContain('upgrade-insecure-requests');
});
