import { publishToUser } from '../live/rooms';
import type { PubSub } from '../pubSub';

export function publishFriendsChanged(pubSub: PubSub, userIds: string[]): void {
  for (const userId of new Set(userIds)) publishToUser(pubSub, userId, { type: 'friends-changed' });
}
