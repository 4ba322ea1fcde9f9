import { describe, expect, it } from 'vitest';
import { describeMessage, describeReason, describeSentences } from './describe-reply.ts';

describe('describeSentences', () => {
  it('lists only the counts that are not zero', () => {
    const counts = { bookingCount: 2, eventCount: 5, changeCount: 0, cancellationCount: 1 };

    expect(describeSentences([{ code: 'import_found', ...counts }])).toBe(
      'I found 2 bookings, 5 events and 1 cancellation.',
    );
  });

  it("gives the model's text a paragraph of its own", () => {
    expect(describeSentences([{ code: 'damaged_file' }, { code: 'text', text: 'Sunny.' }])).toBe(
      'The file is damaged.\n\nSunny.',
    );
  });

  it('counts the undated rows that it does not list', () => {
    const rows = { sheetName: 'Porto', rowNumbers: [4, 9], count: 5 };

    expect(describeSentences([{ code: 'undated_rows', ...rows }])).toContain(
      'rows 4, 9 and 3 more of the sheet Porto',
    );
  });
});

describe('describeMessage', () => {
  it('words the codes of a message', () => {
    expect(describeMessage({ text: 'Old', sentences: [{ code: 'damaged_file' }] })).toBe(
      'The file is damaged.',
    );
  });

  it("uses the server's text if a code is from a newer version", () => {
    const sentences = [{ code: 'damaged_file' }, { code: 'future_code' }];

    expect(describeMessage({ text: 'New', sentences })).toBe('New');
  });
});

it.each([
  ['booking_cancelled', 'This booking was cancelled.'],
  ['future_code', 'From the server.'],
  [undefined, 'From the server.'],
])('words the reason code %s', (reasonCode, expectedText) => {
  expect(describeReason({ reason: 'From the server.', reasonCode })).toBe(expectedText);
});
