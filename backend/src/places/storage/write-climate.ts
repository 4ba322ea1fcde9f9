import type { Climate, Coordinates } from '@daybyday/core';

export type CityClimate = Climate & Coordinates;
