import type { MoveRejection } from '@card-table/engine';
import type { MoveRequest } from '@card-table/protocol';
import { z } from 'zod';

import { ApiError, isTransientError, retryRequest, type TableApi } from '../../api';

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
