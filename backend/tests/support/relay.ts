import { once } from 'node:events';
import { connect, createServer } from 'node:net';
import { onTestFinished } from 'vitest';

/** A TCP relay on loopback in front of a test's own server. `url` is `targetUrl` with the relay's port. */
export async function startRelay(targetUrl) {
  const links = new Set();
  let silent = false;

  const server = createServer({ allowHalfOpen: true }, (near) => {
    const { hostname, port } = new URL(targetUrl);
    const far = connect({ host: hostname, port: Number(port || 5432), allowHalfOpen: true });
    const link = { near, far, silent, sent: '' };
    links.add(link);
    near.on('data', (data) => link.sent.length < 4096 && (link.sent += data));
    for (const [from, to] of [
      [near, far],
      [far, near],
    ]) {
      from.setNoDelay();
      from.on('data', (data) => link.silent || to.write(data));
      from.on('end', () => link.silent || to.end());
      from.on('error', () => link.silent || to.destroy());
    }
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  onTestFinished(() => {
    server.close();
    for (const { near, far } of links) for (const end of [near, far]) end.destroy();
  });

  return {
    url: Object.assign(new URL(targetUrl), { host: `127.0.0.1:${server.address().port}` }).href,
    pointAt: (url) => void (targetUrl = url),
    /** For good, and without telling either end: the open connections that began with this text. */
    silenceThoseThatSent(text) {
      for (const link of links) link.silent ||= link.sent.includes(text);
    },
    /** Resolves when the far end next answers on the connection that began with this text. */
    nextAnswerTo: (text) => once([...links].find((link) => link.sent.includes(text)).far, 'data'),
    /** Open connections go silent for good, and so do new ones until `recover`. */
    hang() {
      silent = true;
      for (const link of links) link.silent = true;
    },
    recover: () => void (silent = false),
  };
}
