import once from 'lodash/once';
import { setImmediate } from 'node:timers/promises';
import { onTestFinished, vi } from 'vitest';
import { householdOf } from '../../../../backend/tests/support/client';
import { backUpInMemory, beginNewEpoch } from '../../../../backend/tests/support/restoring';
import { startStandIn } from '../../../../backend/tests/support/stand-in';
import { Device } from './device';
import { Network } from './network';

/** The stand-in server and some members' devices, on a network and a clock that the test moves. */
export async function startWorld(deviceCount = 2) {
  const server = await startStandIn();
  const members = [];
  for (let count = 0; count < deviceCount; count++) members.push(await server.newUser());
  const [home, cabin] = [await householdOf(...members), await householdOf(...members)];
  vi.useFakeTimers({ toFake: ['setTimeout', 'clearTimeout', 'setInterval', 'clearInterval'] });
  const network = new Network(server);
  const devices = members.map(({ user, token }) => new Device(network, user, token));
  const stop = once(async () => {
    for (const { sync } of devices) sync.stop();
    vi.useRealTimers();
    await server.stop();
  });
  onTestFinished(stop);

  /** Delivers the matching packets, and those that they cause, in order. An offline device's are lost. */
  async function deliver(matches = () => true, afterEach = () => {}) {
    for (;;) {
      await setImmediate();
      const packet = network.packets.find(matches);
      if (!packet) return;
      await network.take(packet)[packet.device.offline ? 'lose' : 'deliver']();
      await setImmediate();
      afterEach();
    }
  }

  async function pass(seconds, matches?, afterEach?) {
    for (let second = 0; second < seconds; second++) {
      await deliver(matches, afterEach);
      network.sendHeartbeats();
      await vi.advanceTimersByTimeAsync(1000);
    }
    await deliver(matches, afterEach);
  }

  /** Calls the API as the first member, past the network. */
  async function callServer(method, path, payload?, token = members[0].token) {
    const reply = await server.app.inject({
      method,
      url: `/api${path}`,
      payload,
      headers: { authorization: `Bearer ${token}` },
    });
    return reply.body && reply.json();
  }

  function restartServer() {
    beginNewEpoch(server.context.database);
    network.dropAllSockets();
  }

  /** Returns a function that restores the backup. */
  async function backUp() {
    const restore = await backUpInMemory(server.context.database);
    return () => restore().then(() => network.dropAllSockets());
  }

  for (const device of devices) {
    await device.restart();
    await Promise.all([device.sync.directory.refresh(), deliver()]);
    device.sync.switchTo(home.id);
  }
  await pass(1);

  const serverItems = async ({ path } = home) => (await callServer('GET', `${path}/items`)).items;
  return {
    server,
    network,
    devices,
    home,
    cabin,
    deliver,
    pass,
    callServer,
    serverItems,
    restartServer,
    backUp,
    stop,
  };
}
