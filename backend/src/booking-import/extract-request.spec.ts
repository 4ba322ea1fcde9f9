import { expect, it } from 'vitest';
import { extractRequest } from './extract-request.ts';

it.each([
  ['', ''],
  ['Can you add this to our trip? Thanks!', ''],
  ['Add this and find dinner nearby, please', 'find dinner nearby, please'],
  ["Here's my flight. Plan my trip", 'Plan my trip'],
  ['Add this and the Oceanarium', 'Add this and the Oceanarium'],
  ['Find me a hotel too', 'Find me a hotel too'],
])('finds in "%s" the request "%s"', (text, expectedRequest) => {
  expect(extractRequest(text)).toBe(expectedRequest);
});
