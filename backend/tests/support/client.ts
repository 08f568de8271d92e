import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import WebSocket from 'ws';

/** Calls the API over HTTP. Each method takes (path, body?, headers?) and gives { status, headers, body }. */
export function apiClient(origin, token?) {
  const request =
    (method) =>
    async (path, body?, headers = {}) => {
      const isJson = body !== undefined && !(body instanceof FormData);
      const response = await fetch(`${origin}/api${path}`, {
        method,
        headers: {
          ...(token && { authorization: `Bearer ${token}` }),
          ...(isJson && { 'content-type': 'application/json' }),
          ...headers,
        },
        body: isJson ? JSON.stringify(body) : body,
      });
      const bytes = Buffer.from(await response.arrayBuffer());
      const sentJson = response.headers.get('content-type')?.includes('json');
      return {
        status: response.status,
        headers: response.headers,
        body: sentJson ? JSON.parse(String(bytes)) : bytes,
      };
    };

  /** Resolves once the server has admitted or closed the socket. `closed` resolves to the close code. */
  async function listen(householdId) {
    const socket = new WebSocket(`${origin.replace('http', 'ws')}/api/households/${householdId}/live`);
    const changes = [];
    const closed = new Promise((resolve) => socket.on('close', resolve));
    socket.on('message', (data) => {
      const message = JSON.parse(String(data));
      if (message.type === 'change') changes.push(message);
    });
    await once(socket, 'open');
    socket.send(JSON.stringify({ token }));
    await Promise.race([once(socket, 'message'), closed]);
    return { socket, changes, closed };
  }

  return {
    token,
    get: request('GET'),
    post: request('POST'),
    put: request('PUT'),
    patch: request('PATCH'),
    delete: request('DELETE'),
    listen,
  };
}

export const withKey = (key = randomUUID()) => ({ 'idempotency-key': key });

export const newItem = (name, fields = {}) => ({ id: randomUUID(), name, ...fields });

/** A household that the first client created and the others joined. `path` is its API path. */
export async function householdOf(creator, ...others) {
  const { body: household } = await creator.post('/households', { name: 'Home' });
  for (const other of others) await other.post('/households/join', { code: household.inviteCode });
  return { ...household, path: `/households/${household.id}` };
}
