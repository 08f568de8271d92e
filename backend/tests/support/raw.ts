import { once } from 'node:events';
import { connect } from 'node:net';
import { onTestFinished } from 'vitest';

/** A bare connection to a test's own server, for what no HTTP client would send. */
export async function rawConnection(origin, firstBytes: string | Buffer = '') {
  const socket = connect(Number(new URL(origin).port), '127.0.0.1').on('error', () => {});
  onTestFinished(() => void socket.destroy());
  let received = '';
  socket.on('data', (data) => (received += data));
  const closed = new Promise<string>((resolve) => socket.on('close', () => resolve(received)));
  await once(socket, 'connect');
  socket.write(firstBytes);
  return { socket, received: () => received, closed };
}

export const requestHead = (line, headers = {}) =>
  [
    `${line} HTTP/1.1`,
    ...Object.entries({ host: '127.0.0.1', ...headers }).map((header) => header.join(': ')),
    '\r\n',
  ].join('\r\n');

export const UPGRADE = {
  connection: 'upgrade',
  upgrade: 'websocket',
  'sec-websocket-version': 13,
  'sec-websocket-key': Buffer.alloc(16).toString('base64'),
};

export const statusOf = (reply) => Number(reply.split(' ')[1]);
export const bodyOf = (reply) => JSON.parse(reply.slice(reply.indexOf('\r\n\r\n')));
