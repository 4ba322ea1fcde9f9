import type { AccountsServer } from './accounts-server.ts';

export const NEW_PASSWORD = 'a brand new password';

export function requestReset(server: AccountsServer, email: string) {
  return server.http.post('/auth/password-reset/request').send({ email });
}

export function confirmReset(
  server: AccountsServer,
  email: string,
  code: string,
  deviceId?: string,
) {
  return server.http
    .post('/auth/password-reset/confirm')
    .send({ email, code, password: NEW_PASSWORD, deviceId });
}

export async function receiveResetCode(server: AccountsServer, email: string) {
  await requestReset(server, email).expect(204);
  await server.waitForTasks();
  return server.getLatestCode(email);
}
