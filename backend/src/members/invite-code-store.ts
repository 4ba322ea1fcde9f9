import { INVITE_TTL_DAYS } from '@daybyday/core';
import { Inject, Injectable } from '@nestjs/common';
import { eq } from 'drizzle-orm';
import { computeExpiry, isExpired } from '../common/expiry.ts';
import { computeKeyedHash } from '../common/keyed-hash.ts';
import { APP_CONFIG, type AppConfig } from '../config/app-config.ts';
import { DatabaseService } from '../database/database.service.ts';
import type { LockedTrip } from '../trips/trip-store.ts';
import { inviteCodes } from './invite-codes.table.ts';
import type { MemberKey } from './member-records.ts';

export const INVITE_CODE_LENGTH = 10;

@Injectable()
export class InviteCodeStore {
  constructor(
    @Inject(APP_CONFIG) private readonly config: AppConfig,
    private readonly database: DatabaseService,
  ) {}

  async storeCode(
    { id: tripId, transaction }: LockedTrip,
    memberId: string,
    code: string,
  ): Promise<void> {
    await transaction.orm.insert(inviteCodes).values({
      codeHash: this.hashCode(code),
      tripId,
      memberId,
      expiresAt: computeExpiry(INVITE_TTL_DAYS, 'days'),
    });
  }

  /** Returns the member that `code` was sent for, who may no longer be pending. */
  async findInvite(code: string): Promise<(MemberKey & { isExpired: boolean }) | undefined> {
    const rows = await this.database.orm
      .select({
        tripId: inviteCodes.tripId,
        memberId: inviteCodes.memberId,
        isExpired: isExpired(inviteCodes.expiresAt).mapWith(Boolean),
      })
      .from(inviteCodes)
      .where(eq(inviteCodes.codeHash, this.hashCode(code)));
    return rows.at(0);
  }

  private hashCode(code: string): string {
    return computeKeyedHash(this.config.JWT_SECRET, 'invite-code', code);
  }
}
