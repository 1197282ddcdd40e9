import {
  RANDOM_VALUE_BYTES,
  type SessionResponse,
  type VerifyCodeRequest,
} from '@card-table/protocol';
import { randomBytes } from 'node:crypto';
import {
  findActiveSession,
  hashDeviceId,
  insertSession,
  lockDevice,
  revokeSessions,
  type Session,
} from '../auth/sessionRepository';
import type { SessionService } from '../auth/SessionService';
import { removeAuthor, replaceAuthorAtTables } from '../customGames/authorship';
import type { Database } from '../database/schema';
import { listFriendships } from '../friends/friendshipRepository';
import { publishFriendsChanged } from '../friends/publishFriendsChanged';
import { ApiError } from '../http/ApiError';
import type { PubSub } from '../pubSub';
import { removeMember } from '../tables/seating';
import { findActiveTable, listDisplayTableIds } from '../tables/tableQueries';
import type { TableStore, TableTransaction } from '../tables/TableStore';
import { generateGuestProfile } from '../users/profile';
import { getPlayer, insertGuest, markPlayerSeen } from '../users/userRepository';
import {
  deleteUserRow,
  findUserId,
  loadUser,
  updateLanguage,
  upgradeGuest,
} from './accountRepository';
import type { DeletionOptions } from './accountSchemas';
import type { EmailCodeService } from './EmailCodeService';
import { mergeGuest } from './mergeGuest';

/** Changes who a device is: sign-in, sign-out and deletion. Each is one transaction. */
export class AccountService {
  constructor(
    private readonly database: Database,
    private readonly sessions: SessionService,
    private readonly emailCodes: EmailCodeService,
    private readonly tables: TableStore,
    private readonly pubSub: PubSub,
  ) {}

  /** Opens the account of `request.email`, and ends the session of `callerToken`. */
  async signIn(request: VerifyCodeRequest, callerToken?: string): Promise<SessionResponse> {
    const { email, language, deviceId = randomBytes(RANDOM_VALUE_BYTES).toString('hex') } = request;
    const deviceIdHash = hashDeviceId(deviceId);
    const repeatedSession = await this.findAccountSession(deviceIdHash, email);
    if (repeatedSession) return this.sessions.createResponse(repeatedSession);

    const caller = callerToken === undefined ? null : await this.sessions.authenticate(callerToken);
    const code = await this.emailCodes.checkCode({ email, purpose: 'signIn' }, request.code);
    const session = await this.runSessionChange(caller?.userId, async (transaction) => {
      const { database, now } = transaction;
      await this.emailCodes.consumeCode(database, code);
      const guestId = caller ? await this.releaseCaller(caller, transaction) : undefined;
      const accountId = await this.openAccount(email, guestId, transaction);
      if (language) await updateLanguage(database, accountId, language);

      await lockDevice(database, deviceIdHash);
      if (await findActiveSession(database, 'device_id_hash', deviceIdHash)) {
        throw new ApiError('invalidRequest', { field: 'deviceId', reason: '"deviceId" is in use' });
      }
      return insertSession(database, accountId, deviceIdHash, now);
    });
    return this.sessions.createResponse(session);
  }

  signOut({ id: sessionId, userId }: Session): Promise<void> {
    return this.runSessionChange(userId, (transaction) =>
      this.endSessions('id', sessionId, transaction),
    );
  }

  deleteUser(userId: string, options: DeletionOptions): Promise<void> {
    return this.runSessionChange(userId, (transaction) =>
      this.eraseUser(userId, options, transaction),
    );
  }

  /** Returns false when the code is right but `email` has no account. */
  async deleteAccountByCode(
    email: string,
    code: string,
    options: DeletionOptions,
  ): Promise<boolean> {
    const checkedCode = await this.emailCodes.checkCode({ email, purpose: 'deletion' }, code);
    const userId = await findUserId(this.database, 'email', email);
    return this.runSessionChange(userId, async (transaction) => {
      await this.emailCodes.consumeCode(transaction.database, checkedCode);
      if (userId !== undefined) await this.eraseUser(userId, options, transaction);
      return userId !== undefined;
    });
  }

  /**
   * Runs a transaction that ends sessions of `userId`, and then publishes the tables that list one
   * as a display. Locking those tables inside it would break the lock order of users before tables.
   */
  private async runSessionChange<Result>(
    userId: string | undefined,
    work: (transaction: TableTransaction) => Promise<Result>,
  ): Promise<Result> {
    const tableIds = userId === undefined ? [] : await listDisplayTableIds(this.database, userId);
    const result = await this.tables.runTransaction(userId ?? null, work);
    for (const tableId of tableIds) await this.tables.republish(tableId);
    return result;
  }

  /** Recognizes the retry of a sign-in whose reply was lost: its device id is the credential. */
  private async findAccountSession(deviceIdHash: string, email: string): Promise<Session | null> {
    const session = await findActiveSession(this.database, 'device_id_hash', deviceIdHash);
    if (!session) return null;
    return session.userId === (await findUserId(this.database, 'email', email)) ? session : null;
  }

  /** Locks the caller's user and ends the caller's session. Returns the user id of a guest. */
  private async releaseCaller(
    { id: sessionId, userId }: Session,
    transaction: TableTransaction,
  ): Promise<string | undefined> {
    await markPlayerSeen(transaction.database, userId, transaction.now);
    await this.endSessions('id', sessionId, transaction);
    const { account } = await loadUser(transaction.database, userId);
    return account ? undefined : userId;
  }

  /** Returns the id of the account of `email`: an existing one, or else the upgraded guest. */
  private async openAccount(
    email: string,
    guestId: string | undefined,
    transaction: TableTransaction,
  ): Promise<string> {
    const { database, now } = transaction;
    const accountId = await findUserId(database, 'email', email);
    if (accountId !== undefined) {
      if (guestId === undefined) return accountId;
      await replaceAuthorAtTables(database, guestId, await getPlayer(database, accountId));
      await mergeGuest(guestId, accountId, transaction);
      return accountId;
    }
    const userId = guestId ?? (await insertGuest(database, generateGuestProfile(), now)).id;
    await upgradeGuest(database, userId, email);
    return userId;
  }

  private async eraseUser(
    userId: string,
    options: DeletionOptions,
    transaction: TableTransaction,
  ): Promise<void> {
    const { database, now } = transaction;
    await markPlayerSeen(database, userId, now);
    await removeAuthor(database, userId, options.removePublishedGames);
    const activeTable = await findActiveTable(database, userId);
    const table = activeTable && (await transaction.lockTable(activeTable.id));
    if (table) await removeMember(table, userId, transaction);
    await this.endSessions('user_id', userId, transaction);
    const friendIds = (await listFriendships(database, userId)).map(({ player }) => player.id);
    transaction.onCommit(() => publishFriendsChanged(this.pubSub, friendIds));
    await deleteUserRow(database, userId);
  }

  /** The sockets close before the table's events go out, so a merged guest gets no `unseated`. */
  private async endSessions(
    column: 'id' | 'user_id',
    value: string,
    transaction: TableTransaction,
  ): Promise<void> {
    const sessionIds = await revokeSessions(transaction.database, column, value, transaction.now);
    transaction.onCommit(() => this.sessions.announceRevocations(sessionIds));
  }
}
