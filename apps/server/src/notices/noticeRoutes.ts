import { MAX_INBOX_SIZE, type MarkNoticesReadRequest } from '@card-table/protocol';
import { Hono } from 'hono';
import Joi from 'joi';
import type { Components } from '../components';
import type { HttpEnvironment } from '../http/environment';
import { readBody, readId, uuidSchema } from '../http/validation';
import { deleteNotice, markNoticesRead } from './noticeRepository';

const markReadSchema = Joi.object<MarkNoticesReadRequest>({
  noticeIds: Joi.array().items(uuidSchema).min(1).max(MAX_INBOX_SIZE).required(),
});

export function createNoticeRoutes({ database }: Components): Hono<HttpEnvironment> {
  const routes = new Hono<HttpEnvironment>();

  routes.post('/read', async (context) => {
    const { noticeIds } = await readBody(context, markReadSchema);
    await markNoticesRead(database, context.var.userId, noticeIds);
    return context.body(null, 204);
  });

  routes.delete('/:id', async (context) => {
    await deleteNotice(database, context.var.userId, readId(context, 'routeNotFound'));
    return context.body(null, 204);
  });

  return routes;
}
