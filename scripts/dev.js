// Serves the web app from Metro and the API from source, at one address. Both follow every save.
import { spawn } from 'node:child_process';
import { createServer } from 'node:http';
import { join } from 'node:path';
import { installWhatIsMissing } from './lib/install.js';
import { fail, ROOT, stopWithNpm, toolSettings } from './lib/run.js';

stopWithNpm();
await installWhatIsMissing();
const { default: getPort } = await import('get-port');
const { createProxyServer } = await import('httpxy');

const [apiPort, metroPort] = [await getPort(), await getPort()];
const targetOf = ({ url }) => ({
  target: url.startsWith('/api/') ? `http://127.0.0.1:${apiPort}` : `http://localhost:${metroPort}`,
});
const proxy = createProxyServer({});
const front = createServer((request, reply) =>
  proxy
    .web(request, reply, targetOf(request))
    .catch(() =>
      reply.headersSent ? reply.destroy() : reply.writeHead(502, { refresh: 1 }).end('Starting'),
    ),
);
front.on('upgrade', (request, socket, head) =>
  proxy.ws(request, socket, targetOf(request), head).catch(() => socket.destroy()),
);
front.on('error', ({ message }) => fail(`${message}. Choose another port with PORT.`));

// Not the port of `npm start`, whose service worker would answer with the built app.
await new Promise((resolve) => front.listen(Number(process.env.PORT || 8090), '127.0.0.1', resolve));
console.log(`\n▸ Open http://127.0.0.1:${front.address().port}\n`);

const start = (script, args, cwd, env) =>
  spawn(process.execPath, [join(ROOT, 'node_modules', script), ...args], {
    cwd: join(ROOT, cwd),
    env: toolSettings(env),
    stdio: ['ignore', 'inherit', 'inherit'],
  });

const children = [
  start('tsx/dist/cli.mjs', ['watch', '--clear-screen=false', 'backend/src/cli.ts'], '.', {
    PORT: apiPort,
    HOST: '127.0.0.1',
    // A half-written migration must never meet a household's real data.
    DATA_DIR: process.env.DATA_DIR || join(ROOT, '.dev-data'),
  }),
  start('expo/bin/cli', ['start', '--localhost', '--port', metroPort], 'frontend', {
    WEB_ONLY: '1',
    // Or Expo would download a debugger that is for phones only.
    EXPO_UNSTABLE_HEADLESS: '1',
  }),
];

function stop(code) {
  for (const child of children) child.kill();
  process.exit(code);
}
for (const signal of ['SIGINT', 'SIGTERM']) process.on(signal, () => stop(0));
for (const child of children) child.on('exit', (code) => stop(code ?? 1));
