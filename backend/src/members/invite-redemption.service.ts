import {
  findMemberRole,
  findTrip,
  INVITE_TTL_DAYS,
  type InviteRedemptionResponse,
  type TripMember,
} from '@daybyday/core';
import { Inject, Injectable } from '@nestjs/common';
import { and, eq } from 'drizzle-orm';
import { BackgroundTasks } from '../background/background-tasks.ts';
import { ApiException } from '../common/api-exception.ts';
import { DatabaseService } from '../database/database.service.ts';
import { selectLink } from '../links/link-queries.ts';
import { LinksService } from '../links/links.service.ts';
import { PUSH_GATEWAY, type PushGateway } from '../push/push-gateway.ts';
import { REDEEM_LIMIT } from '../rate-limits/limits.ts';
import { RateLimitsService } from '../rate-limits/rate-limits.service.ts';
import { TripStore, type LockedTrip } from '../trips/trip-store.ts';
import { tripRemovals } from '../trips/trips.table.ts';
import { lockUser, type UserRow } from '../users/user-queries.ts';
import { INVITE_CODE_LENGTH, InviteCodeStore } from './invite-code-store.ts';
import { buildLinkMember } from './link-member.ts';
import { buildInviteTombstone, findUserMember, saveMembers } from './member-records.ts';

/** An emailed code or an invite link. */
interface Invite {
  tripId: string;
  isExpired: boolean;
  /** Returns the member that `user` would become. The invite admits them if it is pending. */
  findMember(trip: LockedTrip, user: UserRow): Promise<TripMember | undefined>;
}

function createCodeException(): ApiException {
  return new ApiException('invalid_code', 'code is unknown, revoked or already used');
}

/** Version 1 does not know `invite_expired`, and words `invalid_code` as "wrong or has expired". */
function createExpiryException(schemaVersion: number): ApiException {
  const errorCode = schemaVersion === 1 ? 'invalid_code' : 'invite_expired';
  return new ApiException(errorCode, `code is older than ${INVITE_TTL_DAYS} days`);
}

/** A former member gets their earlier record back, because expenses name its id. */
async function activateMember(
  trip: LockedTrip,
  pendingMember: TripMember,
  user: UserRow,
): Promise<void> {
  const formerMember = findUserMember(trip.state, user.id);
  const activeMember: TripMember = {
    ...(formerMember ?? pendingMember),
    userId: user.id,
    inviteEmail: user.email,
    displayName: user.displayName,
    role: pendingMember.role,
    status: 'active',
  };
  const isSuperseded =
    activeMember.id !== pendingMember.id && trip.state.tripMember.has(pendingMember.id);
  const tombstones = isSuperseded ? [buildInviteTombstone(pendingMember)] : [];
  await saveMembers(trip, user.id, [activeMember, ...tombstones]);
  await trip.transaction.orm
    .delete(tripRemovals)
    .where(and(eq(tripRemovals.userId, user.id), eq(tripRemovals.tripId, trip.id)));
}

@Injectable()
export class InviteRedemptionService {
  constructor(
    @Inject(PUSH_GATEWAY) private readonly pushGateway: PushGateway,
    private readonly backgroundTasks: BackgroundTasks,
    private readonly codeStore: InviteCodeStore,
    private readonly database: DatabaseService,
    private readonly links: LinksService,
    private readonly rateLimits: RateLimitsService,
    private readonly tripStore: TripStore,
  ) {}

  /** For an active member this changes nothing, so a retry succeeds and an owner can try a link. */
  async redeemCode(
    userId: string,
    code: string,
    schemaVersion: number,
  ): Promise<InviteRedemptionResponse> {
    await this.rateLimits.consumeAttempt(REDEEM_LIMIT, userId);
    const invite =
      code.length === INVITE_CODE_LENGTH
        ? await this.findEmailedInvite(code)
        : await this.findLinkInvite(code);
    if (!invite) {
      throw createCodeException();
    }
    await this.database.runInTransaction(async (transaction) => {
      const user = await lockUser(transaction, userId);
      const trip = await this.tripStore.lockTrip(transaction, invite.tripId);
      if (findMemberRole(trip.state, userId)) {
        return;
      }
      if (invite.isExpired) {
        throw createExpiryException(schemaVersion);
      }
      await this.joinTrip(trip, invite, user);
    });
    return { tripId: invite.tripId };
  }

  private async findEmailedInvite(code: string): Promise<Invite | undefined> {
    const invite = await this.codeStore.findInvite(code);
    return (
      invite && {
        ...invite,
        findMember: async ({ state }) => state.tripMember.get(invite.memberId),
      }
    );
  }

  private async findLinkInvite(token: string): Promise<Invite | undefined> {
    const link = (await this.links.findLinkedTrip('invite', token))?.link;
    return (
      link && {
        ...link,
        async findMember({ state, transaction }, user) {
          // The link may have been revoked while this request waited for the trip's lock.
          const currentLink = await selectLink(transaction.orm, 'invite', link.selector);
          return currentLink && buildLinkMember(state, currentLink, user);
        },
      }
    );
  }

  private async joinTrip(trip: LockedTrip, invite: Invite, user: UserRow): Promise<void> {
    const member = await invite.findMember(trip, user);
    const ownerId = findTrip(trip.state)?.ownerId;
    if (!ownerId || member?.status !== 'pending') {
      throw createCodeException();
    }
    await activateMember(trip, member, user);
    trip.transaction.runAfterCommit(() =>
      this.backgroundTasks.startTask('push notification', () =>
        this.pushGateway.send(ownerId, { kind: 'member_joined', tripId: trip.id }),
      ),
    );
  }
}
