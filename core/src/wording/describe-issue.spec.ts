import { describe, expect, it } from 'vitest';
import { buildTrip, type EventInput } from '../../test/build-trip.ts';
import { CASTLE, TOWER } from '../../test/places.ts';
import { checkTrip } from '../trip-check/check-trip.ts';
import { describeIssue, type IssueText } from './describe-issue.ts';
import { DEFAULT_TEXT_FORMATTERS } from './text-formatters.ts';

function buildMuseumVisit(startTime: string, thursdayHours: string): EventInput {
  return {
    startTime,
    durationMin: 120,
    place: { name: 'The Tile Museum', openingHours: { thu: thursdayHours } },
  };
}

describe('describeIssue', () => {
  it("suggests extending the previous night's stay", () => {
    const [issue] = checkTrip(
      buildTrip({ events: [{ type: 'lodging', title: 'Casa do Chiado' }] }),
    );

    expect(describeIssue(issue)).toMatchObject({
      message: 'Nowhere to stay on Friday night',
      suggestion: 'Add a stay, or a second night at Casa do Chiado.',
    });
  });

  it.each<[string, EventInput[], Partial<IssueText>]>([
    [
      'an overlap',
      [
        { title: 'Castle', startTime: '10:00' },
        { title: 'Cathedral', startTime: '10:30' },
      ],
      { message: 'Castle overlaps Cathedral by 30 min' },
    ],
    [
      'a travel gap',
      [
        { startTime: '10:00', place: CASTLE },
        { startTime: '11:10', place: TOWER },
      ],
      { shortMessage: '10 min gap, 34 min to get there' },
    ],
    [
      'a late visit',
      [buildMuseumVisit('17:00', '10:00-18:00')],
      { message: 'The Tile Museum closes at 18:00', detail: 'Your visit runs until 19:00.' },
    ],
    [
      'an early visit',
      [buildMuseumVisit('09:00', '10:00-18:00')],
      { message: 'The Tile Museum opens at 10:00' },
    ],
    [
      'a closed day',
      [buildMuseumVisit('12:00', 'closed')],
      { message: 'The Tile Museum is closed on Thursday' },
    ],
    [
      'an overloaded day',
      [{ durationMin: 690 }],
      { detail: 'You have 11 h 30 min planned, 1 h 30 min too much.' },
    ],
    [
      'a short connection',
      [
        { type: 'flight', title: 'EK 2', startTime: '10:00' },
        { type: 'flight', title: 'EK 354', startTime: '11:05' },
      ],
      { message: 'Not enough time to catch EK 354 after EK 2' },
    ],
    [
      'a booking for another date',
      [{ title: 'Fado', booking: { bookedDate: '2027-05-27' } }],
      { message: 'Fado is booked for 27 May', detail: 'Your plan has it on 3 Jun.' },
    ],
    [
      'a crowded day',
      Array(30).fill({ startTime: '10:00' }),
      { message: '30 events overlap on Thursday' },
    ],
    [
      'a dangling flight',
      [{ type: 'flight', title: 'TP 1350' }],
      { message: 'Nothing planned after TP 1350' },
    ],
  ])('describes %s', (_, events, expectedText) => {
    const [issue] = checkTrip(buildTrip({ dayCount: 1, events }));

    expect(describeIssue(issue)).toMatchObject(expectedText);
  });

  it('formats times with the given formatters', () => {
    const [issue] = checkTrip(
      buildTrip({ dayCount: 1, events: [buildMuseumVisit('17:00', '10:00-18:00')] }),
    );
    const formatters = {
      ...DEFAULT_TEXT_FORMATTERS,
      formatTime: (time: string) => time.replace(':', 'h'),
    };

    expect(describeIssue(issue, formatters).message).toBe('The Tile Museum closes at 18h00');
  });

  it('names a run of nights by its dates', () => {
    const [issue] = checkTrip(buildTrip({ dayCount: 14 }));

    expect(describeIssue(issue).message).toBe('Nowhere to stay for 13 nights, 3 Jun to 16 Jun');
  });
});
