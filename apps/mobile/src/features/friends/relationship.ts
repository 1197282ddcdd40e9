import type { Friend, FriendsResponse, Player } from '@card-table/protocol';

import { useAccount } from '../../state';
import { useBlockedPlayers, useFriends } from './useFriends';

/** `signedOut` means that the viewer is a guest. */
export type Relationship =
  | { type: 'friend'; friend: Friend }
  | { type: 'blocked' | 'incoming' | 'outgoing' | 'signedOut' | 'none' };

function findInLists(lists: FriendsResponse | undefined, userId: string): Relationship {
  const isUser = (player: Player): boolean => player.id === userId;
  const friend = lists?.friends.find(isUser);
  if (friend) return { type: 'friend', friend };
  if (lists?.incomingRequests.some(isUser)) return { type: 'incoming' };
  return { type: lists?.outgoingRequests.some(isUser) ? 'outgoing' : 'none' };
}

export function useRelationship(userId: string): Relationship {
  const account = useAccount();
  const { data: lists } = useFriends();
  const { data: blockedPlayers } = useBlockedPlayers();
  if (blockedPlayers?.some((player) => player.id === userId)) return { type: 'blocked' };
  return account ? findInLists(lists, userId) : { type: 'signedOut' };
}
