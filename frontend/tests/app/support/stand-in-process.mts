// The stand-in needs Node's own module loader, so jest runs it as a child and calls it by message.
import { startStandIn } from '../../../../backend/tests/support/stand-in';

const server = await startStandIn();
const calls = {
  origin: () => server.origin,
  lastCode: server.lastCode,
  holdEvents: server.events.hold,
  releaseEvents: server.events.release,
  newUser: server.newUser,
};
process.on('message', async ([name, ...values]) => process.send({ result: await calls[name](...values) }));
process.on('disconnect', () => process.exit());
process.send({});
