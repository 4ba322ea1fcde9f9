import { existsSync } from 'node:fs';
import { readdir, readFile } from 'node:fs/promises';
import { join } from 'node:path';
import type { MemberAccess, TripState } from '@daybyday/core';
import { Inject, Injectable, Logger } from '@nestjs/common';
import { eq } from 'drizzle-orm';
import { KeyedQueue } from '../common/keyed-queue.ts';
import { APP_CONFIG, type AppConfig } from '../config/app-config.ts';
import type { Transaction } from '../database/database.service.ts';
import { assertMediaDirectory, JOURNAL_DIRECTORY_NAME } from '../storage/media-directory.ts';
import { replaceFile } from '../storage/replace-file.ts';
import type { UserRow } from '../users/user-queries.ts';
import { users } from '../users/users.table.ts';

export interface CredentialsEntry {
  kind: 'credentials';
  id: string;
  changedAt: string;
  credentials: Pick<UserRow, 'subject' | 'email' | 'emailStatus' | 'passwordHash'>;
}

interface MembersEntry {
  kind: 'members';
  id: string;
  members: MemberAccess[];
}

/** `id` is that of a user, a trip or the journal itself. */
export type JournalEntry =
  | CredentialsEntry
  | MembersEntry
  | { kind: 'account_deleted' | 'trip_deleted' | 'journal_started'; id: string };

/** An entry replaces its subject's earlier one. Phones choose trip ids, so one may equal a user's. */
const SUBJECT_BY_KIND: Record<JournalEntry['kind'], string> = {
  credentials: 'user',
  account_deleted: 'user',
  members: 'trip',
  trip_deleted: 'trip',
  journal_started: 'journal',
};

async function readEntry(path: string): Promise<JournalEntry> {
  return JSON.parse(await readFile(path, 'utf8')) as JournalEntry;
}

/**
 * Keeps the latest change of access of each account and trip in `MEDIA_DIRECTORY`, where a restore
 * of the database does not take it back. `JournalReplayService` reads it.
 */
@Injectable()
export class AccessJournal {
  private readonly directory: string;
  private readonly logger = new Logger(AccessJournal.name);
  private readonly writeQueue = new KeyedQueue();

  constructor(@Inject(APP_CONFIG) private readonly config: AppConfig) {
    this.directory = join(config.MEDIA_DIRECTORY, JOURNAL_DIRECTORY_NAME);
  }

  /** Writes `entry` once `transaction` has committed. */
  addEntry(transaction: Transaction, entry: JournalEntry): void {
    transaction.runAfterCommit(() =>
      this.writeQueue.runTask(entry.id, () => this.writeEntry(entry)),
    );
  }

  /** Call this after changing the user's password or address in `transaction`. */
  async addCredentials(transaction: Transaction, userId: string): Promise<void> {
    const changedAt = new Date();
    const [{ subject, email, emailStatus, passwordHash }] = await transaction.orm
      .update(users)
      .set({ credentialsChangedAt: changedAt })
      .where(eq(users.id, userId))
      .returning();
    this.addEntry(transaction, {
      kind: 'credentials',
      id: userId,
      changedAt: changedAt.toISOString(),
      credentials: { subject, email, emailStatus, passwordHash },
    });
  }

  /** Call this after removing a member of the trip or changing a role. */
  addMembers(trip: { id: string; state: TripState; transaction: Transaction }): void {
    const members = Array.from(
      trip.state.tripMember.values(),
      ({ id, role, status, updatedAt, updatedBy }) => ({ id, role, status, updatedAt, updatedBy }),
    );
    this.addEntry(trip.transaction, { kind: 'members', id: trip.id, members });
  }

  async readEntries(): Promise<JournalEntry[]> {
    const fileNames = existsSync(this.directory) ? await readdir(this.directory) : [];
    const entries: JournalEntry[] = [];
    for (const fileName of fileNames.filter((name) => name.endsWith('.json'))) {
      entries.push(await readEntry(join(this.directory, fileName)));
    }
    return entries;
  }

  async isAccountDeleted(id: string): Promise<boolean> {
    const path = this.getPath({ kind: 'account_deleted', id });
    return existsSync(path) && (await readEntry(path)).kind === 'account_deleted';
  }

  private getPath({ kind, id }: JournalEntry): string {
    return join(this.directory, `${SUBJECT_BY_KIND[kind]}-${id}.json`);
  }

  /** Logs a failure instead of throwing, because the change has already committed. */
  private async writeEntry(entry: JournalEntry): Promise<void> {
    try {
      await assertMediaDirectory(this.config.MEDIA_DIRECTORY);
      await replaceFile(this.getPath(entry), JSON.stringify(entry));
    } catch (error) {
      this.logger.error('access journal write failed', error);
    }
  }
}
