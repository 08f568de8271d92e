import { once } from 'node:events';
import { connect, createServer } from 'node:net';

/**
 * A relay on loopback that delays PostgreSQL's answers, and counts round trips: each time that a connection
 * speaks again after an answer. The connection that listens for notices is not counted.
 */
export async function startSlowLink(postgresUrl, delayMs) {
  const { hostname, port } = new URL(postgresUrl);
  const trips = [];
  const server = createServer({ noDelay: true }, (near) => {
    const far = connect({ host: hostname, port: Number(port || 5432), noDelay: true });
    let [trip, isListener] = [undefined, false];
    near.on('data', (data) => {
      isListener ||= data.includes('listen ');
      if (!trip && !isListener) trips.push((trip = { sent: '' }));
      if (trip) trip.sent += data;
      far.write(data);
    });
    far.on('data', (data) =>
      setTimeout(() => {
        trip = undefined;
        near.write(data);
      }, delayMs),
    );
    near.on('error', () => {}).on('close', () => far.destroy());
    far.on('error', () => {}).on('close', () => near.destroy());
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  return {
    url: Object.assign(new URL(postgresUrl), { host: `127.0.0.1:${server.address().port}` }).href,
    /** The round trips since the last call, without the periodic check for missed changes. */
    takeTrips: () => trips.splice(0).filter(({ sent }) => !sent.includes(' = any(')),
    close: () => void server.close(),
  };
}
