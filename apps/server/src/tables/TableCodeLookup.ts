import { parseTableCode } from '@card-table/protocol';
import type { Database } from '../database/schema';
import { ApiError } from '../http/ApiError';
import type { RateLimiter } from '../http/RateLimiter';
import { findOpenTableId } from './tableQueries';

/** Resolves codes, and limits failed look-ups so that codes cannot be enumerated. */
export class TableCodeLookup {
  constructor(
    private readonly database: Database,
    private readonly failedLookupLimiter: RateLimiter,
  ) {}

  async findTableId(input: string, clientAddress: string): Promise<string | undefined> {
    // Counted first and refunded on success, so that concurrent guesses cannot exceed the limit.
    await this.failedLookupLimiter.consume(clientAddress);
    const code = parseTableCode(input);
    const tableId = code === null ? undefined : await findOpenTableId(this.database, code);
    if (tableId !== undefined) await this.failedLookupLimiter.refund(clientAddress);
    return tableId;
  }

  async requireTableId(input: string, clientAddress: string): Promise<string> {
    const tableId = await this.findTableId(input, clientAddress);
    if (tableId === undefined) throw new ApiError('tableNotFound');
    return tableId;
  }
}
