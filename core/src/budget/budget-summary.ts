import type { Day, Expense } from '../schemas/index.ts';
import type { TripPlan } from '../plan/index.ts';
import { needsExchangeRate } from './expense-amounts.ts';

export const EXPENSE_CATEGORIES = [
  'food',
  'stay',
  'transport',
  'tickets',
  'shopping',
  'other',
] as const;
export type ExpenseCategory = (typeof EXPENSE_CATEGORIES)[number];

/** A repayment between members. It changes their balances and is not spending. */
export const SETTLEMENT_CATEGORY = 'settlement';

export interface ExpenseGroup {
  /** Null for expenses without a day, or whose day was removed. */
  day: Day | null;
  expenses: Expense[];
  totalMinor: number;
}

export interface BudgetSummary {
  totalMinor: number;
  /** Largest first, without the categories that have no spending. */
  categoryTotals: { category: ExpenseCategory; totalMinor: number }[];
  groups: ExpenseGroup[];
  settlements: Expense[];
  /** Expenses left out of every total until they have an exchange rate. */
  missingRateCount: number;
}

/** A stored category is free text; one that the app does not offer counts as `other`. */
export function getExpenseCategory({ category }: Expense): ExpenseCategory {
  return EXPENSE_CATEGORIES.find((name) => name === category.toLowerCase()) ?? 'other';
}

export function isSettlement(expense: Expense): boolean {
  return expense.category === SETTLEMENT_CATEGORY;
}

function sumAmounts(expenses: readonly Expense[], currency: string): number {
  return expenses.reduce(
    (totalMinor, expense) =>
      totalMinor + (needsExchangeRate(expense, currency) ? 0 : expense.amountMinor),
    0,
  );
}

function groupByDay({ days, currency }: TripPlan, expenses: readonly Expense[]): ExpenseGroup[] {
  const undatedGroup = { day: null, expenses: [] as Expense[] };
  const groupByDayId = new Map(days.map((day) => [day.id, { day, expenses: [] as Expense[] }]));
  for (const expense of expenses) {
    (groupByDayId.get(expense.dayId ?? '') ?? undatedGroup).expenses.push(expense);
  }
  return [undatedGroup, ...groupByDayId.values()]
    .filter((group) => group.expenses.length > 0)
    .map((group) => ({ ...group, totalMinor: sumAmounts(group.expenses, currency) }));
}

export function summarizeBudget(plan: TripPlan, expenses: readonly Expense[]): BudgetSummary {
  const spending = expenses.filter((expense) => !isSettlement(expense));
  const categoryTotals = EXPENSE_CATEGORIES.map((category) => ({
    category,
    totalMinor: sumAmounts(
      spending.filter((expense) => getExpenseCategory(expense) === category),
      plan.currency,
    ),
  }));
  return {
    totalMinor: sumAmounts(spending, plan.currency),
    categoryTotals: categoryTotals
      .filter(({ totalMinor }) => totalMinor !== 0)
      .sort((first, second) => second.totalMinor - first.totalMinor),
    groups: groupByDay(plan, spending),
    settlements: expenses.filter(isSettlement),
    missingRateCount: expenses.filter((expense) => needsExchangeRate(expense, plan.currency))
      .length,
  };
}
