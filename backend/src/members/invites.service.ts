import { type InviteRequest, type TripMember, type TripState } from '@daybyday/core';
import { Inject, Injectable } from '@nestjs/common';
import { generateCode } from '../common/emailed-code.ts';
import { ApiException } from '../common/api-exception.ts';
import { APP_CONFIG, type AppConfig } from '../config/app-config.ts';
import { MailService } from '../mail/mail.service.ts';
import { INVITE_LIMIT, INVITE_RECIPIENT_LIMIT } from '../rate-limits/limits.ts';
import { RateLimitsService } from '../rate-limits/rate-limits.service.ts';
import { assertRole } from '../trips/assert-role.ts';
import { TripStore } from '../trips/trip-store.ts';
import { INVITE_CODE_LENGTH, InviteCodeStore } from './invite-code-store.ts';
import { buildInviteMail } from './invite-documents.ts';
import {
  assertMemberCapacity,
  buildPendingMember,
  getCurrentMember,
  listCurrentMembers,
  saveMembers,
  type MemberKey,
} from './member-records.ts';

function assertInvitable(state: TripState, email: string): void {
  if (listCurrentMembers(state).some((member) => member.inviteEmail === email)) {
    throw new ApiException('already_member', 'email belongs to an active or a pending member');
  }
  assertMemberCapacity(state);
}

function findPendingMember(state: TripState, email: string): TripMember | undefined {
  return listCurrentMembers(state).find(
    (member) => member.status === 'pending' && member.inviteEmail === email,
  );
}

/**
 * Sends the mail first, with no lock held, then checks again and writes under the trip's lock. So a
 * failed send leaves nothing behind, and a slow mail server delays nobody's sync.
 */
@Injectable()
export class InvitesService {
  constructor(
    @Inject(APP_CONFIG) private readonly config: AppConfig,
    private readonly codeStore: InviteCodeStore,
    private readonly mail: MailService,
    private readonly rateLimits: RateLimitsService,
    private readonly tripStore: TripStore,
  ) {}

  async inviteMember(userId: string, tripId: string, request: InviteRequest): Promise<TripMember> {
    const state = await this.tripStore.readState(tripId);
    assertRole(state, userId, 'owner');
    assertInvitable(state, request.email);
    const newMember = buildPendingMember(tripId, userId, request);
    const code = await this.sendCode(state, userId, newMember);

    return this.tripStore.runWithLock(tripId, async (trip) => {
      assertRole(trip.state, userId, 'owner');
      // If a concurrent request invited the same address, the codes of both emails must work.
      const concurrentMember = findPendingMember(trip.state, request.email);
      if (!concurrentMember) {
        assertInvitable(trip.state, request.email);
        await saveMembers(trip, userId, [newMember]);
      }
      const memberId = (concurrentMember ?? newMember).id;
      await this.codeStore.storeCode(trip, memberId, code);
      return getCurrentMember(trip.state, memberId);
    });
  }

  /** Sends a new code. Earlier codes keep their own expiry, so any of the emails can be used. */
  async resendInvite(userId: string, { tripId, memberId }: MemberKey): Promise<void> {
    const state = await this.tripStore.readState(tripId);
    assertRole(state, userId, 'owner');
    const member = getCurrentMember(state, memberId);
    if (member.status !== 'pending') {
      throw new ApiException('already_member', `Member ${memberId} has already joined`);
    }
    const code = await this.sendCode(state, userId, member);

    await this.tripStore.runWithLock(tripId, async (trip) => {
      assertRole(trip.state, userId, 'owner');
      await this.codeStore.storeCode(trip, memberId, code);
    });
  }

  /** Emails a new code to `member` and returns it. */
  private async sendCode(state: TripState, inviterId: string, member: TripMember): Promise<string> {
    await this.rateLimits.consumeAttempt(
      INVITE_RECIPIENT_LIMIT,
      `${inviterId}:${member.inviteEmail}`,
    );
    await this.rateLimits.consumeAttempt(INVITE_LIMIT, inviterId);
    const code = generateCode(INVITE_CODE_LENGTH);
    const document = buildInviteMail({
      state,
      role: member.role,
      code,
      publicUrl: this.config.PUBLIC_URL,
    });
    await this.mail.sendMail(member.inviteEmail, document);
    return code;
  }
}
