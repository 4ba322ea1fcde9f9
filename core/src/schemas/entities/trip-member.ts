import { z } from 'zod';
import { optionalIdSchema, timestampSchema } from '../primitives.ts';
import { declareEntity } from './declare-entity.ts';

export const MEMBER_ROLES = ['owner', 'editor', 'viewer'] as const;
export type MemberRole = (typeof MEMBER_ROLES)[number];

export const MEMBER_STATUSES = ['pending', 'active', 'removed'] as const;
export type MemberStatus = (typeof MEMBER_STATUSES)[number];

/** Written by the server only, apart from the owner's record, which comes with the trip. */
export const tripMember = declareEntity({
  fields: z.object({
    userId: optionalIdSchema,
    inviteEmail: z.string(),
    displayName: z.string(),
    role: z.enum(MEMBER_ROLES),
    status: z.enum(MEMBER_STATUSES),
    /** When the member last became active, on the server's clock. Null if that was in version 1. */
    joinedAt: timestampSchema.nullable().default(null),
    /** The user whose membership a restore lost. It becomes active when their phone offers its copy. */
    awaitedUserId: optionalIdSchema,
  }),
  enumFallbacks: { role: 'viewer', status: 'pending' },
});
