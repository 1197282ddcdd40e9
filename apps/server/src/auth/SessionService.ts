import type { GuestSessionRequest, SessionResponse } from '@card-table/protocol';
import { errors, jwtVerify, SignJWT } from 'jose';
import { LRUCache } from 'lru-cache';
import { createHash, createSecretKey, type KeyObject } from 'node:crypto';
import type { Clock } from '../clock';
import type { Database } from '../database/schema';
import { ApiError } from '../http/ApiError';
import type { RateLimiter } from '../http/RateLimiter';
import { generateGuestProfile, mergeProfile } from '../users/profile';
import { getPlayer, insertGuest } from '../users/userRepository';
import { findActiveSession, insertSession, lockDevice, type Session } from './sessionRepository';

const TOKEN_ALGORITHM = 'HS256';
const TOKEN_LIFETIME_MS = 90 * 24 * 3_600_000;
/** A revoked session stays usable for at most this long. */
const TOKEN_CACHE_TTL_MS = 30_000;
const TOKEN_CACHE_SIZE = 50_000;

export class SessionService {
  private readonly signingKey: KeyObject;
  private readonly sessionsByToken: LRUCache<string, Session>;

  constructor(
    private readonly database: Database,
    private readonly clock: Clock,
    private readonly guestCreationLimiter: RateLimiter,
    sessionSecret: string,
  ) {
    this.signingKey = createSecretKey(sessionSecret, 'utf8');
    this.sessionsByToken = new LRUCache({
      max: TOKEN_CACHE_SIZE,
      ttl: TOKEN_CACHE_TTL_MS,
      ttlResolution: 0,
      perf: clock,
    });
  }

  /** Returns a token for the device's guest, and creates that guest on the first call. */
  async signInGuest(request: GuestSessionRequest, clientAddress: string): Promise<SessionResponse> {
    const deviceIdHash = createHash('sha256').update(request.deviceId).digest('hex');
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
    return {
      token: await this.signToken(session),
      user: await getPlayer(this.database, session.userId),
    };
  }

  async authenticate(token: string): Promise<Session> {
    const cachedSession = this.sessionsByToken.get(token);
    if (cachedSession) return cachedSession;

    const session = await findActiveSession(this.database, 'id', await this.readSessionId(token));
    if (!session) throw new ApiError('unauthorized');
    this.sessionsByToken.set(token, session);
    return session;
  }

  private signToken(session: Session): Promise<string> {
    return new SignJWT({ sid: session.id })
      .setProtectedHeader({ alg: TOKEN_ALGORITHM })
      .setExpirationTime(new Date(this.clock.now() + TOKEN_LIFETIME_MS))
      .sign(this.signingKey);
  }

  private async readSessionId(token: string): Promise<string> {
    const options = { algorithms: [TOKEN_ALGORITHM], currentDate: new Date(this.clock.now()) };
    try {
      const { payload } = await jwtVerify<{ sid: string }>(token, this.signingKey, options);
      return payload.sid;
    } catch (error) {
      throw error instanceof errors.JOSEError ? new ApiError('unauthorized') : error;
    }
  }
}
