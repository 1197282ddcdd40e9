import {
  MAX_INBOX_SIZE,
  TABLE_CODE_LENGTH,
  type InboxResponse,
  type InviteReference,
  type JoinTableResponse,
  type MarkReadRequest,
  type PlayerReference,
} from '@card-table/protocol';
import { Hono } from 'hono';
import Joi from 'joi';
import { requireAccount } from '../auth/requireAccount';
import type { Components } from '../components';
import type { HttpEnvironment } from '../http/environment';
import { readBody, readId, uuidSchema } from '../http/validation';
import { listNotices } from '../notices/noticeRepository';
import { readCaller } from '../tables/readCaller';
import { deleteInvite, markInvitesRead } from './inviteRepository';

const inviteSchema = Joi.object<PlayerReference>({ userId: uuidSchema.required() });

const markReadSchema = Joi.object<MarkReadRequest>({
  inviteIds: Joi.array().items(uuidSchema).min(1).max(MAX_INBOX_SIZE).required(),
});

const acceptSchema = Joi.object<InviteReference>({
  tableCode: Joi.string().length(TABLE_CODE_LENGTH).required(),
});

export function createInviteRoutes({
  database,
  invites,
  rateLimiters,
}: Components): Hono<HttpEnvironment> {
  const routes = new Hono<HttpEnvironment>();

  routes.post('/tables/:id/invites', requireAccount, async (context) => {
    const caller = readCaller(context);
    const { userId: recipientId } = await readBody(context, inviteSchema);
    await rateLimiters.invite.consume(caller.userId);
    await invites.sendInvite(caller, recipientId);
    return context.body(null, 204);
  });

  routes.get('/inbox', async (context) => {
    const { userId } = context.var;
    const [inbox, notices] = await Promise.all([
      invites.listInbox(userId),
      listNotices(database, userId),
    ]);
    return context.json({ invites: inbox, notices } satisfies InboxResponse);
  });

  routes.post('/inbox/read', async (context) => {
    const { inviteIds } = await readBody(context, markReadSchema);
    await markInvitesRead(database, context.var.userId, inviteIds);
    return context.body(null, 204);
  });

  routes.post('/inbox/accept', async (context) => {
    const { tableCode } = await readBody(context, acceptSchema);
    const id = await invites.acceptInvite(context.var.userId, tableCode);
    return context.json({ id } satisfies JoinTableResponse);
  });

  routes.delete('/inbox/:id', async (context) => {
    await deleteInvite(database, context.var.userId, readId(context, 'inviteNotFound'));
    return context.body(null, 204);
  });

  return routes;
}
