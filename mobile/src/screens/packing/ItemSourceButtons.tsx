import { useNavigation } from '@react-navigation/native';
import Copy from 'lucide-react-native/icons/copy';
import Lightbulb from 'lucide-react-native/icons/lightbulb';
import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Button, Row, SelectSheet } from '../../components';
import { useFormatters } from '../../format';
import { useTrips } from '../../hooks/trip-list-hooks';

export interface ItemSourceButtonsProps {
  tripId: string;
}

/** Opens the suggestions, or the list of another trip if the user has one. */
export function ItemSourceButtons({ tripId }: ItemSourceButtonsProps): ReactElement {
  const navigation = useNavigation();
  const { formatDateRange } = useFormatters();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const otherTrips = useTrips()
    .filter(({ id }) => id !== tripId)
    .reverse();
  return (
    <Row shouldWrap>
      <Button
        label="Suggest items"
        icon={Lightbulb}
        variant="tonal"
        size="compact"
        style={styles.button}
        onPress={() => navigation.navigate('PackingSuggestions', { tripId })}
      />
      {otherTrips.length > 0 && (
        <Button
          label="Reuse a list"
          icon={Copy}
          variant="outline"
          size="compact"
          style={styles.button}
          onPress={() => setIsSheetOpen(true)}
        />
      )}
      {isSheetOpen && (
        <SelectSheet
          isOpen
          title="From which trip?"
          options={otherTrips.map(({ id, title, startDate, endDate }) => ({
            value: id,
            label: title,
            description: formatDateRange(startDate, endDate, { hasYear: true }),
          }))}
          value={null}
          onChange={(sourceTripId) => navigation.navigate('PackingReuse', { tripId, sourceTripId })}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </Row>
  );
}

const styles = StyleSheet.create({ button: { flexGrow: 1 } });
