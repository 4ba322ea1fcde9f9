import { StackActions, useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';
import { usePlatform } from '../platform/PlatformContext';

/** Opens what another app shares. The platform holds a share that arrives before the sign-in. */
export function useIncomingShares(): void {
  const navigation = useNavigation();
  const { shares } = usePlatform();
  useEffect(
    () =>
      shares.subscribeToIncomingShares((share) =>
        navigation.dispatch(StackActions.push('ShareTarget', { share })),
      ),
    [navigation, shares],
  );
}
