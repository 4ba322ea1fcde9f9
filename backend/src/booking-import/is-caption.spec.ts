import { expect, it } from 'vitest';
import { isCaption } from './is-caption.ts';

it.each(['', "Here's my flight", 'Can you add this to our trip? Thanks!'])(
  'takes "%s" for a caption',
  (text) => {
    expect(isCaption(text)).toBe(true);
  },
);

it.each([
  'Add this and find dinner nearby',
  'Here is my flight, plan my trip',
  'Find me a hotel too',
  "What's the weather like?",
])('takes "%s" for a request', (text) => {
  expect(isCaption(text)).toBe(false);
});
