import { buildUpdateOps, createId, type LinkKind } from '@daybyday/core';
import type { Response } from 'supertest';
import { createEmail } from './test-accounts.ts';
import { createLink, revokeLink } from './test-links.ts';
import { buildImage, downloadFile, uploadFile } from './test-media.ts';
import { redeemCode, type SharedTrip } from './test-members.ts';
import type { TestUser } from './test-server.ts';
import { pushOps } from './test-trips.ts';

/** In order of decreasing access. */
export const ACTORS = [
  'owner',
  'editor',
  'viewer',
  'pending',
  'removed',
  'stranger',
  'signedOut',
] as const;
export type Actor = (typeof ACTORS)[number];

export interface RouteAccess {
  /** The method and the path, as in the OpenAPI document. */
  route: string;
  /** The last of `ACTORS` who is admitted. Later ones get 403, or 401 if signed out. */
  lastAdmitted: Actor;
  /** The status that an admitted actor gets. */
  status: number;
  sendRequest(user: TestUser, fixture: RouteFixture): PromiseLike<Response>;
}

export interface RouteFixture extends SharedTrip {
  pendingMemberId: string;
  /** An active member who is none of the actors. */
  otherMemberId: string;
}

const image = await buildImage().jpeg().toBuffer();

function buildGetRow(path: string, lastAdmitted: Actor, query = {}, status = 200): RouteAccess {
  return {
    route: `GET ${path}`,
    lastAdmitted,
    status,
    sendRequest: ({ http }) => http.get(path).query(query),
  };
}

/** An empty body gets as far as validation, which shows that the route asks for no access token. */
function buildAuthRow(name: string): RouteAccess {
  return buildEmptyRow('post', `/auth/${name}`, 'signedOut');
}

/** Sends no body, so a route that needs one answers an admitted actor with 400. */
function buildEmptyRow(
  method: 'post' | 'put',
  path: string,
  lastAdmitted: Actor,
  status = 400,
): RouteAccess {
  return {
    route: `${method.toUpperCase()} ${path}`,
    lastAdmitted,
    status,
    sendRequest: ({ http }) => http[method](path).send({}),
  };
}

/** The link's token is the credential, so everyone is admitted. */
function buildLinkRow(path: string, kind: LinkKind): RouteAccess {
  return {
    route: `GET ${path}`,
    lastAdmitted: 'signedOut',
    status: 200,
    sendRequest: async ({ http }, { owner, tripId }) =>
      http.get((await createLink(owner, tripId, { kind })).path),
  };
}

export const ROUTE_ACCESS_TABLE: RouteAccess[] = [
  ...['email', 'apple', 'google', 'refresh', 'sign-out'].map(buildAuthRow),
  ...['password-reset/request', 'password-reset/confirm'].map(buildAuthRow),
  buildGetRow('/health', 'signedOut'),
  buildGetRow('/invite', 'signedOut', { code: 'ABCDE-FGHJK' }),
  buildGetRow('/delete-account', 'signedOut'),
  buildGetRow('/privacy', 'signedOut'),
  buildGetRow('/contact', 'signedOut'),
  buildGetRow('/places', 'stranger', { q: 'Lisbon' }),
  buildGetRow('/places/credits', 'stranger'),
  buildGetRow('/climate', 'stranger', { lat: 38.7, lng: -9.1 }),
  buildGetRow('/destinations', 'stranger', { lat: 38.7, lng: -9.1 }),
  buildGetRow('/explore', 'stranger', { lat: 38.7, lng: -9.1 }),
  buildGetRow('/destinations/{id}', 'stranger', {}, 404),
  buildGetRow('/routes', 'stranger', { placeId: 'country:PT' }),
  buildGetRow('/trips', 'stranger'),
  buildGetRow('/users/me', 'stranger'),
  buildGetRow('/users/me/export', 'stranger'),
  buildGetRow('/users/me/archive', 'stranger'),
  buildEmptyRow('put', '/users/me/password', 'stranger'),
  buildEmptyRow('post', '/users/me/email', 'stranger'),
  buildEmptyRow('post', '/users/me/email/resend', 'stranger', 204),
  buildEmptyRow('post', '/users/me/email/confirm', 'stranger'),
  buildGetRow('/disown-email', 'signedOut'),
  buildEmptyRow('post', '/disown-email', 'signedOut', 200),
  {
    route: 'PATCH /users/me',
    lastAdmitted: 'stranger',
    status: 200,
    sendRequest: ({ http }) => http.patch('/users/me').send({ displayName: 'Kim' }),
  },
  {
    route: 'DELETE /users/me',
    lastAdmitted: 'stranger',
    status: 204,
    sendRequest: ({ http }) => http.delete('/users/me'),
  },
  {
    route: 'POST /invites/redeem',
    lastAdmitted: 'stranger',
    status: 200,
    sendRequest: async (user, { createInvite }) => redeemCode(user, (await createInvite()).code),
  },
  {
    route: 'GET /trips/{id}',
    lastAdmitted: 'viewer',
    status: 200,
    sendRequest: ({ http }, { path }) => http.get(path),
  },
  {
    route: 'GET /trips/{id}/media/{mediaId}',
    lastAdmitted: 'viewer',
    status: 200,
    sendRequest: async (user, { owner, tripId, path }) => {
      const { body: photo } = await uploadFile(owner, `${path}/photos`, image);
      return downloadFile(user, tripId, photo.id);
    },
  },
  {
    route: 'POST /sync',
    lastAdmitted: 'editor',
    status: 200,
    sendRequest: (user, { tripId, state, eventId }) =>
      pushOps(user, tripId, buildUpdateOps(state, 'event', eventId, { title: 'Castle' })),
  },
  {
    route: 'POST /sync/recovery',
    lastAdmitted: 'stranger',
    status: 400,
    sendRequest: ({ http }) => http.post('/sync/recovery').send({}),
  },
  {
    route: 'POST /guide',
    lastAdmitted: 'editor',
    status: 200,
    sendRequest: ({ http }, { tripId }) => http.post('/guide').send({ tripId, text: 'Hello' }),
  },
  {
    route: 'GET /guide/messages',
    lastAdmitted: 'viewer',
    status: 200,
    sendRequest: ({ http }, { tripId }) => http.get('/guide/messages').query({ tripId }),
  },
  {
    route: 'POST /guide/messages/{id}/report',
    lastAdmitted: 'stranger',
    status: 404,
    sendRequest: ({ http }) =>
      http.post(`/guide/messages/${createId()}/report`).send({ reason: 'other' }),
  },
  {
    route: 'POST /trips/{id}/reports',
    lastAdmitted: 'viewer',
    status: 204,
    sendRequest: async ({ http }, { owner, path }) => {
      const { body: photo } = await uploadFile(owner, `${path}/photos`, image);
      return http
        .post(`${path}/reports`)
        .send({ entity: 'photo', recordId: photo.id, reason: 'other' });
    },
  },
  {
    route: 'POST /trips/{id}/photos',
    lastAdmitted: 'editor',
    status: 200,
    sendRequest: (user, { path }) => uploadFile(user, `${path}/photos`, image),
  },
  {
    route: 'POST /trips/{id}/attachments',
    lastAdmitted: 'editor',
    status: 200,
    sendRequest: (user, { path }) => uploadFile(user, `${path}/attachments`, 'Ticket'),
  },
  {
    route: 'POST /trips/{id}/place-imports',
    lastAdmitted: 'editor',
    status: 404,
    sendRequest: ({ http }, { path }) =>
      http.post(`${path}/place-imports`).send({ attachmentId: createId() }),
  },
  buildLinkRow('/join/{token}', 'invite'),
  buildLinkRow('/plan/{token}', 'view'),
  buildLinkRow('/calendar/{token}.ics', 'calendar'),
  {
    route: 'GET /trips/{id}/links',
    lastAdmitted: 'viewer',
    status: 200,
    sendRequest: ({ http }, { path }) => http.get(`${path}/links`),
  },
  {
    // `links.spec.ts` covers the kinds that only the owner creates.
    route: 'POST /trips/{id}/links',
    lastAdmitted: 'viewer',
    status: 200,
    sendRequest: ({ http }, { path }) => http.post(`${path}/links`).send({ kind: 'calendar' }),
  },
  {
    route: 'DELETE /trips/{id}/links/{linkId}',
    lastAdmitted: 'owner',
    status: 204,
    sendRequest: async (user, { owner, tripId }) =>
      revokeLink(user, tripId, (await createLink(owner, tripId, { kind: 'view' })).id),
  },
  {
    route: 'POST /trips/{id}/invites',
    lastAdmitted: 'owner',
    status: 200,
    sendRequest: ({ http }, { path }) =>
      http.post(`${path}/invites`).send({ email: createEmail(), role: 'viewer' }),
  },
  {
    route: 'POST /trips/{id}/members/{memberId}/resend',
    lastAdmitted: 'owner',
    status: 204,
    sendRequest: ({ http }, { path, pendingMemberId }) =>
      http.post(`${path}/members/${pendingMemberId}/resend`),
  },
  {
    route: 'PATCH /trips/{id}/members/{memberId}',
    lastAdmitted: 'owner',
    status: 204,
    sendRequest: ({ http }, { path, otherMemberId }) =>
      http.patch(`${path}/members/${otherMemberId}`).send({ role: 'viewer' }),
  },
  {
    route: 'DELETE /trips/{id}/members/{memberId}',
    lastAdmitted: 'owner',
    status: 204,
    sendRequest: (user, { removeMember, otherMemberId }) => removeMember(otherMemberId, user),
  },
  {
    route: 'PUT /trips/{id}/owner',
    lastAdmitted: 'owner',
    status: 204,
    sendRequest: ({ http }, { path, otherMemberId }) =>
      http.put(`${path}/owner`).send({ memberId: otherMemberId }),
  },
];
