import { countDaysBetween, type LocalDate, type TodoSuggestion } from '@daybyday/core';
import type { Formatters } from '../../format';

export function describeDueDate(
  dueDate: LocalDate,
  today: LocalDate,
  formatters: Formatters,
): string {
  const relativeDay = ['yesterday', 'today', 'tomorrow'][countDaysBetween(today, dueDate) + 1];
  return `${dueDate < today ? 'Was due' : 'Due'} ${relativeDay ?? formatters.formatDayAndDate(dueDate)}`;
}

/** `text` becomes the to-do's text. */
export function describeSuggestion(
  { kind, event, deadline }: TodoSuggestion,
  { formatDayAndDate }: Formatters,
): { text: string; reason: string } {
  const date = formatDayAndDate(deadline);
  return kind === 'book_ahead'
    ? { text: `Book ${event.place?.name}`, reason: `Planned for ${date}, and best booked ahead` }
    : { text: `Keep or cancel ${event.title}`, reason: `Free to cancel until ${date}` };
}
