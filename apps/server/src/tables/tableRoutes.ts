import type { CreateTableResponse, JoinTableResponse, TableResponse } from '@card-table/protocol';
import { Hono } from 'hono';
import type { Components } from '../components';
import { ApiError } from '../http/ApiError';
import type { HttpEnvironment } from '../http/environment';
import { readBody, seatIndexSchema, validateInput } from '../http/validation';
import { publishToTable } from '../live/rooms';
import { readCaller } from './readCaller';
import { requirePlayerSeat, requireStatus, toTableView, type Table } from './table';
import { loadTable } from './tableRepository';
import * as schemas from './tableSchemas';

function toResponse(table: Table): TableResponse {
  return { table: toTableView(table) };
}

export function createMemberRoutes(components: Components): Hono<HttpEnvironment> {
  const { database, pubSub, tables, membership, tableCodes, rateLimiters } = components;
  const routes = new Hono<HttpEnvironment>();

  routes.post('/', async (context) => {
    const request = await readBody(context, schemas.createTableSchema);
    const { id, code } = await membership.createTable(context.var.userId, request);
    return context.json({ id, code } satisfies CreateTableResponse);
  });

  routes.post('/join', async (context) => {
    const { code } = await readBody(context, schemas.joinTableSchema);
    const id = await tableCodes.findTableId(code, components.getClientAddress(context));
    if (id === undefined) throw new ApiError('tableNotFound');
    await membership.joinTable(context.var.userId, id);
    return context.json({ id } satisfies JoinTableResponse);
  });

  routes.post('/:id/leave', async (context) => {
    const { tableId, userId } = readCaller(context);
    await membership.leaveTable(userId, tableId);
    return context.body(null, 204);
  });

  routes.post('/:id/ready', async (context) => {
    const { tableId, userId } = readCaller(context);
    const { isReady } = await readBody(context, schemas.readySchema);
    const updatedTable = await tables.updateAsMember(tableId, userId, (table) => {
      requireStatus(table, 'lobby', 'finished');
      requirePlayerSeat(table, userId).isReady = isReady;
    });
    return context.json(toResponse(updatedTable));
  });

  routes.post('/:id/emojis', async (context) => {
    const { tableId, userId } = readCaller(context);
    const { emojiId } = await readBody(context, schemas.emojiSchema);
    await rateLimiters.emoji.consume(userId);
    const seat = requirePlayerSeat(await loadTable(database, tableId), userId);
    publishToTable(pubSub, tableId, { type: 'emoji', tableId, seatIndex: seat.index, emojiId });
    return context.body(null, 204);
  });

  return routes;
}

export function createHostRoutes({ host }: Components): Hono<HttpEnvironment> {
  const routes = new Hono<HttpEnvironment>();

  routes.patch('/:id', async (context) => {
    const request = await readBody(context, schemas.updateTableSchema);
    return context.json(toResponse(await host.updateSettings(readCaller(context), request)));
  });

  routes.post('/:id/bots', async (context) => {
    const request = await readBody(context, schemas.addBotsSchema);
    return context.json(toResponse(await host.addBots(readCaller(context), request)));
  });

  routes.post('/:id/seats/swap', async (context) => {
    const request = await readBody(context, schemas.swapSeatsSchema);
    return context.json(toResponse(await host.swapSeats(readCaller(context), request)));
  });

  routes.delete('/:id/seats/:seatIndex', async (context) => {
    const seatIndex = validateInput(seatIndexSchema, context.req.param('seatIndex'));
    return context.json(toResponse(await host.removeOccupant(readCaller(context), seatIndex)));
  });

  routes.post('/:id/start', async (context) => {
    const request = await readBody(context, schemas.startMatchSchema);
    return context.json(toResponse(await host.startFirstMatch(readCaller(context), request)));
  });

  routes.post('/:id/rematch', async (context) => {
    return context.json(toResponse(await host.startRematch(readCaller(context))));
  });

  return routes;
}
