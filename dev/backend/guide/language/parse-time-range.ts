import {
  convertMinutesToTime,
  convertTimeToMinutes,
  MINUTES_PER_DAY,
  type TripPlan,
} from '@daybyday/core';
import { parseWhen } from './parse-when.ts';

/** The end has a colon or "am" or "pm", which tells the range from one of days. */
const TIME_RANGE =
  /\b(?<!\bday )(?:from |at )?(\d{1,2}(?::\d\d)?(?: ?[ap]m)?) ?(?:[-–]|to|until|till) ?(\d{1,2}(?::\d\d)? ?[ap]m|\d{1,2}:\d\d)\b/i;

/** Rewrites "2-4pm" as "at 14:00 for 120 min". */
export function expandTimeRange(text: string, plan: TripPlan): string {
  return text.replace(TIME_RANGE, (_, startText: string, endText: string) => {
    const [startMinute, endMinute] = [startText, endText].map((timeText) =>
      convertTimeToMinutes(parseWhen(`at ${timeText}`, plan).time ?? ''),
    );
    // A start without "am" or "pm" is the last such time before the end.
    const periodMinutes = /m$/i.test(startText) ? MINUTES_PER_DAY : MINUTES_PER_DAY / 2;
    const minutes = (endMinute - startMinute + MINUTES_PER_DAY) % periodMinutes;
    const startTime = convertMinutesToTime(
      (endMinute - minutes + MINUTES_PER_DAY) % MINUTES_PER_DAY,
    );
    return `at ${startTime} for ${minutes} min`;
  });
}
