import { z } from 'zod';
import { idSchema } from '../primitives.ts';
import { declareEntity } from './declare-entity.ts';

/** Its author wants to go to the place. It counts for every copy of that place in the trip. */
export const placeVote = declareEntity({
  fields: z.object({ placeId: idSchema }),
  protectedFields: z.object({ authorId: idSchema }),
  creatorField: 'authorId',
  isRestorable: () => false,
  canWrite: ({ authorId }, userId) => authorId === userId,
});
