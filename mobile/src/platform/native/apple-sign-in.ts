import { createId } from '@daybyday/core';
import { appleAuth, appleAuthAndroid } from '@invertase/react-native-apple-authentication';
import { Platform } from 'react-native';
import Config from 'react-native-config';
import type { AppleCredential, IdentityProvider } from '../device-services';

interface Authorization {
  identityToken?: string | null;
  authorizationCode: string | null;
  nameParts: (string | null | undefined)[];
}

async function authorizeOnIos(nonce: string): Promise<Authorization> {
  const { identityToken, authorizationCode, fullName } = await appleAuth.performRequest({
    requestedOperation: appleAuth.Operation.LOGIN,
    requestedScopes: [appleAuth.Scope.FULL_NAME, appleAuth.Scope.EMAIL],
    nonce,
  });
  return {
    identityToken,
    authorizationCode,
    nameParts: [fullName?.givenName, fullName?.familyName],
  };
}

async function authorizeOnAndroid(nonce: string): Promise<Authorization> {
  appleAuthAndroid.configure({
    clientId: Config.APPLE_SERVICES_ID ?? '',
    redirectUri: Config.APPLE_REDIRECT_URI ?? '',
    nonce,
  });
  const { id_token: identityToken, code, user } = await appleAuthAndroid.signIn();
  return {
    identityToken,
    authorizationCode: code,
    nameParts: [user?.name?.firstName, user?.name?.lastName],
  };
}

/** iOS reports a cancellation in the error's code, and Android in its message. */
function isCancellation(error: unknown): boolean {
  const { code, message } = error as { code?: string; message?: string };
  return Platform.OS === 'ios'
    ? code === appleAuth.Error.CANCELED
    : message === appleAuthAndroid.Error.SIGNIN_CANCELLED;
}

async function requestCredential(): Promise<AppleCredential | null> {
  // The library hashes the nonce itself on both platforms.
  const nonce = createId();
  const requestAuthorization = Platform.OS === 'ios' ? authorizeOnIos : authorizeOnAndroid;
  try {
    const { identityToken, authorizationCode, nameParts } = await requestAuthorization(nonce);
    if (!identityToken || !authorizationCode) {
      throw new Error('Apple returned no identityToken or no authorizationCode');
    }
    const displayName = nameParts.filter(Boolean).join(' ') || undefined;
    return { identityToken, authorizationCode, nonce, displayName };
  } catch (error) {
    if (isCancellation(error)) {
      return null;
    }
    throw error;
  }
}

export function createAppleSignIn(): IdentityProvider<AppleCredential> {
  const hasWebFlowSettings = Boolean(Config.APPLE_SERVICES_ID && Config.APPLE_REDIRECT_URI);
  return { isAvailable: Platform.OS === 'ios' || hasWebFlowSettings, requestCredential };
}
