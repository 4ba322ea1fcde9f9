import type { ExploreArea } from '@daybyday/core';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import MapPin from 'lucide-react-native/icons/map-pin';
import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Button, Icon, SelectSheet } from '../../components';
import { describeArea } from './describe-area';

export interface AreaButtonProps {
  areas: ExploreArea[];
  area: ExploreArea;
  onChange: (areaId: string) => void;
}

export function AreaButton({ areas, area, onChange }: AreaButtonProps): ReactElement {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <Button
        label={area.name}
        aria-label={`Destination, ${area.name}`}
        icon={MapPin}
        variant="surface"
        trailing={<Icon icon={ChevronDown} color="textSecondary" size={18} />}
        style={styles.button}
        onPress={() => setIsOpen(true)}
      />
      <SelectSheet
        isOpen={isOpen}
        title="Where to explore"
        options={areas.map((option) => ({
          value: option.id,
          label: option.name,
          description: describeArea(option),
        }))}
        value={area.id}
        onChange={onChange}
        onClose={() => setIsOpen(false)}
      />
    </>
  );
}

const styles = StyleSheet.create({
  button: { flexShrink: 1 },
});
