import { expect, it } from 'vitest';
import { parseDuration } from './parse-duration.ts';

it.each([
  '90',
  ' 90 ',
  '90m',
  '90 mins',
  "90'",
  '９０',
  '1h30',
  '1H 30M',
  '1 h 30 min',
  '1 hour and 30 minutes',
  '1 hr, 30 min.',
  '1:30',
  '01:30 h',
  '1.5 h',
  '1,5h',
  '1.50 hours',
  '1½ h',
  '1 ½ hours',
])('reads "%s" as 90 minutes', (text) => {
  expect(parseDuration(text)).toEqual({ status: 'ok', minutes: 90 });
});

it.each([
  ['', 0],
  ['2 hours', 120],
  ['½ h', 30],
  ['.75h', 45],
  ['0:05', 5],
])('reads "%s" as %i minutes', (text, minutes) => {
  expect(parseDuration(text)).toEqual({ status: 'ok', minutes });
});

it.each(['soon', '-5', '1.5', '1 30', '1:3', '1:75', '2 days', '1-2 h', 'h', '9'.repeat(100)])(
  'refuses the unreadable "%s"',
  (text) => {
    expect(parseDuration(text).error).toEqual({ code: 'unreadable_duration' });
  },
);

it('does not guess whether a fraction is a decimal or minutes', () => {
  expect(parseDuration('1.30 h').error).toEqual({
    code: 'ambiguous_duration',
    suggestedText: '1h30',
  });
});
