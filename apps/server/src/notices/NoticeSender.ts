import { publishToUser } from '../live/rooms';
import { listPushTargets } from '../push/pushTokenRepository';
import type { Services } from '../services';
import { NOTICE_PUSH_TITLES } from './noticePushText';
import type { StoredNotice } from './noticeRepository';

export class NoticeSender {
  constructor(
    private readonly services: Pick<Services, 'database' | 'pubSub' | 'notifier' | 'logger'>,
  ) {}

  /** Announces a committed notice. It is already in the inbox, so a failed push is only logged. */
  async sendNotice(notice: StoredNotice): Promise<void> {
    const { pubSub, logger } = this.services;
    const { recipientId, kind, name } = notice;
    publishToUser(pubSub, recipientId, { type: 'notice', kind, name });
    await this.sendPush(notice).catch((error: unknown) =>
      logger.error({ err: error }, 'Notice push failed'),
    );
  }

  private async sendPush({ id, recipientId, kind, name }: StoredNotice): Promise<void> {
    const { database, notifier } = this.services;
    for (const { token, language } of await listPushTargets(database, recipientId)) {
      const title = NOTICE_PUSH_TITLES[language][kind];
      await notifier.send({ to: token, title, body: name, data: { noticeId: id } });
    }
  }
}
