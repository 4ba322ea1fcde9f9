import {
  createId,
  findMemberRole,
  INVITE_TTL_DAYS,
  type LinkKind,
  type LinkListResponse,
  type LinkRequest,
  type TripLink,
  type TripState,
} from '@daybyday/core';
import { Inject, Injectable } from '@nestjs/common';
import { eq } from 'drizzle-orm';
import { computeExpiry } from '../common/expiry.ts';
import { APP_CONFIG, type AppConfig } from '../config/app-config.ts';
import { DatabaseService } from '../database/database.service.ts';
import { LINK_LIMIT } from '../rate-limits/limits.ts';
import { RateLimitsService } from '../rate-limits/rate-limits.service.ts';
import { assertRole } from '../trips/assert-role.ts';
import { TripStore } from '../trips/trip-store.ts';
import { selectLink, selectTripLinks, type LinkRow, type StoredLink } from './link-queries.ts';
import { generateSelector, signSelector, verifyToken } from './link-tokens.ts';
import { tripLinks } from './trip-links.table.ts';

export interface LinkedTrip {
  link: StoredLink;
  url: string;
  state: TripState;
}

/** The routes of `LinkPagesController`. */
const PATH_BY_KIND: Record<LinkKind, string> = {
  invite: '/join/:token',
  view: '/plan/:token',
  calendar: '/calendar/:token.ics',
};

/** Recovery after a restore can remove a member or transfer a trip without deleting any link. */
function isCreatorAuthorized({ kind, creatorId }: LinkRow, state: TripState): boolean {
  const role = findMemberRole(state, creatorId);
  return kind === 'invite' ? role === 'owner' : Boolean(role);
}

@Injectable()
export class LinksService {
  constructor(
    @Inject(APP_CONFIG) private readonly config: AppConfig,
    private readonly database: DatabaseService,
    private readonly rateLimits: RateLimitsService,
    private readonly tripStore: TripStore,
  ) {}

  async createLink(
    userId: string,
    tripId: string,
    { kind, role = 'viewer' }: LinkRequest,
  ): Promise<TripLink> {
    await this.rateLimits.consumeAttempt(LINK_LIMIT, userId);
    return this.tripStore.runWithLock(tripId, async ({ state, transaction }) => {
      assertRole(state, userId, kind === 'calendar' ? 'viewer' : 'owner');
      const [link] = await transaction.orm
        .insert(tripLinks)
        .values({
          id: createId(),
          tripId,
          creatorId: userId,
          kind,
          selector: generateSelector(),
          ...(kind === 'invite' && { role, expiresAt: computeExpiry(INVITE_TTL_DAYS, 'days') }),
        })
        .returning();
      return this.buildResponse(link, userId);
    });
  }

  /** Lists the working links that the user may revoke: their own, or all of them for the owner. */
  async listLinks(userId: string, tripId: string): Promise<LinkListResponse> {
    const state = await this.tripStore.readState(tripId);
    assertRole(state, userId, 'viewer');
    const isOwner = findMemberRole(state, userId) === 'owner';
    const links = (await selectTripLinks(this.database.orm, tripId))
      .filter((link) => !link.isExpired && isCreatorAuthorized(link, state))
      .filter((link) => isOwner || link.creatorId === userId);
    return { links: links.map((link) => this.buildResponse(link, userId)) };
  }

  /** A repeated request succeeds. */
  revokeLink(userId: string, tripId: string, linkId: string): Promise<void> {
    return this.tripStore.runWithLock(tripId, async ({ state, transaction: { orm } }) => {
      const link = (await selectTripLinks(orm, tripId)).find(({ id }) => id === linkId);
      assertRole(state, userId, link && link.creatorId !== userId ? 'owner' : 'viewer');
      if (link) {
        await orm.delete(tripLinks).where(eq(tripLinks.id, link.id));
      }
    });
  }

  /** Returns undefined unless `token` belongs to an unrevoked link of `kind`. It may have expired. */
  async findLinkedTrip(kind: LinkKind, token: string): Promise<LinkedTrip | undefined> {
    const selector = verifyToken(this.config.JWT_SECRET, token);
    const link = selector && (await selectLink(this.database.orm, kind, selector));
    if (!link) {
      return undefined;
    }
    const state = await this.tripStore.readState(link.tripId);
    return isCreatorAuthorized(link, state) ? { link, url: this.buildUrl(link), state } : undefined;
  }

  private buildUrl({ kind, selector }: LinkRow): string {
    const token = signSelector(this.config.JWT_SECRET, selector);
    return this.config.PUBLIC_URL + PATH_BY_KIND[kind].replace(':token', token);
  }

  private buildResponse(link: LinkRow, readerId: string): TripLink {
    const { id, kind, role, creatorId, expiresAt } = link;
    // With another member's feed, an owner could keep reading after a transfer and their removal.
    const url = kind === 'calendar' && creatorId !== readerId ? null : this.buildUrl(link);
    return { id, url, kind, role, creatorId, expiresAt: expiresAt?.toISOString() ?? null };
  }
}
