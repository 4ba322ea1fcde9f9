import type { SuggestionRequest } from '@daybyday/backend/guide/planning/suggest-stops';
import { CUISINE_TAGS, MEALS, type Meal, type PlaceTag } from '@daybyday/core';

/** The kind of place that a phrase asks for. */
type Subject = Pick<SuggestionRequest, 'categories' | 'interest'>;

const TAG_PATTERNS: [RegExp, PlaceTag][] = [
  [/\b(indoors?|inside|rain(s|y|ing)?)\b/i, 'indoor'],
  [/\b(church|cathedral|temple|shrine|mosque)(e?s)?\b/i, 'religious'],
  [/\bfish\b/i, 'seafood'],
  [/\bramen\b/i, 'noodles'],
  ...CUISINE_TAGS.filter((tag) => !['local', 'coffee', 'tea'].includes(tag)).map(
    (tag): [RegExp, PlaceTag] => [new RegExp(`\\b${tag.replace('_', ' ')}\\b`, 'i'), tag],
  ),
];

const SUBJECTS: [RegExp, Subject][] = [
  [
    /\b(seafood|fish|pizza|sushi|ramen|noodles|vegetarian|vegan)\b/i,
    { categories: ['restaurant'] },
  ],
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
  [/\bmuseums?\b/i, { categories: ['museum'] }],
  [
    /\b(indoors?|rain(s|y|ing)?)\b/i,
    { categories: ['museum', 'sight', 'entertainment', 'market'] },
  ],
  [/\b(view(point)?s?|lookouts?|sunsets?)\b/i, { categories: ['viewpoint'], interest: 'views' }],
  [/\b(beach(es)?|swim(ming)?)\b/i, { categories: ['beach'] }],
  [/\b(parks?|gardens?|nature|outdoors?)\b/i, { categories: ['park'], interest: 'nature' }],
  [
    /\b(markets?|shop(s|ping)?|souvenirs?)\b/i,
    { categories: ['market', 'shop'], interest: 'markets' },
  ],
  [
    /\b(restaurants?|eat|food|hungry|meal|a table)\b/i,
    { categories: ['restaurant'], interest: 'food' },
  ],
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

export function listTags(text: string): PlaceTag[] {
  return TAG_PATTERNS.filter(([pattern]) => pattern.test(text)).map(([, tag]) => tag);
}

export function findDiet(text: string): 'vegetarian' | 'vegan' | undefined {
  if (/\bvegan/i.test(text)) {
    return 'vegan';
  }
  return /\b(?:vegetarian|veggie)/i.test(text) ? 'vegetarian' : undefined;
}
