import { expect, it } from 'vitest';
import { mergeOcrPasses } from './merge-ocr-passes.ts';

function buildWord(text: string, confidence = 90, left = 0) {
  return { text, confidence, left, right: left + 80, top: 0, bottom: 30 };
}

it('marks a number as unclear if the passes disagree', () => {
  expect(mergeOcrPasses([buildWord('18:35')], [buildWord('16:35', 95)])).toMatchObject([
    { text: '16:35', confidence: 0 },
  ]);
});

it('adds a clear word that only the other pass found', () => {
  const words = mergeOcrPasses([buildWord('Seat')], [buildWord('Seat'), buildWord('7', 96, 200)]);

  expect(words.map(({ text }) => text)).toEqual(['Seat', '7']);
});
