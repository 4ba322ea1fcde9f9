export * from './budget-ops.ts';
export * from './budget-summary.ts';
export * from './currencies.ts';
export * from './debts.ts';
export * from './duplicate-settlements.ts';
export * from './expense-amounts.ts';
export * from './parse-number.ts';
