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

export interface CategoryTotal {
  category: ExpenseCategory;
  totalMinor: number;
}

export interface BudgetSummary {
  totalMinor: number;
  categoryTotals: CategoryTotal[];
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

/** A transfer that a currency change added to keep a settled balance at zero. Nobody paid it. */
export function isExchangeDifference(expense: Expense): boolean {
  return expense.settlementKind === 'exchange_difference';
}

/** Largest first, without the categories whose total is zero. */
export function listCategoryTotals(
  getTotalMinor: (category: ExpenseCategory) => number,
): CategoryTotal[] {
  return EXPENSE_CATEGORIES.map((category) => ({ category, totalMinor: getTotalMinor(category) }))
    .filter(({ totalMinor }) => totalMinor !== 0)
    .sort((first, second) => second.totalMinor - first.totalMinor);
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

export function summarizeBudget(plan: TripPlan, storedExpenses: readonly Expense[]): BudgetSummary {
  // A currency change that lost to a concurrent one leaves its exchange differences behind.
  const expenses = storedExpenses.filter(
    (expense) => !(isExchangeDifference(expense) && needsExchangeRate(expense, plan.currency)),
  );
  const spending = expenses.filter((expense) => !isSettlement(expense));
  const categories = spending.map(getExpenseCategory);
  return {
    totalMinor: sumAmounts(spending, plan.currency),
    categoryTotals: listCategoryTotals((category) =>
      sumAmounts(
        spending.filter((_, index) => categories[index] === category),
        plan.currency,
      ),
    ),
    groups: groupByDay(plan, spending),
    settlements: expenses.filter(isSettlement),
    missingRateCount: expenses.filter((expense) => needsExchangeRate(expense, plan.currency))
      .length,
  };
}
