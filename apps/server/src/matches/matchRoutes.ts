import { getJoinPath, type MoveResponse, type ViewerStateResponse } from '@card-table/protocol';
import { Hono } from 'hono';
import type { Components } from '../components';
import type { HttpEnvironment } from '../http/environment';
import { readBody, readId } from '../http/validation';
import { readCaller } from '../tables/readCaller';
import { getMatchRecord } from './matchRecord';
import { moveRequestSchema, nonceRequestSchema } from './matchSchemas';

export function createMatchRoutes(components: Components): Hono<HttpEnvironment> {
  const { database, matches, presence, getPublicUrl } = components;
  const routes = new Hono<HttpEnvironment>();

  routes.get('/tables/:id/state', async (context) => {
    const state = await matches.getState(readCaller(context));
    if (!state.isDisplay) presence.markSeen(state.userId);
    const joinUrl = new URL(getJoinPath(state.table.code), getPublicUrl(context.req.url)).href;
    return context.json({ ...state, joinUrl } satisfies ViewerStateResponse);
  });

  routes.post('/tables/:id/nonce', async (context) => {
    await matches.submitNonce(readCaller(context), await readBody(context, nonceRequestSchema));
    return context.body(null, 204);
  });

  routes.post('/tables/:id/moves', async (context) => {
    const request = await readBody(context, moveRequestSchema);
    const caller = readCaller(context);
    const seq = await matches.playMove(caller, request);
    presence.markSeen(caller.userId);
    return context.json({ seq } satisfies MoveResponse);
  });

  routes.get('/matches/:id', async (context) => {
    const matchId = readId(context, 'matchNotFound');
    return context.json(await getMatchRecord(database, matchId, context.var.userId));
  });

  return routes;
}
