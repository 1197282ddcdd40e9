// Types the payloads of `addJob` and of the tasks.
import type { Ticket } from './expoTasks';
import type { PushMessage } from './notifier';

declare global {
  namespace GraphileWorker {
    interface Tasks {
      sendPush: PushMessage;
      checkPushReceipt: Ticket;
    }
  }
}
