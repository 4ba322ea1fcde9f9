import { convertMinutesToTime, type LocalTime } from '@daybyday/core';
import { getMatchRange, type TextMatch } from './find-dates.ts';

export interface TimeMatch extends TextMatch {
  time: LocalTime;
}

const MERIDIEM = String.raw`(?: {0,2}[ap](?:\. ?)?m\b\.?|(?<=:\d\d)[ap]\b|(?<=12) noon\b)`;
const TIME = new RegExp(
  String.raw`(?<![\d+]|\d[:.]|(?:utc|gmt) ?-)(?:\b|(?<=\dT))(?<hour>[01]?\d|2[0-3])` +
    String.raw`(?:(?:[:h]|\.(?=\d\d${MERIDIEM}))(?<minute>[0-5]\d)(?::\d\d)?(?![\dm])|(?=${MERIDIEM}))` +
    String.raw`(?<meridiem>${MERIDIEM})?(?<utc> ?(?:utc|z)\b(?! ?[+-]))?`,
  'gi',
);

function convertTo24Hours(hour: number, meridiem: string | undefined): number {
  if (!meridiem || hour > 12) {
    return hour;
  }
  return (hour % 12) + (/p|noon/i.test(meridiem) ? 12 : 0);
}

/** Finds the local clock times in `text`, such as 19:45, 19h45, 7.45 pm, 7:45p and 7pm. */
export function findTimes(text: string): TimeMatch[] {
  return [...text.matchAll(TIME)].flatMap((match) => {
    const { hour, minute = '0', meridiem, utc } = match.groups ?? {};
    const minutes = convertTo24Hours(Number(hour), meridiem) * 60 + Number(minute);
    return utc ? [] : [{ ...getMatchRange(match), time: convertMinutesToTime(minutes) }];
  });
}

export function listDistinctTimes(text: string): LocalTime[] {
  return [...new Set(findTimes(text).map(({ time }) => time))];
}
