import { useNavigation } from '@react-navigation/native';
import Plus from 'lucide-react-native/icons/plus';
import Sun from 'lucide-react-native/icons/sun';
import type { ReactElement } from 'react';
import { Button, EmptyState, LoadingState, Screen } from '../../components';
import { useIsFirstSyncRunning } from '../../hooks/sync-hooks';

export function NoTripAhead(): ReactElement {
  const { navigate } = useNavigation();
  const isFirstSyncRunning = useIsFirstSyncRunning();
  return (
    <Screen title="Today">
      {isFirstSyncRunning ? (
        <LoadingState message="Looking for your next trip" />
      ) : (
        <EmptyState
          icon={Sun}
          title="No trip coming up"
          message="On a trip, this is where you see what's next, when to leave and which code to show."
        >
          <Button
            label="Plan a trip"
            icon={Plus}
            size="large"
            onPress={() => navigate('NewTrip')}
          />
          <Button
            label="Join a trip"
            variant="text"
            size="large"
            onPress={() => navigate('JoinTrip')}
          />
        </EmptyState>
      )}
    </Screen>
  );
}
