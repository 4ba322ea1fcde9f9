import { DEFAULT_TEXT_FORMATTERS, type TextFormatters } from './text-formatters.ts';
import type { IssueFix } from '../scheduling/find-issue-fix.ts';

export interface FixText {
  /** For the button, such as "Move to 11:40". */
  label: string;
  /** Replaces the issue's general suggestion. */
  suggestion: string;
}

function describeShiftedEvents({ moves }: IssueFix): string {
  if (moves.length === 1) {
    return '';
  }
  return moves.length === 2
    ? ` ${moves[1].event.title} starts later too.`
    : ` The next ${moves.length - 1} stops start later too.`;
}

export function describeFix(
  fix: IssueFix,
  { formatTime, formatWeekday }: TextFormatters = DEFAULT_TEXT_FORMATTERS,
): FixText {
  const { event, before, after } = fix.moves[0];
  const time = after.startTime && formatTime(after.startTime);
  if (after.dayId === before.dayId) {
    return {
      label: `Move to ${time}`,
      suggestion: `Start ${event.title} at ${time}.${describeShiftedEvents(fix)}`,
    };
  }
  const weekday = formatWeekday(after.date);
  return {
    label: `Move to ${weekday}`,
    suggestion: `Move ${event.title} to ${weekday}${time ? ` at ${time}` : ''}.`,
  };
}
