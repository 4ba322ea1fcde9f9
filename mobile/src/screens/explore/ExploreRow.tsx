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
  plannedText: string | undefined;
  /** The trip's copy of `place`, if that is saved. */
  savedPlace: Place | undefined;
  onOpen: (place: PlaceInput) => void;
}

export const ExploreRow = memo(function ExploreRow(props: ExploreRowProps): ReactElement {
  const { tripId, place, facts, plannedText, savedPlace, onOpen } = props;
  const canEdit = useCanEdit(tripId);
  const saveProps = useSaveButtonProps(tripId, place, savedPlace);
  const caption = getUncreditedDescription(place) ?? place.address;
  return (
    <Card padding="rows" style={styles.card}>
      <Touchable style={styles.main} onPress={() => onOpen(place)}>
        <IconTile icon={getPlaceIcon(place)} />
        <Stack isFlexible style={styles.text}>
          <Text variant="bodyStrong" style={styles.name}>
            {place.name}
          </Text>
          {caption ? <Text variant="caption">{caption}</Text> : null}
          {facts !== '' && <Text variant="meta">{facts}</Text>}
          {plannedText && (
            <Text variant="meta" color="accent">
              {plannedText}
            </Text>
          )}
        </Stack>
      </Touchable>
      {canEdit && (
        <IconButton {...saveProps} variant={savedPlace ? 'text' : 'plain'} style={styles.save} />
      )}
    </Card>
  );
});

const styles = StyleSheet.create({
  card: { paddingHorizontal: SPACING.md },
  main: { flex: 1, flexDirection: 'row', gap: SPACING.md, paddingVertical: SPACING.xs },
  text: { rowGap: 2 },
  // Only the name gives way to the Save button, so that the lines below it have the card's width.
  name: { paddingRight: SPACING.xxl, paddingBottom: 2 },
  save: { position: 'absolute', top: 0, right: SPACING.xs },
});
