/** Reading its event's time expands a time zone that changes every second. */
export const ENDLESS_CALENDAR = Buffer.from(
  [
    'BEGIN:VCALENDAR',
    'BEGIN:VTIMEZONE',
    'TZID:X',
    'BEGIN:STANDARD',
    'DTSTART:19000101T000000',
    'RRULE:FREQ=SECONDLY',
    'TZOFFSETFROM:+0100',
    'TZOFFSETTO:+0100',
    'END:STANDARD',
    'END:VTIMEZONE',
    'BEGIN:VEVENT',
    'DTSTART;TZID=X:20270603T090000',
    'END:VEVENT',
    'END:VCALENDAR',
  ].join('\n'),
);
