import type { ExploreArea, PlanDay } from '@daybyday/core';

/** "1–3, 9" for the days 1, 2, 3 and 9. */
function formatDayRanges(days: readonly PlanDay[]): string {
  const numbers = days.map(({ index }) => index + 1);
  const lastNumbers = numbers.filter((number) => !numbers.includes(number + 1));
  return numbers
    .filter((number) => !numbers.includes(number - 1))
    .map((first, index) =>
      first === lastNumbers[index] ? first : `${first}–${lastNumbers[index]}`,
    )
    .join(', ');
}

/** "Days 6–10" or "Day trip from Kyoto". */
export function describeArea({ baseName, days }: ExploreArea): string {
  return baseName === null
    ? `${days.length === 1 ? 'Day' : 'Days'} ${formatDayRanges(days)}`
    : `Day trip from ${baseName}`;
}
