import { onTestFinished } from 'vitest';
import { householdOf } from './client';
import { startStandIn } from './stand-in';

/** A stand-in that stops when the current test ends. */
export async function freshServer(appOptions = {}) {
  const server = await startStandIn(appOptions);
  onTestFinished(server.stop);
  return server;
}

/** A fresh server with a household of two. */
export async function freshHousehold() {
  const server = await freshServer();
  const [creator, member] = [await server.newUser('First Cook'), await server.newUser('Second Cook')];
  return { server, creator, member, home: await householdOf(creator, member) };
}
