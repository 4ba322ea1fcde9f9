import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { getErrorMessage } from '../../api/errors';
import { Banner, Button, Stack, Text } from '../../components';
import { useAppServices } from '../../context/AppServicesContext';
import { usePlatform } from '../../platform/PlatformContext';
import type { IdentityProvider } from '../../platform/device-services';
import { AppleLogo, GoogleLogo } from './ProviderLogos';

async function signInWithProvider<Credential>(
  provider: IdentityProvider<Credential>,
  signIn: (credential: Credential) => Promise<void>,
): Promise<void> {
  const credential = await provider.requestCredential();
  if (credential) {
    await signIn(credential);
  }
}

export function ProviderButtons(): ReactElement | null {
  const { appleSignIn, googleSignIn } = usePlatform();
  const { session } = useAppServices();
  const {
    mutate: signIn,
    variables: providerName,
    isPending,
    error,
  } = useMutation({
    mutationFn: (name: 'apple' | 'google') =>
      name === 'apple'
        ? signInWithProvider(appleSignIn, (credential) => session.signInWithApple(credential))
        : signInWithProvider(googleSignIn, (credential) => session.signInWithGoogle(credential)),
  });

  if (!appleSignIn.isAvailable && !googleSignIn.isAvailable) {
    return null;
  }
  return (
    <Stack gap="sm">
      {appleSignIn.isAvailable && (
        <Button
          label="Continue with Apple"
          icon={AppleLogo}
          variant="inverse"
          size="large"
          isBusy={isPending && providerName === 'apple'}
          isDisabled={isPending}
          onPress={() => signIn('apple')}
        />
      )}
      {googleSignIn.isAvailable && (
        <Button
          label="Continue with Google"
          icon={GoogleLogo}
          variant="outline"
          size="large"
          isBusy={isPending && providerName === 'google'}
          isDisabled={isPending}
          onPress={() => signIn('google')}
        />
      )}
      {error && <Banner tone="error" message={getErrorMessage(error)} />}
      <Text variant="meta" align="center">
        or with email
      </Text>
    </Stack>
  );
}
