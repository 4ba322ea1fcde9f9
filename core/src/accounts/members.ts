import { z } from 'zod';
import { idSchema } from '../schemas/index.ts';
import { codeSchema, emailSchema } from './auth.ts';

/** Counts the owner and pending invites. */
export const MAX_TRIP_MEMBERS = 20;
export const INVITE_TTL_DAYS = 14;

export const companionRoleSchema = z.enum(['editor', 'viewer']);
export type CompanionRole = z.infer<typeof companionRoleSchema>;

/** `POST /trips/:id/invites`. */
export const inviteSchema = z.object({ email: emailSchema, role: companionRoleSchema });
export type InviteRequest = z.infer<typeof inviteSchema>;

/** `PATCH /trips/:id/members/:memberId`. */
export const roleChangeSchema = z.object({ role: companionRoleSchema });
export type RoleChangeRequest = z.infer<typeof roleChangeSchema>;

/** `PUT /trips/:id/owner`. The previous owner becomes an editor. */
export const ownershipTransferSchema = z.object({ memberId: idSchema });
export type OwnershipTransferRequest = z.infer<typeof ownershipTransferSchema>;

/** `POST /invites/redeem`. */
export const inviteRedemptionSchema = z.object({ code: codeSchema });
export type InviteRedemptionRequest = z.infer<typeof inviteRedemptionSchema>;

export interface InviteRedemptionResponse {
  tripId: string;
}
