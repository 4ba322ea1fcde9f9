import type {
  AccountExport,
  EmailChangeRequest,
  EmailConfirmationRequest,
  PasswordChangeRequest,
  User,
} from '@daybyday/core';
import type { AxiosInstance } from 'axios';

export async function fetchAccountExport(apiClient: AxiosInstance): Promise<AccountExport> {
  const response = await apiClient.get<AccountExport>('/users/me/export');
  return response.data;
}

export async function fetchCurrentUser(apiClient: AxiosInstance): Promise<User> {
  return (await apiClient.get<User>('/users/me')).data;
}

export async function changePassword(
  apiClient: AxiosInstance,
  request: PasswordChangeRequest,
): Promise<void> {
  await apiClient.put('/users/me/password', request);
}

export async function requestEmailChange(
  apiClient: AxiosInstance,
  request: EmailChangeRequest,
): Promise<void> {
  await apiClient.post('/users/me/email', request);
}

export async function resendEmailCode(apiClient: AxiosInstance): Promise<void> {
  await apiClient.post('/users/me/email/resend');
}

export async function confirmEmail(
  apiClient: AxiosInstance,
  request: EmailConfirmationRequest,
): Promise<User> {
  return (await apiClient.post<User>('/users/me/email/confirm', request)).data;
}
