import { getItem } from '@card-table/engine';
import { INVITE_CHANNEL_ID, TABLE_IDLE_TIMEOUT_MS } from '@card-table/protocol';
import type { Expo, ExpoPushErrorReceipt } from 'expo-server-sdk';
import type { JobHelpers, TaskList } from 'graphile-worker';
import type { Logger } from 'pino';
import type { PushMessage, UnregisteredTokenListener } from './notifier';

export const RECEIPT_DELAY_MS = 15 * 60_000;
/** graphile-worker waits e^attempt seconds between attempts, so these span about 10 minutes. */
export const MAX_ATTEMPTS = 7;

const INVITE_OPTIONS = {
  priority: 'high',
  sound: 'default',
  channelId: INVITE_CHANNEL_ID,
  ttl: TABLE_IDLE_TIMEOUT_MS / 1000,
} as const;

export interface Ticket {
  ticketId: string;
  token: string;
}

type PushTask<Payload> = (payload: Payload, helpers: JobHelpers) => Promise<void>;

/** A task that throws is retried. */
export function createExpoTasks(
  expo: Expo,
  logger: Logger,
  onUnregisteredToken: UnregisteredTokenListener,
): TaskList {
  async function handleRefusal(token: string, { details }: ExpoPushErrorReceipt): Promise<void> {
    // The refusal's `message` quotes the token, so only its code is logged.
    if (details?.error === 'DeviceNotRegistered') await onUnregisteredToken(token);
    else logger.error({ reason: details?.error }, 'Push refused');
  }

  async function sendPush(message: PushMessage, { addJob }: JobHelpers): Promise<void> {
    // A notice is not urgent and does not expire, so it takes Expo's defaults.
    const options = 'tableCode' in message.data ? INVITE_OPTIONS : {};
    const expoMessage = { ...message, data: { ...message.data }, ...options };
    const ticket = getItem(await expo.sendPushNotificationsAsync([expoMessage]), 0);
    if (ticket.status === 'ok') {
      const runAt = new Date(Date.now() + RECEIPT_DELAY_MS);
      const payload = { ticketId: ticket.id, token: message.to };
      await addJob('checkPushReceipt', payload, { runAt, maxAttempts: MAX_ATTEMPTS });
    } else if (ticket.details?.error === 'MessageRateExceeded') {
      throw new Error('Expo answered MessageRateExceeded');
    } else {
      await handleRefusal(message.to, ticket);
    }
  }

  async function checkPushReceipt({ ticketId, token }: Ticket): Promise<void> {
    const receipt = (await expo.getPushNotificationReceiptsAsync([ticketId]))[ticketId];
    if (!receipt) throw new Error(`ticketId ${ticketId} has no receipt yet`);
    if (receipt.status === 'error') await handleRefusal(token, receipt);
  }

  /** graphile-worker keeps a job whose last attempt throws, and this one holds a token. */
  function discardAfterLastAttempt<Payload>(task: PushTask<Payload>): PushTask<Payload> {
    return (payload, helpers) =>
      task(payload, helpers).catch((error: unknown) => {
        if (helpers.job.attempts < helpers.job.max_attempts) throw error;
        logger.error({ err: error, task: helpers.job.task_identifier }, 'Push job discarded');
      });
  }

  return {
    sendPush: discardAfterLastAttempt(sendPush),
    checkPushReceipt: discardAfterLastAttempt(checkPushReceipt),
  };
}
