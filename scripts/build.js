import { buildServer } from './lib/build-server.js';
import { buildWeb } from './lib/build-web.js';

await buildServer();
await buildWeb();
