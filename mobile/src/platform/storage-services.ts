export type SqlValue = string | number | null;

export interface SqlStatement {
  sql: string;
  parameters?: SqlValue[];
}

/** SQL must run on SQLite 3.9: no UPSERT, RETURNING or JSON1, and at most 999 parameters. */
export interface SqlDatabase {
  /** Android binds a query's parameters as strings, so only strings are accepted. */
  queryRows<Row>(sql: string, parameters?: string[]): Promise<Row[]>;
  /** Runs every statement in one transaction, which rolls back if any of them fails. */
  executeBatch(statements: SqlStatement[]): Promise<void>;
  closeConnection(): Promise<void>;
}

export interface DatabaseService {
  openDatabase(fileName: string): Promise<SqlDatabase>;
  deleteDatabase(fileName: string): Promise<void>;
}

/** Holds one secret, the session, in the platform keystore. */
export interface KeychainService {
  readSecret(): Promise<string | null>;
  writeSecret(secret: string): Promise<void>;
  deleteSecret(): Promise<void>;
}

export interface SettingsStorage {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
  removeItem(key: string): Promise<void>;
}
