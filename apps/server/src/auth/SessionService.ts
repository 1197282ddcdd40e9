import type { GuestSessionRequest, SessionResponse } from '@card-table/protocol';
import { errors, jwtVerify, SignJWT } from 'jose';
import { LRUCache } from 'lru-cache';
import { createSecretKey, type KeyObject } from 'node:crypto';
import { loadUser } from '../accounts/accountRepository';
import type { Clock } from '../clock';
import type { Database } from '../database/schema';
import { ApiError } from '../http/ApiError';
import type { RateLimiter } from '../http/RateLimiter';
import { getSessionEndChannel, SESSION_REVOCATIONS_CHANNEL } from '../live/rooms';
import type { PubSub } from '../pubSub';
import { generateGuestProfile, mergeProfile } from '../users/profile';
import { insertGuest } from '../users/userRepository';
import {
  findActiveSession,
  hashDeviceId,
  insertSession,
  listEndedSessionIds,
  lockDevice,
  type Session,
} from './sessionRepository';

const TOKEN_ALGORITHM = 'HS256';
const TOKEN_LIFETIME_MS = 90 * 24 * 3_600_000;
/** A session whose revocation was not announced stays usable for at most this long. */
const TOKEN_CACHE_TTL_MS = 30_000;
const TOKEN_CACHE_SIZE = 50_000;

interface TokenClaims {
  sid: string;
  /** Seconds since the Unix epoch. */
  exp: number;
}

export class SessionService {
  private readonly signingKey: KeyObject;
  /** Verified tokens, each until it expires. */
  private readonly sessionIdsByToken: LRUCache<string, string>;
  private readonly sessionsById: LRUCache<string, Session>;
  private readonly revokedSessionIds = new LRUCache<string, true>({ max: TOKEN_CACHE_SIZE });

  constructor(
    private readonly database: Database,
    private readonly clock: Clock,
    private readonly pubSub: PubSub,
    private readonly guestCreationLimiter: RateLimiter,
    sessionSecret: string,
  ) {
    this.signingKey = createSecretKey(sessionSecret, 'utf8');
    const cacheOptions = { max: TOKEN_CACHE_SIZE, ttlResolution: 0, perf: clock };
    this.sessionIdsByToken = new LRUCache({ ...cacheOptions, ttl: TOKEN_LIFETIME_MS });
    this.sessionsById = new LRUCache({ ...cacheOptions, ttl: TOKEN_CACHE_TTL_MS });
    pubSub.subscribe(SESSION_REVOCATIONS_CHANNEL, (id) => this.revokedSessionIds.set(id, true));
    pubSub.onReconnect(() => this.sessionsById.clear());
  }

  /** Returns a token for the device's user, and creates a guest for a device that has none. */
  async signInGuest(request: GuestSessionRequest, clientAddress: string): Promise<SessionResponse> {
    const deviceIdHash = hashDeviceId(request.deviceId);
    const session = await this.database.transaction().execute(async (transaction) => {
      await lockDevice(transaction, deviceIdHash);
      const existingSession = await findActiveSession(transaction, 'device_id_hash', deviceIdHash);
      if (existingSession) return existingSession;

      const profile = mergeProfile(generateGuestProfile(), request);
      await this.guestCreationLimiter.consume(clientAddress);
      const now = new Date(this.clock.now());
      const guest = await insertGuest(transaction, profile, now);
      return insertSession(transaction, guest.id, deviceIdHash, now);
    });
    return this.createResponse(session);
  }

  async createResponse(session: Session): Promise<SessionResponse> {
    return {
      token: await this.signToken(session),
      ...(await loadUser(this.database, session.userId)),
    };
  }

  /** Makes every process refuse the sessions at once, and close their sockets. */
  announceRevocations(sessionIds: string[]): void {
    for (const sessionId of sessionIds) {
      this.pubSub.publish(SESSION_REVOCATIONS_CHANNEL, sessionId);
      this.pubSub.publish(getSessionEndChannel(sessionId), sessionId);
    }
  }

  /**
   * Announces those of `sessionIds` that the database no longer holds as active, and renews the
   * cache entries of the others, so that a connected player's moves need no query.
   */
  async announceMissedRevocations(sessionIds: string[]): Promise<void> {
    this.announceRevocations(await listEndedSessionIds(this.database, sessionIds));
    for (const sessionId of sessionIds) {
      if (this.revokedSessionIds.has(sessionId)) continue;
      this.sessionsById.get(sessionId, { updateAgeOnGet: true });
    }
  }

  async authenticate(token: string): Promise<Session> {
    const sessionId = this.sessionIdsByToken.get(token) ?? (await this.verifyToken(token));
    const cachedSession = this.sessionsById.get(sessionId);
    if (cachedSession && !this.revokedSessionIds.has(cachedSession.id)) return cachedSession;

    const session = await findActiveSession(this.database, 'id', sessionId);
    if (!session) throw new ApiError('unauthorized');
    this.sessionsById.set(sessionId, session);
    return session;
  }

  private signToken(session: Session): Promise<string> {
    return new SignJWT({ sid: session.id })
      .setProtectedHeader({ alg: TOKEN_ALGORITHM })
      .setExpirationTime(new Date(this.clock.now() + TOKEN_LIFETIME_MS))
      .sign(this.signingKey);
  }

  /** Returns the token's session id. */
  private async verifyToken(token: string): Promise<string> {
    const options = { algorithms: [TOKEN_ALGORITHM], currentDate: new Date(this.clock.now()) };
    try {
      const { payload } = await jwtVerify<TokenClaims>(token, this.signingKey, options);
      const ttl = payload.exp * 1000 - options.currentDate.getTime();
      this.sessionIdsByToken.set(token, payload.sid, { ttl });
      return payload.sid;
    } catch (error) {
      throw error instanceof errors.JOSEError ? new ApiError('unauthorized') : error;
    }
  }
}
