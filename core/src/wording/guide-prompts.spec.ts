import { describe, expect, it } from 'vitest';
import { buildTrip } from '../../test/build-trip.ts';
import { CASTLE } from '../../test/places.ts';
import { checkTrip } from '../trip-check/index.ts';
import { buildIssuePrompt, findPromptIssue, listSuggestedPrompts } from './guide-prompts.ts';

describe('listSuggestedPrompts', () => {
  it('offers a draft first for an empty trip', () => {
    expect(listSuggestedPrompts(buildTrip())[0]).toBe('Plan my trip');
  });

  it("names a planned trip's own days and stops", () => {
    const plan = buildTrip({ events: [{ title: 'Castle', place: CASTLE }] });

    expect(listSuggestedPrompts(plan)).toEqual([
      'Plan day 2',
      'What fits after Castle on day 1?',
      'Find lunch near Castle',
      'Is day 1 too busy?',
      "What's the weather like?",
    ]);
  });
});

describe('findPromptIssue', () => {
  it('tells apart the issues of two days with the same weekday', () => {
    const plan = buildTrip({
      dayCount: 9,
      events: [{ type: 'lodging', dayIndex: 1, nightCount: 6 }],
    });
    const issue = checkTrip(plan)[1];

    expect(findPromptIssue(plan, buildIssuePrompt(plan, issue))).toBe(issue);
  });
});
