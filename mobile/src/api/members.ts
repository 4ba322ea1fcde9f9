import type {
  CompanionRole,
  InviteRedemptionResponse,
  InviteRequest,
  TripMember,
} from '@daybyday/core';
import type { AxiosInstance } from 'axios';

function getMemberPath({ tripId, id }: TripMember): string {
  return `/trips/${tripId}/members/${id}`;
}

export async function sendInvite(
  apiClient: AxiosInstance,
  tripId: string,
  invite: InviteRequest,
): Promise<void> {
  await apiClient.post(`/trips/${tripId}/invites`, invite);
}

export async function resendInvite(apiClient: AxiosInstance, member: TripMember): Promise<void> {
  await apiClient.post(`${getMemberPath(member)}/resend`);
}

export async function changeMemberRole(
  apiClient: AxiosInstance,
  member: TripMember,
  role: CompanionRole,
): Promise<void> {
  await apiClient.patch(getMemberPath(member), { role });
}

/** Revokes an invite, removes a companion, or leaves the trip if `member` is the user. */
export async function removeMember(apiClient: AxiosInstance, member: TripMember): Promise<void> {
  await apiClient.delete(getMemberPath(member));
}

export async function transferOwnership(
  apiClient: AxiosInstance,
  member: TripMember,
): Promise<void> {
  await apiClient.put(`/trips/${member.tripId}/owner`, { memberId: member.id });
}

/** Returns the id of the trip that the user joined. */
export async function redeemInvite(apiClient: AxiosInstance, code: string): Promise<string> {
  const response = await apiClient.post<InviteRedemptionResponse>('/invites/redeem', { code });
  return response.data.tripId;
}
