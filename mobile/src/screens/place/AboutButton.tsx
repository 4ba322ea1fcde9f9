import type { PlaceInput } from '@daybyday/core';
import Info from 'lucide-react-native/icons/info';
import type { ReactElement } from 'react';
import { IconButton } from '../../components';

export interface AboutButtonProps {
  place: PlaceInput;
  onOpen: (place: PlaceInput) => void;
}

export function AboutButton({ place, onOpen }: AboutButtonProps): ReactElement {
  return (
    <IconButton
      icon={Info}
      label={`About ${place.name}`}
      variant="plain"
      onPress={() => onOpen(place)}
    />
  );
}
