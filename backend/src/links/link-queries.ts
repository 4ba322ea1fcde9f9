import type { LinkKind } from '@daybyday/core';
import { and, eq, getTableColumns, sql } from 'drizzle-orm';
import { isExpired } from '../common/expiry.ts';
import type { Transaction } from '../database/database.service.ts';
import type { LockedTrip } from '../trips/trip-store.ts';
import { tripLinks } from './trip-links.table.ts';

export type LinkRow = typeof tripLinks.$inferSelect;
export type StoredLink = LinkRow & { isExpired: boolean };

const LINK_COLUMNS = {
  ...getTableColumns(tripLinks),
  isExpired: sql<boolean>`${isExpired(tripLinks.expiresAt)} IS TRUE`,
};

export async function selectLink(
  orm: Transaction['orm'],
  kind: LinkKind,
  selector: string,
): Promise<StoredLink | undefined> {
  const links = await orm
    .select(LINK_COLUMNS)
    .from(tripLinks)
    .where(and(eq(tripLinks.kind, kind), eq(tripLinks.selector, selector)));
  return links.at(0);
}

/** Returns the trip's links, oldest first. */
export function selectTripLinks(orm: Transaction['orm'], tripId: string): Promise<StoredLink[]> {
  return orm
    .select(LINK_COLUMNS)
    .from(tripLinks)
    .where(eq(tripLinks.tripId, tripId))
    .orderBy(tripLinks.createdAt);
}

export async function revokeInviteLinks({ id, transaction }: LockedTrip): Promise<void> {
  await transaction.orm
    .delete(tripLinks)
    .where(and(eq(tripLinks.tripId, id), eq(tripLinks.kind, 'invite')));
}

export async function revokeCreatorLinks(
  { id, transaction }: LockedTrip,
  creatorId: string,
): Promise<void> {
  await transaction.orm
    .delete(tripLinks)
    .where(and(eq(tripLinks.tripId, id), eq(tripLinks.creatorId, creatorId)));
}
