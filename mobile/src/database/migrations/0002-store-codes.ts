import type { SqlDatabase, SqlStatement } from '../../platform/storage-services';

function wrapSentence(text: string): object {
  return { code: 'text', text };
}

function wrapJsonField(json: string, fieldName: string): object {
  const values = JSON.parse(json);
  return fieldName in values ? { ...values, [fieldName]: wrapSentence(values[fieldName]) } : values;
}

/** Turns each stored sentence into the code `text`, and makes the next pull fetch whole trips. */
export async function storeCodes(connection: SqlDatabase): Promise<SqlStatement[]> {
  async function buildUpdates(
    table: string,
    column: string,
    convertValue: (value: string) => object,
  ): Promise<SqlStatement[]> {
    const rows = await connection.queryRows<{ sequence: number; value: string }>(
      `SELECT sequence, ${column} AS value FROM ${table}`,
    );
    return rows.map(({ sequence, value }) => ({
      sql: `UPDATE ${table} SET ${column} = ? WHERE sequence = ?`,
      parameters: [JSON.stringify(convertValue(value)), sequence],
    }));
  }

  return [
    ...(await buildUpdates('pending_ops', 'description', wrapSentence)),
    ...(await buildUpdates('history', 'description', wrapSentence)),
    ...(await buildUpdates('notices', 'json', (json) => wrapJsonField(json, 'recordLabel'))),
    ...(await buildUpdates('refused_edits', 'json', (json) => wrapJsonField(json, 'description'))),
    // Version 1 dropped the pulled entities that it did not know.
    { sql: 'UPDATE trips SET version = 0' },
  ];
}
