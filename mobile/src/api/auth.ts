import type {
  AppleAuthRequest,
  AuthResponse,
  EmailAuthRequest,
  GoogleAuthRequest,
  PasswordResetRequest,
  RefreshTokenRequest,
  ResetCodeRequest,
  User,
  UserUpdateRequest,
} from '@daybyday/core';
import type { AxiosInstance } from 'axios';
import { getApiErrorCode } from './errors';

/** The request body of each route under `/auth` that issues tokens. */
export interface TokenRequestByRoute {
  email: EmailAuthRequest;
  apple: AppleAuthRequest;
  google: GoogleAuthRequest;
  refresh: RefreshTokenRequest;
  'password-reset/confirm': PasswordResetRequest;
}

export async function requestTokens<Route extends keyof TokenRequestByRoute>(
  apiClient: AxiosInstance,
  route: Route,
  request: TokenRequestByRoute[Route],
): Promise<AuthResponse> {
  return (await apiClient.post<AuthResponse>(`/auth/${route}`, request)).data;
}

export async function requestResetCode(
  apiClient: AxiosInstance,
  request: ResetCodeRequest,
): Promise<void> {
  await apiClient.post('/auth/password-reset/request', request);
}

export async function revokeRefreshToken(
  apiClient: AxiosInstance,
  refreshToken: string,
): Promise<void> {
  await apiClient.post('/auth/sign-out', { refreshToken });
}

export async function updateCurrentUser(
  apiClient: AxiosInstance,
  request: UserUpdateRequest,
): Promise<User> {
  return (await apiClient.patch<User>('/users/me', request)).data;
}

/** Repeats an unanswered request once. If the first one arrived, the repeat rejects with `account_deleted`. */
export async function deleteCurrentUser(apiClient: AxiosInstance): Promise<void> {
  try {
    await apiClient.delete('/users/me');
  } catch (error) {
    if (getApiErrorCode(error)) {
      throw error;
    }
    await apiClient.delete('/users/me');
  }
}
