import { isSeatOccupied, type Invite, type InviteEvent } from '@card-table/protocol';
import { areFriends } from '../friends/friendshipRepository';
import { ApiError } from '../http/ApiError';
import { publishToUser } from '../live/rooms';
import { listPushTargets } from '../push/pushTokenRepository';
import type { Services } from '../services';
import type { MembershipService } from '../tables/MembershipService';
import { findPlayerSeat, requireStatus } from '../tables/table';
import type { SeatReference } from '../tables/tableQueries';
import { loadTable } from '../tables/tableRepository';
import { INVITE_PUSH_TEXT } from './invitePushText';
import {
  deleteExpiredInvites,
  listInvites,
  markInvitesRead,
  upsertInvite,
  type StoredInvite,
} from './inviteRepository';

function toInvite(invite: StoredInvite): Invite {
  const { id, sender, tableCode, gameId, status, isRead, sentAt } = invite;
  const customGameName = invite.customGameName ?? undefined;
  return {
    id,
    sender,
    tableCode,
    gameId,
    customGameName,
    status,
    isRead,
    sentAt: sentAt.toISOString(),
  };
}

export class InviteService {
  constructor(
    private readonly services: Services,
    private readonly membership: MembershipService,
  ) {}

  /** Any player in a lobby may invite a friend. A blocked player is never a friend. */
  async sendInvite({ tableId, userId }: SeatReference, recipientId: string): Promise<void> {
    const { database, clock, pubSub, logger } = this.services;
    const table = await loadTable(database, tableId);
    if (table.status === 'closed') throw new ApiError('tableNotFound');
    const sender = findPlayerSeat(table, userId)?.player;
    if (!sender) throw new ApiError('notMember');
    if (!(await areFriends(database, userId, recipientId))) throw new ApiError('notFriends');
    if (findPlayerSeat(table, recipientId)) throw new ApiError('alreadySeated');
    requireStatus(table, 'lobby');
    if (table.seats.every(isSeatOccupied)) throw new ApiError('tableFull');

    const now = new Date(clock.now());
    await deleteExpiredInvites(database, recipientId, now);
    if (!(await upsertInvite(database, { senderId: userId, recipientId, tableId }, now))) return;

    const { code: tableCode, gameId } = table;
    const customGameName = table.customGame?.name;
    const event: InviteEvent = { type: 'invite', sender, tableCode, gameId, customGameName };
    publishToUser(pubSub, recipientId, event);
    // The invite is already in the inbox, so a failed push does not fail the request.
    await this.sendPush(recipientId, event).catch((error: unknown) =>
      logger.error({ err: error }, 'Invite push failed'),
    );
  }

  async listInbox(userId: string): Promise<Invite[]> {
    const { database, clock } = this.services;
    return (await listInvites(database, userId, new Date(clock.now()))).map(toInvite);
  }

  /** Joins the invite's own table, never a later one with the same code. Returns its id. */
  async acceptInvite(userId: string, tableCode: string): Promise<string> {
    const { database, clock } = this.services;
    const invites = await listInvites(database, userId, new Date(clock.now()));
    const invite = invites.find((candidate) => candidate.tableCode === tableCode);
    if (!invite) throw new ApiError('inviteNotFound');
    await markInvitesRead(database, userId, [invite.id]);
    if (invite.status === 'closed') throw new ApiError('tableClosed');
    await this.membership.joinTable(userId, invite.tableId);
    return invite.tableId;
  }

  private async sendPush(recipientId: string, { sender, tableCode }: InviteEvent): Promise<void> {
    const { database, notifier } = this.services;
    for (const { token, language } of await listPushTargets(database, recipientId)) {
      const { title, getBody } = INVITE_PUSH_TEXT[language];
      const body = getBody(sender.displayName);
      await notifier.send({ to: token, title, body, data: { tableCode } });
    }
  }
}
