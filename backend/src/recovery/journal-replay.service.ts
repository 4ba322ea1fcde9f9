import { createId, INITIAL_DATABASE_EPOCH, replayMemberChanges } from '@daybyday/core';
import { Inject, Injectable, Logger, type OnApplicationBootstrap } from '@nestjs/common';
import { and, eq, isNotNull, isNull, lt, ne, or } from 'drizzle-orm';
import {
  AccessJournal,
  type CredentialsEntry,
  type JournalEntry,
} from '../access-journal/access-journal.ts';
import { accessJournals } from '../access-journal/access-journal.table.ts';
import { AccountDeletionService } from '../account/account-deletion.service.ts';
import { ProfileService } from '../account/profile.service.ts';
import { APP_CONFIG, type AppConfig } from '../config/app-config.ts';
import { readDatabaseEpoch } from '../database/database-epoch.ts';
import { DatabaseService, type Transaction } from '../database/database.service.ts';
import { runWithClient } from '../database/run-with-client.ts';
import { MediaStorage } from '../storage/media-storage.ts';
import { TripDeletionService } from '../trips/trip-deletion.service.ts';
import { tripMembers } from '../trips/trip-records.table.ts';
import { TripStore } from '../trips/trip-store.ts';
import { trips } from '../trips/trips.table.ts';
import { lockUser } from '../users/user-queries.ts';
import { users } from '../users/users.table.ts';
import { reconcileRemovals } from './recovery-queries.ts';

/** Without the journal, any password may have been changed and any companion removed. */
async function suspendAccess({ orm }: Transaction): Promise<void> {
  await orm.update(users).set({ isPasswordExpired: true }).where(isNotNull(users.passwordHash));
  await orm
    .update(tripMembers)
    .set({ status: 'pending' })
    .where(and(eq(tripMembers.status, 'active'), ne(tripMembers.role, 'owner')));
}

/**
 * At the first start after a restore, and before the server listens, takes away again the access
 * that was taken away since the backup. An interrupted replay is repeated at the next start.
 */
@Injectable()
export class JournalReplayService implements OnApplicationBootstrap {
  private readonly logger = new Logger(JournalReplayService.name);

  constructor(
    @Inject(APP_CONFIG) private readonly config: AppConfig,
    private readonly accountDeletion: AccountDeletionService,
    private readonly database: DatabaseService,
    private readonly journal: AccessJournal,
    private readonly mediaStorage: MediaStorage,
    private readonly profileService: ProfileService,
    private readonly tripDeletion: TripDeletionService,
    private readonly tripStore: TripStore,
  ) {}

  /** The lock lets several processes start together. */
  onApplicationBootstrap(): Promise<void> {
    return runWithClient(this.config.DATABASE_URL, async (client) => {
      await client.query("SELECT pg_advisory_lock(hashtext('access-journal'))");
      const epoch = await readDatabaseEpoch(client);
      const storedJournal = (await this.database.orm.select().from(accessJournals)).at(0);
      if (storedJournal?.epoch === epoch) {
        return;
      }
      await (epoch === INITIAL_DATABASE_EPOCH
        ? this.startJournal(createId(), epoch)
        : this.replayJournal(storedJournal?.id, epoch));
    });
  }

  private startJournal(id: string, epoch: string): Promise<void> {
    return this.database.runInTransaction(async (transaction) => {
      await transaction.orm.delete(accessJournals);
      await transaction.orm.insert(accessJournals).values({ id, epoch });
      this.journal.addEntry(transaction, { kind: 'journal_started', id });
    });
  }

  private async replayJournal(journalId: string | undefined, epoch: string): Promise<void> {
    // A volume that is not mounted must not count as a lost journal.
    await this.mediaStorage.assertAvailable();
    const entries = await this.journal.readEntries();
    await this.replayEntries(entries);
    const startEntry = entries.find(({ id }) => id === journalId);
    if (!startEntry) {
      this.logger.warn('no access journal: passwords expired and companions suspended');
      await this.database.runInTransaction(suspendAccess);
    }
    await this.startJournal(startEntry?.id ?? createId(), epoch);
  }

  /** A transfer must precede its owner's deletion, and a deletion the reuse of its address. */
  private async replayEntries(entries: readonly JournalEntry[]): Promise<void> {
    for (const { id, members } of entries.filter((entry) => entry.kind === 'members')) {
      await this.tripStore.runWithLock(id, async (trip) => {
        await trip.saveState(replayMemberChanges(trip.state, members));
        await reconcileRemovals(trip);
      });
    }
    for (const { id } of entries.filter(({ kind }) => kind === 'trip_deleted')) {
      await this.repeatTripDeletion(id);
    }
    for (const { id } of entries.filter(({ kind }) => kind === 'account_deleted')) {
      await this.repeatAccountDeletion(id);
    }
    await this.repeatCredentialChanges(entries.filter((entry) => entry.kind === 'credentials'));
  }

  private async repeatTripDeletion(tripId: string): Promise<void> {
    if ((await this.database.orm.$count(trips, eq(trips.id, tripId))) > 0) {
      await this.tripStore.runWithLock(tripId, (trip) => this.tripDeletion.eraseTrip(trip));
    }
  }

  private async repeatAccountDeletion(userId: string): Promise<void> {
    const { orm } = this.database;
    if ((await orm.$count(users, eq(users.id, userId))) === 0) {
      return;
    }
    // A trip that the user still owns went to a member who is newer than the backup. It is dropped
    // without `tripRemovals`, so phones keep their copies and the new owner's recreates it.
    const transferredTrips = await orm
      .delete(trips)
      .where(eq(trips.ownerId, userId))
      .returning({ id: trips.id });
    await Promise.all(transferredTrips.map(({ id }) => this.mediaStorage.deleteTripFiles(id)));
    await this.accountDeletion.deleteAccount(userId);
  }

  /** Releases every outdated address first, because one may have passed to another account. */
  private async repeatCredentialChanges(entries: readonly CredentialsEntry[]): Promise<void> {
    const laterEntries: CredentialsEntry[] = [];
    for (const entry of entries) {
      if (await this.releaseOutdatedAddress(entry)) {
        laterEntries.push(entry);
      }
    }
    for (const { id, credentials, changedAt } of laterEntries) {
      const changes = {
        ...credentials,
        credentialsChangedAt: new Date(changedAt),
        isPasswordExpired: false,
      };
      await this.database.runInTransaction(async (transaction) =>
        this.profileService.saveUser(transaction, await lockUser(transaction, id), changes),
      );
    }
  }

  /** Returns whether the account exists and its credentials are older than the entry. */
  private async releaseOutdatedAddress({ id, changedAt }: CredentialsEntry): Promise<boolean> {
    const isOutdated = or(
      isNull(users.credentialsChangedAt),
      lt(users.credentialsChangedAt, new Date(changedAt)),
    );
    const { rowCount } = await this.database.orm
      .update(users)
      .set({ subject: id })
      .where(and(eq(users.id, id), isOutdated));
    return rowCount === 1;
  }
}
