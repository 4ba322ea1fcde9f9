import type { FieldsInput } from '../schemas/index.ts';

/** A trip's `Place`, a converted gazetteer place, or one of the user's own with a null provider id. */
export type PlaceInput = FieldsInput<'place'> & { providerPlaceId: string | null };
