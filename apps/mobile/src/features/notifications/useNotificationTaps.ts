import { useEffect, useEffectEvent } from 'react';
import { z } from 'zod';

import { useServices } from '../../services';
import { openInvite } from '../invites/useAcceptInvite';
import { openInbox } from '../notices/NoticeSync';

const notificationDataSchema = z.union([
  z.object({ tableCode: z.string() }),
  z.object({ noticeId: z.string() }),
]);

/** Opens each tapped invite or notice, including the one that launched the app. */
export function useNotificationTaps(onOpen: () => void): void {
  const { push } = useServices();

  const openNotification = useEffectEvent((rawData: unknown) => {
    const { data } = notificationDataSchema.safeParse(rawData);
    if (data === undefined) return;
    onOpen();
    if ('tableCode' in data) openInvite(data.tableCode);
    else openInbox();
  });

  useEffect(() => push.subscribeToTaps((data) => openNotification(data)), [push]);
}
