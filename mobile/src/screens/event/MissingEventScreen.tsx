import { StackActions, useNavigation } from '@react-navigation/native';
import CalendarX from 'lucide-react-native/icons/calendar-x';
import type { ReactElement, ReactNode } from 'react';
import { Button, EmptyState, Screen } from '../../components';

export interface MissingEventScreenProps {
  tripId: string;
  children?: ReactNode;
}

export function MissingEventScreen({ tripId, children }: MissingEventScreenProps): ReactElement {
  const navigation = useNavigation();
  return (
    <Screen title="Event">
      {children}
      <EmptyState
        icon={CalendarX}
        tone="neutral"
        title="This event is gone"
        message="It's no longer part of the trip."
      >
        <Button
          label="Open the itinerary"
          onPress={() => navigation.dispatch(StackActions.popTo('Itinerary', { tripId }))}
        />
      </EmptyState>
    </Screen>
  );
}
