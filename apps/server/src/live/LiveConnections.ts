import type { SessionService } from '../auth/SessionService';
import type { Session } from '../auth/sessionRepository';
import type { Services } from '../services';

/** Bounds how long a socket outlives its session when the revocation's message is lost. */
const SESSION_CHECK_INTERVAL_MS = 15_000;

interface AuthenticatedConnection {
  session: Session;
  /** Closes the socket, so that its client connects again and fetches what it has missed. */
  requestReconnect: () => void;
}

/** This process's authenticated sockets. It makes up for the messages that `PubSub` loses. */
export class LiveConnections {
  private readonly connectionsByUserId = new Map<string, Set<AuthenticatedConnection>>();
  private connectionCount = 0;
  private nextSessionCheckAt = 0;

  constructor(
    private readonly services: Pick<Services, 'clock' | 'pubSub'>,
    private readonly sessions: SessionService,
  ) {
    services.pubSub.onReconnect(() => {
      for (const connection of this.listConnections()) connection.requestReconnect();
    });
  }

  get size(): number {
    return this.connectionCount;
  }

  /** Counts the user's sockets except those of `session`, which its next socket replaces. */
  countOtherDevices({ id, userId }: Session): number {
    const connections = [...(this.connectionsByUserId.get(userId) ?? [])];
    return connections.filter(({ session }) => session.id !== id).length;
  }

  /** Returns the function that removes `connection`. */
  add(connection: AuthenticatedConnection): () => void {
    const { userId } = connection.session;
    const userConnections = this.connectionsByUserId.get(userId) ?? new Set();
    this.connectionsByUserId.set(userId, userConnections.add(connection));
    this.connectionCount += 1;
    return () => {
      userConnections.delete(connection);
      if (userConnections.size === 0) this.connectionsByUserId.delete(userId);
      this.connectionCount -= 1;
    };
  }

  /** Does nothing within `SESSION_CHECK_INTERVAL_MS` of the previous check. */
  async closeRevokedSessions(): Promise<void> {
    const now = this.services.clock.now();
    if (now < this.nextSessionCheckAt || this.connectionCount === 0) return;
    await this.sessions.announceMissedRevocations(
      this.listConnections().map(({ session }) => session.id),
    );
    this.nextSessionCheckAt = now + SESSION_CHECK_INTERVAL_MS;
  }

  private listConnections(): AuthenticatedConnection[] {
    return [...this.connectionsByUserId.values()].flatMap((connections) => [...connections]);
  }
}
