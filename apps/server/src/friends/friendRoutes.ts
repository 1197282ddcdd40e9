import {
  PLAYER_REPORT_REASONS,
  REPORT_NOTE_MAX_LENGTH,
  type AddFriendRequest,
  type BlocksResponse,
  type PlayerReference,
  type PlayerReportRequest,
} from '@card-table/protocol';
import { Hono } from 'hono';
import Joi from 'joi';
import { requireAccount } from '../auth/requireAccount';
import type { Components } from '../components';
import type { HttpEnvironment } from '../http/environment';
import { refuseBody } from '../http/refuseBody';
import { readBody, readId, uuidSchema } from '../http/validation';
import { listBlockedPlayers } from './blockRepository';

const addFriendSchema = Joi.object<AddFriendRequest>({
  code: Joi.string(),
  userId: uuidSchema,
}).xor('code', 'userId');

const blockSchema = Joi.object<PlayerReference>({ userId: uuidSchema.required() });

// PostgreSQL cannot store a NUL character in text.
export const reportNoteSchema = Joi.string()
  .replace(/\0/g, '')
  .trim()
  .allow('')
  .max(REPORT_NOTE_MAX_LENGTH);

const reportSchema = Joi.object<PlayerReportRequest>({
  userId: uuidSchema.required(),
  reason: Joi.valid(...PLAYER_REPORT_REASONS).required(),
  note: reportNoteSchema,
});

export function createFriendRoutes({
  friends,
  getClientAddress,
}: Components): Hono<HttpEnvironment> {
  const routes = new Hono<HttpEnvironment>();
  routes.use(requireAccount);

  routes.get('/', async (context) => context.json(await friends.listFriends(context.var.userId)));

  routes.post('/requests', async (context) => {
    const { userId } = context.var;
    const body = await readBody(context, addFriendSchema);
    return context.json(
      'code' in body
        ? await friends.addByCode(userId, body.code, getClientAddress(context))
        : await friends.addByUserId(userId, body.userId),
    );
  });

  routes.post('/requests/:id/accept', refuseBody, async (context) => {
    await friends.acceptRequest(context.var.userId, readId(context, 'friendRequestNotFound'));
    return context.body(null, 204);
  });

  routes.delete('/requests/:id', async (context) => {
    await friends.removeFriendship(
      context.var.userId,
      readId(context, 'friendRequestNotFound'),
      'pending',
    );
    return context.body(null, 204);
  });

  routes.delete('/:id', async (context) => {
    await friends.removeFriendship(
      context.var.userId,
      readId(context, 'playerNotFound'),
      'accepted',
    );
    return context.body(null, 204);
  });

  return routes;
}

export function createSafetyRoutes({ database, safety }: Components): Hono<HttpEnvironment> {
  const routes = new Hono<HttpEnvironment>();

  routes.get('/blocks', async (context) => {
    const players = await listBlockedPlayers(database, context.var.userId);
    return context.json({ players } satisfies BlocksResponse);
  });

  routes.post('/blocks', async (context) => {
    await safety.blockPlayer(context.var.userId, (await readBody(context, blockSchema)).userId);
    return context.body(null, 204);
  });

  routes.delete('/blocks/:id', async (context) => {
    await safety.unblockPlayer(context.var.userId, readId(context, 'playerNotFound'));
    return context.body(null, 204);
  });

  routes.post('/player-reports', async (context) => {
    await safety.reportPlayer(context.var.userId, await readBody(context, reportSchema));
    return context.body(null, 204);
  });

  return routes;
}
