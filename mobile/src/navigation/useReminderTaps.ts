import { StackActions, useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';
import { usePlatform } from '../platform/PlatformContext';

/** Opens a tapped reminder's target above the current screen, so that an open form keeps its text. */
export function useReminderTaps(): void {
  const navigation = useNavigation();
  const { notifications } = usePlatform();
  useEffect(
    () =>
      notifications.subscribeToTaps(({ tripId, eventId }) =>
        navigation.dispatch(
          eventId === null
            ? StackActions.push('Todos', { tripId })
            : StackActions.push('EventDetail', { tripId, eventId }),
        ),
      ),
    [navigation, notifications],
  );
}
