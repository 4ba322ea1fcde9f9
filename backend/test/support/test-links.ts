import type { LinkRequest, TripLink } from '@daybyday/core';
import type { TestUser } from './test-server.ts';

/** Creates a link, and adds the path and the token of its URL. */
export async function createLink(
  user: Pick<TestUser, 'http'>,
  tripId: string,
  request: LinkRequest,
) {
  const { body } = await user.http.post(`/trips/${tripId}/links`).send(request).expect(200);
  const path = new URL(body.url).pathname;
  const [token] = /[\da-f]{48}/.exec(path)!;
  return { ...(body as TripLink), path, token };
}

export async function listLinks(user: TestUser, tripId: string): Promise<TripLink[]> {
  return (await user.http.get(`/trips/${tripId}/links`).expect(200)).body.links;
}

export function revokeLink(user: TestUser, tripId: string, linkId: string) {
  return user.http.delete(`/trips/${tripId}/links/${linkId}`);
}
