import type { Notice } from '@card-table/protocol';
import type { ReactNode } from 'react';

import { useMarkRead } from '../invites/useInbox';
import { isKnownNotice, NoticeCard } from './NoticeCard';

export function NoticeList({ notices, now }: { notices: Notice[]; now: number }): ReactNode {
  const newIds = useMarkRead('notices', notices);
  return notices
    .filter(isKnownNotice)
    .map((notice) => (
      <NoticeCard key={notice.id} notice={notice} now={now} isNew={newIds.includes(notice.id)} />
    ));
}
