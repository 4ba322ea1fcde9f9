import type { NavigationAction } from '@react-navigation/native';
import Sparkles from 'lucide-react-native/icons/sparkles';
import type { ReactElement } from 'react';
import { Button } from '../../components';
import { resetToTabs } from '../../routes/actions';

export type StartMode = 'guide' | 'empty';

export interface StartButtonsProps {
  /** The mode in which the trip is being created. */
  busyMode: StartMode | undefined;
  onStart: (mode: StartMode) => void;
}

/** Returns the action that opens a trip which has just been created. */
export function resetToNewTrip(tripId: string, mode: StartMode): NavigationAction {
  const itinerary = { name: 'Itinerary', params: { tripId } } as const;
  const guide = { name: 'Guide', params: { tripId, shouldDraft: true } } as const;
  return mode === 'guide' ? resetToTabs(itinerary, guide) : resetToTabs(itinerary);
}

export function StartButtons({ busyMode, onStart }: StartButtonsProps): ReactElement {
  return (
    <>
      <Button
        label="Build with guide"
        icon={Sparkles}
        size="large"
        isDisabled={busyMode === 'empty'}
        isBusy={busyMode === 'guide'}
        onPress={() => onStart('guide')}
      />
      <Button
        label="Start empty"
        variant="outline"
        size="large"
        isDisabled={busyMode === 'guide'}
        isBusy={busyMode === 'empty'}
        onPress={() => onStart('empty')}
      />
    </>
  );
}
