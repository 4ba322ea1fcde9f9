import type { Place, PlaceInput } from '@daybyday/core';
import { memo, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Card, IconButton, IconTile, Stack, Text, Touchable } from '../../components';
import { getPlaceIcon } from '../../components/event';
import { getUncreditedDescription } from '../../format/describe-place';
import { useCanEdit } from '../../hooks/trip-list-hooks';
import { SPACING } from '../../theme';
import { useSaveButtonProps } from '../place/useSaveToggle';

export interface ExploreRowProps {
  tripId: string;
  place: PlaceInput;
  facts: string;
  /** The trip's copy of `place`, if that is saved. */
  savedPlace: Place | undefined;
  onOpen: (place: PlaceInput) => void;
}

export const ExploreRow = memo(function ExploreRow(props: ExploreRowProps): ReactElement {
  const { tripId, place, facts, savedPlace, onOpen } = props;
  const canEdit = useCanEdit(tripId);
  const saveProps = useSaveButtonProps(tripId, place, savedPlace);
  const caption = getUncreditedDescription(place) ?? place.address;
  return (
    <Card padding="rows" style={styles.card}>
      <Touchable style={styles.main} onPress={() => onOpen(place)}>
        <IconTile icon={getPlaceIcon(place)} />
        <Stack isFlexible style={styles.text}>
          <Text variant="bodyStrong">{place.name}</Text>
          {caption ? <Text variant="caption">{caption}</Text> : null}
          {facts !== '' && <Text variant="meta">{facts}</Text>}
        </Stack>
      </Touchable>
      {canEdit && <IconButton {...saveProps} variant={savedPlace ? 'tonal' : 'plain'} />}
    </Card>
  );
});

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    alignItems: 'flex-start',
    paddingLeft: SPACING.md,
    paddingRight: SPACING.sm,
  },
  main: { flex: 1, flexDirection: 'row', gap: SPACING.md, paddingVertical: SPACING.xs },
  text: { rowGap: 2 },
});
