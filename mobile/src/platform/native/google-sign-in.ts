import { GoogleSignin } from '@react-native-google-signin/google-signin';
import { Platform } from 'react-native';
import Config from 'react-native-config';
import type { GoogleCredential, IdentityProvider } from '../device-services';

async function requestCredential(): Promise<GoogleCredential | null> {
  GoogleSignin.configure({
    webClientId: Config.GOOGLE_WEB_CLIENT_ID,
    iosClientId: Config.GOOGLE_IOS_CLIENT_ID,
  });
  await GoogleSignin.hasPlayServices();
  const response = await GoogleSignin.signIn();
  if (response.type === 'cancelled') {
    return null;
  }
  // Otherwise Android reuses this account at the next sign-in without offering a choice.
  await GoogleSignin.signOut();
  if (!response.data.idToken) {
    throw new Error('Google returned no idToken; GOOGLE_WEB_CLIENT_ID must name a web client');
  }
  return { identityToken: response.data.idToken };
}

export function createGoogleSignIn(): IdentityProvider<GoogleCredential> {
  const iosSettings = [Config.GOOGLE_IOS_CLIENT_ID, Config.GOOGLE_IOS_URL_SCHEME];
  const requiredSettings = [
    Config.GOOGLE_WEB_CLIENT_ID,
    ...(Platform.OS === 'ios' ? iosSettings : []),
  ];
  return { isAvailable: requiredSettings.every(Boolean), requestCredential };
}
