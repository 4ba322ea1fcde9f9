import type { SuggestionRequest } from '@daybyday/backend/guide/planning/suggest-stops';
import { MEALS, type Meal } from '@daybyday/core';

/** The kind of place that a phrase asks for. */
export interface Subject extends Pick<SuggestionRequest, 'categories' | 'interest'> {
  keywords?: string[];
}

/** The gazetteer knows no cuisines, but a seafood restaurant tends to say so in its name. */
export const SEAFOOD_KEYWORDS = ['seafood', 'fish', 'oyster', 'crab', 'marisq', 'peixe', 'pesc'];

const SUBJECTS: [RegExp, Subject][] = [
  [/\b(seafood|fish)\b/i, { categories: ['restaurant'], keywords: SEAFOOD_KEYWORDS }],
  [
    /\b(coffee|caf[eé]s?|pastr(y|ies)|cakes?|snacks?|tea|dessert|gelato|ice cream)(?!\w)/i,
    { categories: ['cafe'] },
  ],
  [
    /\b(bars?|drinks?|pubs?|cocktails?|wine|beer|nightlife)\b/i,
    { categories: ['bar'], interest: 'nightlife' },
  ],
  [/\b(kids?|child|children|family|toddlers?)\b/i, { interest: 'kids' }],
  [/\b(art|galler(y|ies))\b/i, { categories: ['museum'], interest: 'art' }],
  [/\b(museums?|indoors?|rain(s|y|ing)?)\b/i, { categories: ['museum'] }],
  [/\b(view(point)?s?|lookouts?|sunsets?)\b/i, { categories: ['viewpoint'] }],
  [/\b(beach(es)?|swim(ming)?)\b/i, { categories: ['beach'] }],
  [/\b(parks?|gardens?|nature|outdoors?)\b/i, { categories: ['park'], interest: 'nature' }],
  [
    /\b(markets?|shop(s|ping)?|souvenirs?)\b/i,
    { categories: ['market', 'shop'], interest: 'markets' },
  ],
  [/\b(restaurants?|eat|food|hungry|meal|a table)\b/i, { categories: ['restaurant'] }],
  [/\b(history|historic(al)?|monuments?|architecture)\b/i, { interest: 'history' }],
  [
    /\b(sights?|attractions?|landmarks?|highlights)\b/i,
    { categories: ['sight', 'museum', 'viewpoint', 'park'] },
  ],
];

export function listSubjects(text: string): Subject[] {
  return SUBJECTS.filter(([pattern]) => pattern.test(text)).map(([, subject]) => subject);
}

export function findMeal(text: string): Meal | undefined {
  const words = text.toLowerCase().replace('brunch', 'breakfast').replace('supper', 'dinner');
  return MEALS.find((meal) => words.includes(meal));
}
