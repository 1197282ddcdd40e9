import type { CreateTableResponse, JoinTableResponse } from '@card-table/protocol';
import { Hono } from 'hono';
import type { Components } from '../components';
import type { HttpEnvironment } from '../http/environment';
import { refuseBody } from '../http/refuseBody';
import { readBody, seatIndexSchema, validateInput } from '../http/validation';
import { publishToTable } from '../live/rooms';
import { resolveGameChoice } from './gameChoice';
import { readCaller } from './readCaller';
import { requirePlayerSeat, requireStatus, toTableResponse } from './table';
import { loadTable } from './tableRepository';
import * as schemas from './tableSchemas';
import { createVisitorRoutes } from './visitorRoutes';

export function createMemberRoutes(components: Components): Hono<HttpEnvironment> {
  const { database, pubSub, tables, membership, matches, tableCodes, rateLimiters } = components;
  const routes = new Hono<HttpEnvironment>();

  routes.post('/', async (context) => {
    const request = await readBody(context, schemas.createTableSchema);
    const choice = await resolveGameChoice(components, context.var.userId, request);
    const { id, code } = await membership.createTable(context.var.userId, choice);
    return context.json({ id, code } satisfies CreateTableResponse);
  });

  routes.post('/join', async (context) => {
    const { code, canWait } = await readBody(context, schemas.joinTableSchema);
    const { id: sessionId, userId } = context.var.session;
    const id = await tableCodes.requireTableId(code, components.getClientAddress(context));
    await membership.joinTable(userId, id, { canWait, sessionId });
    return context.json({ id } satisfies JoinTableResponse);
  });

  routes.post('/:id/leave', refuseBody, async (context) => {
    await membership.leaveTable(readCaller(context));
    return context.body(null, 204);
  });

  routes.post('/:id/ready', async (context) => {
    const { tableId, userId } = readCaller(context);
    const { isReady } = await readBody(context, schemas.readySchema);
    const updatedTable = await tables.updateAsMember(tableId, userId, (table) => {
      requireStatus(table, 'lobby', 'finished');
      requirePlayerSeat(table, userId).isReady = isReady;
    });
    return context.json(toTableResponse(updatedTable));
  });

  routes.post('/:id/pause', async (context) => {
    const { isPaused } = await readBody(context, schemas.pauseSchema);
    return context.json(toTableResponse(await matches.setPaused(readCaller(context), isPaused)));
  });

  routes.post('/:id/emojis', async (context) => {
    const { tableId, userId } = readCaller(context);
    const { emojiId } = await readBody(context, schemas.emojiSchema);
    await rateLimiters.emoji.consume(userId);
    const seat = requirePlayerSeat(await loadTable(database, tableId), userId);
    publishToTable(pubSub, tableId, { type: 'emoji', tableId, seatIndex: seat.index, emojiId });
    return context.body(null, 204);
  });

  routes.route('/', createVisitorRoutes(components));
  return routes;
}

export function createHostRoutes(components: Components): Hono<HttpEnvironment> {
  const { host } = components;
  const routes = new Hono<HttpEnvironment>();

  routes.patch('/:id', async (context) => {
    const request = await readBody(context, schemas.updateTableSchema);
    return context.json(toTableResponse(await host.updateSettings(readCaller(context), request)));
  });

  routes.post('/:id/bots', async (context) => {
    const request = await readBody(context, schemas.addBotsSchema);
    return context.json(toTableResponse(await host.addBots(readCaller(context), request)));
  });

  routes.post('/:id/seats/swap', async (context) => {
    const request = await readBody(context, schemas.swapSeatsSchema);
    return context.json(toTableResponse(await host.swapSeats(readCaller(context), request)));
  });

  routes.post('/:id/seats/shuffle', refuseBody, async (context) => {
    return context.json(toTableResponse(await host.shuffleTeams(readCaller(context))));
  });

  routes.post('/:id/game', async (context) => {
    const caller = readCaller(context);
    const request = await readBody(context, schemas.createTableSchema);
    const choice = await resolveGameChoice(components, caller.userId, request);
    return context.json(toTableResponse(await host.changeGame(caller, choice)));
  });

  routes.delete('/:id/seats/:seatIndex', async (context) => {
    const seatIndex = validateInput(seatIndexSchema, context.req.param('seatIndex'));
    return context.json(toTableResponse(await host.removeOccupant(readCaller(context), seatIndex)));
  });

  routes.post('/:id/start', async (context) => {
    const request = await readBody(context, schemas.startMatchSchema);
    return context.json(toTableResponse(await host.startFirstMatch(readCaller(context), request)));
  });

  routes.post('/:id/rematch', async (context) => {
    const request = await readBody(context, schemas.rematchSchema);
    return context.json(toTableResponse(await host.startRematch(readCaller(context), request)));
  });

  return routes;
}
