import { createId } from '@daybyday/core';
import type {
  AppleCredential,
  GoogleCredential,
  IdentityProvider,
} from '../../../mobile/src/platform/device-services';
import { showDialog } from './dialogs';
import { createElement } from './dom';

const ISSUER_URL: string | undefined = import.meta.env.VITE_ISSUER_URL;
const DIALOG_TITLES = { apple: 'Apple test account', google: 'Google test account' };

type IssuedTokens = Pick<AppleCredential, 'identityToken' | 'authorizationCode'>;

async function requestTokens(
  provider: 'apple' | 'google',
  nonce?: string,
): Promise<IssuedTokens | null> {
  const emailInput = createElement('input', { type: 'email', required: true });
  const answer = await showDialog(
    {
      title: DIALOG_TITLES[provider],
      message: 'Any address works. Nothing leaves this computer.',
      actions: [{ label: 'Continue', value: 'continue' }],
    },
    [createElement('label', {}, 'Email address', emailInput)],
  );
  if (answer === null) {
    return null;
  }
  const response = await fetch(`${ISSUER_URL}/identity-tokens`, {
    method: 'POST',
    headers: { 'Content-Type': 'application/json' },
    body: JSON.stringify({ provider, email: emailInput.value, nonce }),
  });
  if (!response.ok) {
    throw new Error(`POST ${response.url} returned status ${response.status}`);
  }
  return response.json();
}

export const appleSignIn: IdentityProvider<AppleCredential> = {
  isAvailable: Boolean(ISSUER_URL),
  async requestCredential() {
    const nonce = createId();
    const tokens = await requestTokens('apple', nonce);
    return tokens && { ...tokens, nonce };
  },
};

export const googleSignIn: IdentityProvider<GoogleCredential> = {
  isAvailable: Boolean(ISSUER_URL),
  async requestCredential() {
    const tokens = await requestTokens('google');
    return tokens && { identityToken: tokens.identityToken };
  },
};
