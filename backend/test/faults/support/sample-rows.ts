import { runSql } from './database-locks.ts';

/** Every uuid column gets this value, which satisfies every foreign key. */
export const SAMPLE_ID = '00000000-0000-4000-8000-000000000001';

/** A value for each column type. An enum that is not listed gets its first label. */
const VALUE_BY_TYPE: Record<string, string> = {
  uuid: SAMPLE_ID,
  text: 'Belém',
  varchar: 'Belém',
  tsvector: 'belem',
  bool: 'false',
  int2: '1',
  int4: '1',
  int8: '1',
  float8: '38.7',
  date: '2027-06-03',
  time: '09:30',
  timestamptz: '2027-01-01T00:00:00Z',
  json: '{}',
  jsonb: '{}',
  _text: '{Belém}',
  _uuid: `{${SAMPLE_ID}}`,
  member_status: 'active',
};

const TABLES_SQL = `
  SELECT table_name AS name, array_agg(udt_name::text ORDER BY ordinal_position) AS "columnTypes"
  FROM information_schema.columns WHERE table_schema = 'public' GROUP BY table_name`;

function buildValueSql(type: string) {
  return type in VALUE_BY_TYPE ? `'${VALUE_BY_TYPE[type]}'` : `enum_first(NULL::${type})`;
}

/** Inserts one row into every table, in one statement so that their order does not matter. */
export async function insertSampleRows(databaseUrl: string) {
  const { rows: tables } = await runSql(databaseUrl, TABLES_SQL);
  const inserts = tables.map(
    ({ name, columnTypes }) =>
      `${name}_insert AS (INSERT INTO ${name} OVERRIDING SYSTEM VALUE VALUES (${columnTypes.map(buildValueSql).join()}))`,
  );
  await runSql(databaseUrl, `WITH ${inserts.join()} SELECT`);
}

/** Returns the rows of every table, by table name. */
export async function readAllRows(databaseUrl: string) {
  const { rows: tables } = await runSql(databaseUrl, TABLES_SQL);
  const selects = tables.map(({ name }) => `(SELECT json_agg(${name}) FROM ${name}) AS ${name}`);
  return (await runSql(databaseUrl, `SELECT ${selects.join()}`)).rows[0];
}
