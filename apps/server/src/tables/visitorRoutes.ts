// The routes of waiting players and displays, and the host's answers to them.
import type { JoinTableResponse } from '@card-table/protocol';
import { Hono } from 'hono';
import type { Components } from '../components';
import type { HttpEnvironment } from '../http/environment';
import { refuseBody } from '../http/refuseBody';
import { readBody, uuidSchema, validateInput } from '../http/validation';
import { readmitPlayer } from './admission';
import { approveDisplay, removeDisplay } from './displays';
import { answerTakeover, removeWaitingPlayer, requestTakeover } from './latecomers';
import { readCaller } from './readCaller';
import { toTableResponse } from './table';
import * as schemas from './tableSchemas';

export function createVisitorRoutes(components: Components): Hono<HttpEnvironment> {
  const { tables, membership, tableCodes, getClientAddress } = components;
  const routes = new Hono<HttpEnvironment>();

  routes.post('/:id/seat-request', async (context) => {
    const { tableId, userId } = readCaller(context);
    const { seatIndex } = await readBody(context, schemas.takeoverRequestSchema);
    const updatedTable = await tables.update(tableId, (table) =>
      requestTakeover(table, userId, seatIndex),
    );
    return context.json(toTableResponse(updatedTable));
  });

  routes.post('/:id/waiting-players/:userId/answer', async (context) => {
    const userId = validateInput(uuidSchema, context.req.param('userId'));
    const { isApproved } = await readBody(context, schemas.takeoverAnswerSchema);
    const updatedTable = await tables.updateAsHost(readCaller(context), (table, transaction) =>
      answerTakeover(table, userId, isApproved, transaction),
    );
    return context.json(toTableResponse(updatedTable));
  });

  routes.post('/displays', async (context) => {
    const { code } = await readBody(context, schemas.displayRequestSchema);
    const id = await tableCodes.requireTableId(code, getClientAddress(context));
    await membership.joinAsDisplay(context.var.session, id);
    return context.json({ id } satisfies JoinTableResponse);
  });

  const hostActions = [
    ['DELETE', '/:id/waiting-players/:targetId', removeWaitingPlayer],
    ['DELETE', '/:id/removed-players/:targetId', readmitPlayer],
    ['POST', '/:id/displays/:targetId/approve', approveDisplay],
    ['DELETE', '/:id/displays/:targetId', removeDisplay],
  ] as const;
  for (const [method, path, applyAction] of hostActions) {
    routes.on(method, path, refuseBody, async (context) => {
      const targetId = validateInput(uuidSchema, context.req.param('targetId'));
      const updatedTable = await tables.updateAsHost(readCaller(context), (table, { database }) =>
        applyAction(table, targetId, database),
      );
      return context.json(toTableResponse(updatedTable));
    });
  }

  return routes;
}
