import type { MiddlewareHandler } from 'hono';
import { startSmtpListener, type Delivery, type SmtpListener } from '../dev/smtpListener';
import { MAILBOX_PATH } from './accounts';

interface TestMailbox extends SmtpListener {
  /** Serves the deliveries to one recipient, so that a test in another process can read them. */
  middleware: MiddlewareHandler;
}

export async function startTestMailbox(): Promise<TestMailbox> {
  const deliveries: Delivery[] = [];
  return {
    ...(await startSmtpListener((delivery) => deliveries.push(delivery))),
    async middleware(context, next) {
      if (context.req.path !== MAILBOX_PATH) return next();
      const email = context.req.query('email') ?? '';
      return context.json({
        deliveries: deliveries.filter(({ recipients }) => recipients.includes(email)),
      });
    },
  };
}
