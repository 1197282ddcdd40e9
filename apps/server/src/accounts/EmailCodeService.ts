import {
  EMAIL_CODE_LENGTH,
  EMAIL_CODE_LIFETIME_MINUTES,
  EMAIL_CODE_MAX_ATTEMPTS,
  type Language,
} from '@card-table/protocol';
import { createHmac, randomInt, timingSafeEqual } from 'node:crypto';
import type { CodePurpose, Database } from '../database/schema';
import { ApiError } from '../http/ApiError';
import type { RateLimiters } from '../http/RateLimiter';
import { renderCodeEmail } from '../mail/codeEmail';
import type { Services } from '../services';

const CODE_LIFETIME_MS = EMAIL_CODE_LIFETIME_MINUTES * 60_000;

interface CodeKey {
  email: string;
  purpose: CodePurpose;
}

/** A code that `checkCode` accepted, and that `consumeCode` has yet to use up. */
interface CheckedCode extends CodeKey {
  codeHash: string;
}

/** Proves that the caller reads a mailbox. It never looks at accounts, so it cannot reveal one. */
export class EmailCodeService {
  constructor(
    private readonly services: Services,
    private readonly rateLimiters: RateLimiters,
  ) {}

  /** Emails a new code. It replaces the previous one only once the SMTP server has accepted it. */
  async sendCode(key: CodeKey, language: Language, clientAddress: string): Promise<void> {
    const { mailer, logger } = this.services;
    await this.rateLimiters.codePerClient.consume(clientAddress);
    await this.rateLimiters.codePerEmail.consume(key.email);

    const code = String(randomInt(10 ** EMAIL_CODE_LENGTH)).padStart(EMAIL_CODE_LENGTH, '0');
    try {
      await mailer.sendMail(key.email, await renderCodeEmail(code, key.purpose, language));
    } catch (error) {
      // An SMTP refusal quotes the recipient, in its message and in its fields.
      const reason = String(error).replaceAll(key.email, '[recipient]');
      logger.error({ reason }, 'Sending an email code failed');
      await this.rateLimiters.codePerEmail.refund(key.email);
      throw new ApiError('mailUnavailable');
    }
    await this.saveCode(key, code);
  }

  /** Counts the attempt before comparing, in one statement, so that concurrent ones all count. */
  async checkCode(key: CodeKey, code: string): Promise<CheckedCode> {
    const { database, clock } = this.services;
    const row = await database
      .updateTable('email_codes')
      .set((column) => ({ attempt_count: column('attempt_count', '+', 1) }))
      .where((column) => column.and({ email: key.email, purpose: key.purpose }))
      .where('attempt_count', '<', EMAIL_CODE_MAX_ATTEMPTS)
      .where('expires_at', '>', new Date(clock.now()))
      .returning(['code_hash', 'attempt_count'])
      .executeTakeFirst();
    if (!row) throw new ApiError('codeExpired');

    const codeHash = this.hashCode(key, code);
    if (timingSafeEqual(Buffer.from(codeHash), Buffer.from(row.code_hash))) {
      return { ...key, codeHash };
    }
    const remainingAttempts = EMAIL_CODE_MAX_ATTEMPTS - row.attempt_count;
    throw new ApiError('codeIncorrect', { remainingAttempts });
  }

  /** Of concurrent transactions with the same code, only the first to commit gets past this. */
  async consumeCode(transaction: Database, code: CheckedCode): Promise<void> {
    const { email, purpose, codeHash } = code;
    const { numDeletedRows } = await transaction
      .deleteFrom('email_codes')
      .where((column) => column.and({ email, purpose, code_hash: codeHash }))
      .executeTakeFirstOrThrow();
    if (numDeletedRows === 0n) throw new ApiError('codeExpired');
  }

  async deleteExpiredCodes(): Promise<void> {
    const { database, clock } = this.services;
    await database
      .deleteFrom('email_codes')
      .where('expires_at', '<=', new Date(clock.now()))
      .execute();
  }

  private async saveCode(key: CodeKey, code: string): Promise<void> {
    const { database, clock } = this.services;
    const values = {
      code_hash: this.hashCode(key, code),
      attempt_count: 0,
      expires_at: new Date(clock.now() + CODE_LIFETIME_MS),
    };
    await database
      .insertInto('email_codes')
      .values({ ...key, ...values })
      .onConflict((conflict) => conflict.columns(['email', 'purpose']).doUpdateSet(values))
      .execute();
  }

  private hashCode({ email, purpose }: CodeKey, code: string): string {
    return createHmac('sha256', this.services.config.sessionSecret)
      .update(`email-code:${purpose}:${email}:${code}`)
      .digest('hex');
  }
}
