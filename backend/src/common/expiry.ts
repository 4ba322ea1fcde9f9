import { sql, type Column, type SQL } from 'drizzle-orm';

// Expiry is set and checked on the database's clock, which all backend processes share.

export function computeExpiry(amount: number, unit: 'minutes' | 'days'): SQL {
  return sql`now() + ${`${amount} ${unit}`}::interval`;
}

export function isExpired(expiresAt: Column): SQL {
  return sql`(${expiresAt} <= now())`;
}
