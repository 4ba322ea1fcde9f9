import { z } from 'zod';
import { companionRoleSchema, type CompanionRole } from './members.ts';

/** `invite` admits members, `view` is the plan's web page, and `calendar` its iCalendar feed. */
export const LINK_KINDS = ['invite', 'view', 'calendar'] as const;
export type LinkKind = (typeof LINK_KINDS)[number];

/** `POST /trips/:id/links`. Only an invite has a `role`, which is `viewer` by default. */
export const linkRequestSchema = z.object({
  kind: z.enum(LINK_KINDS),
  role: companionRoleSchema.optional(),
});
export type LinkRequest = z.infer<typeof linkRequestSchema>;

export interface TripLink {
  id: string;
  /** Null for another member's calendar feed, which the owner may revoke but not read. */
  url: string | null;
  kind: LinkKind;
  /** Null unless `kind` is `invite`, as is `expiresAt`. */
  role: CompanionRole | null;
  creatorId: string;
  expiresAt: string | null;
}

/** `GET /trips/:id/links`, oldest first. */
export interface LinkListResponse {
  links: TripLink[];
}
