import {
  buildSyncRequest,
  createChangeSet,
  createId,
  INVITE_TTL_DAYS,
  MS_PER_DAY,
  type Author,
  type AuthResponse,
  type EmailAuthRequest,
  type Op,
  type TripLink,
  type TripState,
  type User,
} from '@daybyday/core';
import {
  buildTripOps,
  COMPANION,
  CREATION_TIME,
  OWNER,
  type TripInput,
} from '@daybyday/core/test/build-trip';
import { HttpError, InMemoryServer } from '@daybyday/core/test/in-memory-server';
import { FakeHttpServer, type HttpRequest } from './fake-http-server';

export { HttpError };

/** The password of every account. */
export const PASSWORD = 'correct horse';

/** The in-memory sync server behind HTTP, with accounts for `OWNER` and `COMPANION`. */
export class FakeBackend extends FakeHttpServer {
  readonly server: InMemoryServer;
  /** The links of all trips. */
  links: TripLink[] = [];
  private readonly getTime: () => number;
  private readonly usersByEmail = new Map<string, User>();
  private readonly usersByAccessToken = new Map<string | undefined, User>();
  private readonly usersByRefreshToken = new Map<string | undefined, User>();

  constructor(getTime = () => Date.now()) {
    super();
    this.getTime = getTime;
    this.server = new InMemoryServer(getTime);
    [OWNER, COMPANION].forEach((author) => this.addUser(author));
    this.addAccountRoutes();
    this.addLinkRoutes();
    this.addRoute('POST /sync', ({ user, body }) => this.server.pushOps(user, body));
    this.addRoute('POST /sync/recovery', ({ user, body }) => this.server.offerRecords(user, body));
    this.addRoute('GET /trips', ({ user, query }) => this.server.listTrips(user.id, query.since));
    this.addRoute('GET /trips/:id', ({ user, params, query }) =>
      this.server.pullTrip(user.id, params.id, query.sinceVersion),
    );
  }

  /** Like `addPublicRoute`, but answers 401 without a valid access token. */
  addRoute(route: string, handleRequest: (request: HttpRequest & { user: User }) => unknown) {
    this.addPublicRoute(route, (request) =>
      handleRequest({
        ...request,
        user: getTokenUser(this.usersByAccessToken, request.accessToken),
      }),
    );
  }

  createAuthResponse(author: Author): AuthResponse {
    const auth = { accessToken: createId(), refreshToken: createId(), user: this.addUser(author) };
    this.usersByAccessToken.set(auth.accessToken, auth.user);
    this.usersByRefreshToken.set(auth.refreshToken, auth.user);
    return auth;
  }

  expireAccessTokens() {
    this.usersByAccessToken.clear();
  }

  revokeAllTokens() {
    this.expireAccessTokens();
    this.usersByRefreshToken.clear();
  }

  /** Creates a trip on the server and returns its id. */
  addTrip(input: TripInput = {}, owner: Author = OWNER) {
    const { tripId, ops } = buildTripOps(input);
    this.commitOps(tripId, () => ops, owner);
    return tripId;
  }

  /** Edits a trip on the server now, as if `author` had synced from another phone. */
  commitOps(tripId: string, buildOps: (state: TripState) => Op[], author: Author = OWNER) {
    const appliedAt = new Date(this.getTime()).toISOString();
    const changeSet = createChangeSet({ tripId, appliedAt, ops: buildOps(this.getState(tripId)) });
    const { results } = this.server.pushOps(author, buildSyncRequest([changeSet], appliedAt));
    if (results[0].errorCode) {
      throw new Error(`The server rejected the change set with errorCode ${results[0].errorCode}`);
    }
  }

  getState(tripId: string) {
    return this.server.getTrip(tripId).state;
  }

  addUser(author: Author): User {
    const user = this.usersByEmail.get(author.email) ?? {
      provider: 'email',
      createdAt: CREATION_TIME,
      ...author,
    };
    this.usersByEmail.set(user.email, user);
    return user;
  }

  private signUp({ email, displayName }: EmailAuthRequest) {
    if (this.usersByEmail.has(email)) {
      throw new HttpError(409, 'email_taken');
    }
    return this.createAuthResponse({ id: createId(), email, displayName: displayName || email });
  }

  private signIn({ email, password }: EmailAuthRequest) {
    const user = this.usersByEmail.get(email);
    if (!user || password !== PASSWORD) {
      throw new HttpError(401, 'invalid_credentials');
    }
    return this.createAuthResponse(user);
  }

  private refreshSession(refreshToken: string) {
    const user = getTokenUser(this.usersByRefreshToken, refreshToken);
    if (this.usersByEmail.get(user.email) !== user) {
      throw new HttpError(401, 'account_deleted');
    }
    return this.createAuthResponse(user);
  }

  private addLinkRoutes() {
    this.addRoute('GET /trips/:id/links', () => ({ links: this.links }));
    this.addRoute('POST /trips/:id/links', ({ user, body: { kind, role = null } }) => {
      const id = createId();
      const expiryTime = this.getTime() + INVITE_TTL_DAYS * MS_PER_DAY;
      const expiresAt = kind === 'invite' ? new Date(expiryTime).toISOString() : null;
      const url = `https://api.example.com/${kind}/${id}`;
      this.links.push({ id, url, kind, role, creatorId: user.id, expiresAt });
      return this.links.at(-1);
    });
    this.addRoute('DELETE /trips/:id/links/:linkId', ({ params }) => {
      this.links = this.links.filter(({ id }) => id !== params.linkId);
    });
  }

  private addAccountRoutes() {
    this.addPublicRoute('POST /auth/email', ({ body }) =>
      body.mode === 'signUp' ? this.signUp(body) : this.signIn(body),
    );
    this.addPublicRoute('POST /auth/refresh', ({ body }) => this.refreshSession(body.refreshToken));
    this.addPublicRoute('POST /auth/sign-out', ({ body }) => {
      this.usersByRefreshToken.delete(body.refreshToken);
    });
    this.addRoute('GET /users/me', ({ user }) => user);
    this.addRoute('PATCH /users/me', ({ user, body }) => Object.assign(user, body));
    this.addRoute('DELETE /users/me', ({ user }) => {
      this.usersByEmail.delete(user.email);
      this.expireAccessTokens();
    });
  }
}

function getTokenUser(usersByToken: Map<string | undefined, User>, token: string | undefined) {
  const user = usersByToken.get(token);
  if (!user) {
    throw new HttpError(401, 'unauthorized');
  }
  return user;
}
