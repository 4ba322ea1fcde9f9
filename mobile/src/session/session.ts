import type {
  AppleAuthRequest,
  EmailAuthRequest,
  EmailConfirmationRequest,
  GoogleAuthRequest,
  PasswordResetRequest,
  User,
  UserUpdateRequest,
} from '@daybyday/core';
import { createStore } from 'zustand/vanilla';
import { shallow } from 'zustand/vanilla/shallow';
import pLimit from 'p-limit';
import {
  deleteCurrentUser,
  requestTokens,
  revokeRefreshToken,
  updateCurrentUser,
  type TokenRequestByRoute,
} from '../api/auth';
import { getApiErrorCode, getErrorMessage, UserFacingError } from '../api/errors';
import { confirmEmail, fetchCurrentUser } from '../api/users';
import type { TokenStore } from './token-store';
import {
  deleteUserData,
  openUserData,
  type UserData,
  type UserDataDependencies,
} from './user-data';

export interface SignedInState {
  status: 'signedIn';
  user: User;
  userData: UserData;
}

export type SessionState =
  | { status: 'loading' }
  /** `isExpired` is true if the server ended the sign-in. */
  | { status: 'signedOut'; isExpired: boolean }
  /** The user's database could not be opened. */
  | { status: 'failed'; errorMessage: string }
  | SignedInState;

interface SessionDependencies extends UserDataDependencies {
  tokens: TokenStore;
}

const UNCONFIRMED_DELETION_MESSAGE =
  "No answer from the server, so your account may or may not be deleted. If it is, you'll be signed out when you reconnect.";

export function getSignedInState(state: SessionState): SignedInState {
  if (state.status !== 'signedIn') {
    throw new Error(`Session status must be signedIn, received ${state.status}`);
  }
  return state;
}

/** Opens a user's stores on sign-in and closes them on sign-out. Unsynced edits stay stored. */
export class Session {
  readonly store = createStore<SessionState>(() => ({ status: 'loading' }));
  private readonly dependencies: SessionDependencies;
  private readonly enqueueTransition = pLimit(1);

  constructor(dependencies: SessionDependencies) {
    this.dependencies = dependencies;
  }

  /** Needs no connection: a stored sign-in stays valid until the server refuses its refresh. */
  restoreSession(): Promise<void> {
    const { tokens, settings } = this.dependencies;
    return this.enqueueTransition(async () => {
      const [auth] = await Promise.all([tokens.restoreAuth(), settings.persist.rehydrate()]);
      if (auth) {
        settings.getState().initializeReminders(auth.user.id, true);
        await this.enterSignedInState(auth.user);
      } else {
        await this.enterState({ status: 'signedOut', isExpired: false });
      }
    });
  }

  /** Closes the stores and keeps the sign-in, for when the app unmounts. */
  suspendSession(): Promise<void> {
    return this.enqueueTransition(() => this.enterState({ status: 'loading' }));
  }

  signInWithEmail(request: EmailAuthRequest): Promise<void> {
    const deviceId = this.dependencies.settings.getState().ensureDeviceId();
    return this.signIn('email', { ...request, deviceId });
  }

  signInWithApple(request: AppleAuthRequest): Promise<void> {
    return this.signIn('apple', request);
  }

  signInWithGoogle(request: GoogleAuthRequest): Promise<void> {
    return this.signIn('google', request);
  }

  /** Sets the new password and signs in with it. */
  resetPassword(request: PasswordResetRequest): Promise<void> {
    const deviceId = this.dependencies.settings.getState().ensureDeviceId();
    return this.signIn('password-reset/confirm', { ...request, deviceId });
  }

  async updateUser(request: UserUpdateRequest): Promise<void> {
    await this.saveUser(await updateCurrentUser(this.dependencies.apiClient, request));
  }

  async confirmEmail(request: EmailConfirmationRequest): Promise<void> {
    await this.saveUser(await confirmEmail(this.dependencies.apiClient, request));
  }

  /** Reads what another phone, or the holder of the user's address, has changed. */
  async refreshUser(): Promise<User> {
    const user = await fetchCurrentUser(this.dependencies.apiClient);
    await this.saveUser(user);
    return user;
  }

  async signOut(): Promise<void> {
    const { apiClient, tokens } = this.dependencies;
    const auth = tokens.getAuth();
    await this.endSession({ isExpired: false });
    if (auth) {
      // Signing out must work offline. An unrevoked token is no longer stored anywhere, and expires.
      revokeRefreshToken(apiClient, auth.refreshToken).catch(() => {});
    }
  }

  /** Deletes the account on the server, then everything that this device holds of it. */
  async deleteAccount(): Promise<void> {
    const { user } = getSignedInState(this.store.getState());
    try {
      await deleteCurrentUser(this.dependencies.apiClient);
    } catch (error) {
      const errorCode = getApiErrorCode(error);
      if (errorCode !== 'account_deleted') {
        throw errorCode ? error : new UserFacingError(UNCONFIRMED_DELETION_MESSAGE, error);
      }
    }
    await this.deleteLocalAccount(user.id);
  }

  /** Deletes the tokens last, so that after an interruption the next refresh starts this again. */
  deleteLocalAccount(userId: string): Promise<void> {
    const { platform, settings, tokens } = this.dependencies;
    return this.enqueueTransition(async () => {
      await this.enterState({ status: 'signedOut', isExpired: false });
      settings.getState().deleteUserSettings(userId);
      await deleteUserData(platform, userId);
      await tokens.deleteAuth();
    });
  }

  /** Ends the sign-in on this device only. */
  endSession({ isExpired }: { isExpired: boolean }): Promise<void> {
    const { settings, tokens } = this.dependencies;
    return this.enqueueTransition(async () => {
      const auth = tokens.getAuth();
      if (auth && isExpired) {
        settings.getState().setEndedSignIn(auth.user.id, auth.accessToken);
      }
      await tokens.deleteAuth();
      await this.enterState({ status: 'signedOut', isExpired });
    });
  }

  private async signIn<Route extends keyof TokenRequestByRoute>(
    route: Route,
    request: TokenRequestByRoute[Route],
  ): Promise<void> {
    const { endedSignIns, setEndedSignIn } = this.dependencies.settings.getState();
    const earlierAccessTokens = endedSignIns.map(({ accessToken }) => accessToken);
    const body = earlierAccessTokens.length > 0 ? { ...request, earlierAccessTokens } : request;
    const auth = await requestTokens(this.dependencies.apiClient, route, body);
    setEndedSignIn(auth.user.id, null);
    await this.enqueueTransition(async () => {
      await this.leaveSignedInState();
      await this.dependencies.tokens.saveAuth(auth);
      await this.enterSignedInState(auth.user);
    });
  }

  private async saveUser(user: User): Promise<void> {
    await this.dependencies.tokens.saveUser(user);
    this.store.setState((state) =>
      state.status === 'signedIn' && state.user.id === user.id && !shallow(state.user, user)
        ? { ...state, user }
        : state,
    );
  }

  private async leaveSignedInState(): Promise<void> {
    if (this.store.getState().status === 'signedIn') {
      await this.enterState({ status: 'loading' });
    }
  }

  private async enterSignedInState(user: User): Promise<void> {
    await this.leaveSignedInState();
    try {
      const userData = await openUserData(this.dependencies, user);
      const hasStoredTrips = userData.trips.store.getState().summaries.length > 0;
      this.dependencies.settings.getState().initializeReminders(user.id, hasStoredTrips);
      await this.enterState({ status: 'signedIn', user, userData });
    } catch (error) {
      await this.enterState({ status: 'failed', errorMessage: getErrorMessage(error) });
    }
  }

  private async enterState(state: SessionState): Promise<void> {
    const previousState = this.store.getState();
    this.store.setState(state, true);
    if (previousState.status === 'signedIn') {
      // Every write is already committed, so a connection that fails to close loses nothing.
      await previousState.userData.closeStores().catch(() => {});
    }
  }
}
