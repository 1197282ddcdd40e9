import type { MoveRejection } from '@card-table/engine';
import type { MoveRequest } from '@card-table/protocol';
import { z } from 'zod';

// The fault tests run this module under Node, where the index of api/ does not load.
import { ApiError, isTransientError } from '../../api/apiError';
import { retryRequest } from '../../api/backoff';
import type { TableApi } from '../../api/tableApi';

const illegalMoveParamsSchema = z.object({ reason: z.looseObject({ code: z.string() }) });

function toRejection(error: unknown): MoveRejection {
  if (!(error instanceof ApiError) || isTransientError(error)) return { code: 'noConnection' };
  return illegalMoveParamsSchema.safeParse(error.params).data?.reason ?? { code: 'tooLate' };
}

/** Resolves to null once the server has the move. It applies a repeated `moveId` only once. */
export async function submitRemoteMove(
  tableApi: Pick<TableApi, 'sendMove'>,
  request: MoveRequest,
): Promise<MoveRejection | null> {
  try {
    await retryRequest(() => tableApi.sendMove(request));
    return null;
  } catch (error) {
    return toRejection(error);
  }
}
