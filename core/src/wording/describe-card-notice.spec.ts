import { describe, expect, it } from 'vitest';
import { describeCardNotices } from './describe-card-notice.ts';

const notices = ["The server's sentence"];

describe('describeCardNotices', () => {
  it('words a booking warning from its code and parameters', () => {
    const noticeCodes = [{ code: 'seat_not_in_source', seat: '4C' }];

    expect(describeCardNotices({ notices, noticeCodes })).toEqual([
      "I couldn't find seat 4C in the booking's text. Check it.",
    ]);
  });

  it('returns the stored sentence of a version 1 card, which has no codes', () => {
    expect(describeCardNotices({ notices })).toEqual(notices);
  });

  it('returns the stored sentence of a code from a newer server', () => {
    const noticeCodes = [{ code: 'visa_required' }];

    expect(describeCardNotices({ notices, noticeCodes })).toEqual(notices);
  });
});
