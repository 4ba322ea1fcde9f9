import type { AuthResponse, User } from '@daybyday/core';
import pLimit from 'p-limit';
import type { AccessTokenSource } from '../api/client';
import { getApiErrorCode, UserFacingError } from '../api/errors';
import type { KeychainService } from '../platform/storage-services';

/** One sign-in. It keeps its identity across refreshes. */
interface SignIn {
  auth: AuthResponse;
  issuedAccessTokens: Set<string>;
  runningRefresh?: Promise<void>;
}

interface TokenStoreDependencies {
  keychain: KeychainService;
  requestRefresh: (refreshToken: string) => Promise<AuthResponse>;
  onRefreshRefused: () => Promise<void>;
  onAccountDeleted: (userId: string) => Promise<void>;
}

function createSignIn(auth: AuthResponse): SignIn {
  return { auth, issuedAccessTokens: new Set([auth.accessToken]) };
}

/** Holds the tokens and the user. A value is used only after the keychain has stored it. */
export class TokenStore implements AccessTokenSource {
  private readonly dependencies: TokenStoreDependencies;
  private readonly enqueueKeychainTask = pLimit(1);
  private signIn: SignIn | null = null;

  constructor(dependencies: TokenStoreDependencies) {
    this.dependencies = dependencies;
  }

  getAuth(): AuthResponse | null {
    return this.signIn?.auth ?? null;
  }

  getAccessToken(): string | null {
    return this.signIn?.auth.accessToken ?? null;
  }

  /** An unreadable keychain counts as empty, because signing in again is what repairs it. */
  restoreAuth(): Promise<AuthResponse | null> {
    return this.enqueueKeychainTask(async () => {
      try {
        const secret = await this.dependencies.keychain.readSecret();
        this.signIn = secret === null ? null : createSignIn(JSON.parse(secret));
      } catch {
        this.signIn = null;
      }
      return this.getAuth();
    });
  }

  saveAuth(auth: AuthResponse): Promise<void> {
    return this.enqueueKeychainTask(async () => {
      await this.dependencies.keychain.writeSecret(JSON.stringify(auth));
      this.signIn = createSignIn(auth);
    });
  }

  async saveUser(user: User): Promise<void> {
    if (this.signIn?.auth.user.id === user.id) {
      await this.updateSignIn(this.signIn, { user });
    }
  }

  deleteAuth(): Promise<void> {
    return this.enqueueKeychainTask(async () => {
      await this.dependencies.keychain.deleteSecret();
      this.signIn = null;
    });
  }

  /**
   * Concurrent callers share one request. Rejects if `rejectedAccessToken` is from an earlier
   * sign-in, so that one user's request is never repeated with another user's token.
   */
  async refreshAccessToken(rejectedAccessToken: string): Promise<string> {
    const { signIn } = this;
    if (signIn?.auth.accessToken === rejectedAccessToken) {
      signIn.runningRefresh ??= this.refreshSignIn(signIn).finally(() => {
        signIn.runningRefresh = undefined;
      });
      await signIn.runningRefresh;
    }
    if (!this.signIn?.issuedAccessTokens.has(rejectedAccessToken)) {
      throw new UserFacingError("You've been signed out.");
    }
    return this.signIn.auth.accessToken;
  }

  private async refreshSignIn(signIn: SignIn): Promise<void> {
    const { requestRefresh, onRefreshRefused, onAccountDeleted } = this.dependencies;
    try {
      await this.updateSignIn(signIn, await requestRefresh(signIn.auth.refreshToken));
    } catch (error) {
      const errorCode = this.signIn === signIn ? getApiErrorCode(error) : undefined;
      if (errorCode === 'unauthorized') {
        await onRefreshRefused();
      } else if (errorCode === 'account_deleted') {
        await onAccountDeleted(signIn.auth.user.id);
      }
      throw error;
    }
  }

  /** Does nothing if `signIn` has ended in the meantime. */
  private updateSignIn(signIn: SignIn, changes: Partial<AuthResponse>): Promise<void> {
    return this.enqueueKeychainTask(async () => {
      if (this.signIn === signIn) {
        const auth = { ...signIn.auth, ...changes };
        await this.dependencies.keychain.writeSecret(JSON.stringify(auth));
        signIn.auth = auth;
        signIn.issuedAccessTokens.add(auth.accessToken);
      }
    });
  }
}
