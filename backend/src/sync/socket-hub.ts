import { HEARTBEAT_INTERVAL_MS, SOCKET_CLOSE, type LiveMessage } from '@shared-recipe-shopping/core';
import type { WebSocket } from 'ws';
import type { Session } from '../platform/access/sessions';
import type { LiveEvent, LiveFeed } from '../platform/database/feed';

// A client this far behind is cut off; it refetches when it comes back.
const MAX_UNREAD_BYTES = 1024 * 1024;
const HEARTBEAT = JSON.stringify({ type: 'heartbeat' } satisfies LiveMessage);
const READY = JSON.stringify({ type: 'ready' } satisfies LiveMessage);

interface Listener {
  socket: WebSocket;
  session: Session;
  /** The household's revision when the socket was admitted, and infinite until then. */
  admittedAt: number;
  answeredPing: boolean;
}

/** This process's sockets, by household. */
export class SocketHub {
  private readonly households = new Map<string, Set<Listener>>();
  private readonly heartbeat = setInterval(() => this.beat(), HEARTBEAT_INTERVAL_MS).unref();

  constructor(feed: LiveFeed) {
    feed.on('event', (event) => this.handle(event));
    feed.on('lost', () => this.everyone().forEach(({ socket }) => socket.close(SOCKET_CLOSE.tryAgain)));
  }

  /** From here on the socket closes when its access ends. Call the result to let it hear changes after a revision. */
  watch(householdId: string, session: Session, socket: WebSocket) {
    const listener: Listener = { socket, session, admittedAt: Infinity, answeredPing: true };
    const listeners = this.households.get(householdId) ?? new Set();
    this.households.set(householdId, listeners.add(listener));
    socket.on('pong', () => (listener.answeredPing = true));
    socket.on('close', () => {
      listeners.delete(listener);
      if (listeners.size === 0) this.households.delete(householdId);
    });
    return (revision: number) => {
      listener.admittedAt = revision;
      send(listener, READY);
    };
  }

  stop() {
    clearInterval(this.heartbeat);
  }

  private everyone() {
    return [...this.households.values()].flatMap((listeners) => [...listeners]);
  }

  private handle(event: LiveEvent) {
    if (event.type === 'sessionsEnded') {
      const ended = new Set(event.sessionIds);
      for (const { socket, session } of this.everyone())
        if (ended.has(session.id)) socket.close(SOCKET_CLOSE.signedOut);
      return;
    }
    const listeners = this.households.get(event.householdId);
    if (!listeners) return;
    if (event.type === 'change') {
      // Encoded once, so that slow readers share one copy.
      const message = Buffer.from(event.message);
      // PostgreSQL's notices can arrive late.
      for (const listener of listeners) if (event.revision > listener.admittedAt) send(listener, message);
      return;
    }
    for (const { socket, session } of listeners)
      if (!event.userId || event.userId === session.userId) socket.close(SOCKET_CLOSE.notAMember);
  }

  // Pings tell the server about a dead peer. Apps cannot see pings, so they get a message as well.
  private beat() {
    for (const listener of this.everyone()) {
      if (!listener.answeredPing) listener.socket.terminate();
      listener.answeredPing = false;
      listener.socket.ping();
      send(listener, HEARTBEAT);
    }
  }
}

function send({ socket, admittedAt }: Listener, message: string | Buffer) {
  if (admittedAt === Infinity || socket.readyState !== socket.OPEN) return;
  if (socket.bufferedAmount > MAX_UNREAD_BYTES) socket.terminate();
  else socket.send(message, { binary: false });
}
