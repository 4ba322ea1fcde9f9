import { z } from 'zod';
import { MINUTES_PER_DAY } from '../time/index.ts';
import { idSchema } from './primitives.ts';

export const LEG_MODES = ['walk', 'transit', 'drive'] as const;
export type LegMode = (typeof LEG_MODES)[number];

/** Replaces the estimate of the leg that reaches an event, while the leg joins these two places. */
export const legOverrideSchema = z.object({
  originPlaceId: idSchema,
  destinationPlaceId: idSchema,
  mode: z.enum(LEG_MODES),
  /** Null takes the estimate for `mode`. */
  minutes: z.int().min(0).max(MINUTES_PER_DAY).nullable(),
});
export type LegOverride = z.infer<typeof legOverrideSchema>;
