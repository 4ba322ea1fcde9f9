import type { UserDatabase } from '../database/user-database';
import type { SqlStatement } from '../platform/storage-services';
import type { SyncNotice } from './notice-types';

/** Each refused edit has its own row, because together they can exceed Android's 2 MB limit. */
export function buildNoticeInserts(notice: SyncNotice): SqlStatement[] {
  const edits = notice.kind === 'conflict' ? [] : notice.edits;
  return [
    {
      sql: 'INSERT INTO notices (id, json) VALUES (?, ?)',
      parameters: [notice.id, JSON.stringify({ ...notice, edits: undefined })],
    },
    ...edits.map((edit) => ({
      sql: 'INSERT INTO refused_edits (notice_id, json) VALUES (?, ?)',
      parameters: [notice.id, JSON.stringify(edit)],
    })),
  ];
}

export function buildNoticeDeletes(noticeId: string): SqlStatement[] {
  return [
    { sql: 'DELETE FROM notices WHERE id = ?', parameters: [noticeId] },
    { sql: 'DELETE FROM refused_edits WHERE notice_id = ?', parameters: [noticeId] },
  ];
}

export async function readNotices(database: UserDatabase): Promise<SyncNotice[]> {
  const notices = await database.queryJson<SyncNotice>(
    'SELECT json FROM notices ORDER BY sequence',
  );
  for (const notice of notices) {
    if (notice.kind !== 'conflict') {
      notice.edits = await database.queryJson(
        'SELECT json FROM refused_edits WHERE notice_id = ? ORDER BY sequence',
        [notice.id],
      );
    }
  }
  return notices;
}
