/** Cuts and restores a browser's way to the API. The app's own files still load, as they do on a phone. */
export async function controlNetwork(context) {
  const sockets = new Set();
  const down = { requests: false, sockets: false };
  await context.route('**/api/**', (route) => (down.requests ? route.abort() : route.fallback()));
  await context.routeWebSocket('**/live', (socket) => {
    if (down.sockets) return socket.close();
    sockets.add(socket).add(socket.connectToServer());
  });

  async function cutSockets() {
    down.sockets = true;
    await Promise.all([...sockets].map((socket) => socket.close()));
    sockets.clear();
  }
  return {
    cutSockets,
    cut() {
      down.requests = true;
      return cutSockets();
    },
    restore: () => void Object.assign(down, { requests: false, sockets: false }),
  };
}
