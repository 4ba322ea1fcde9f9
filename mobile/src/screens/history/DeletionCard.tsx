import {
  buildRestoreDeletionOps,
  getDayRemoval,
  getRecordLabel,
  type Entity,
  type HistoryChange,
  type TripState,
} from '@daybyday/core';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button, Card, Row, Stack, Text, useRunAction } from '../../components';
import { capitalizeText, joinDetails, type ChangeDescription } from '../../format';
import { useCommitChangeSet } from '../../hooks/edit-hooks';
import { getAcceptedOps } from '../../hooks/get-accepted-ops';
import { useTripState } from '../../hooks/open-trip-hooks';
import { useCanEdit } from '../../hooks/trip-list-hooks';
import { RADII, useTheme } from '../../theme';
import { PhotoImage } from '../photos/PhotoImage';
import type { ChangeText } from './useChangeText';

export interface DeletionCardProps {
  deletion: HistoryChange;
  text: ChangeText;
}

/** The screen that a restored record returns to, unless that is the itinerary. */
const SCREEN_NAMES: Partial<Record<Entity, string>> = {
  place: 'Saved places',
  packingItem: 'Packing',
  todo: 'To-dos',
  expense: 'Budget',
  namedTraveller: 'People',
  photo: 'Photos',
};

function describeRestoration(state: TripState, deletion: HistoryChange): ChangeDescription {
  const { entity, record, changeSetId } = deletion;
  return entity === 'day'
    ? { code: 'days_restored', count: getDayRemoval(state, changeSetId).days.length }
    : { code: 'record_restored', label: getRecordLabel(state, entity, record.id) };
}

export function DeletionCard({ deletion, text }: DeletionCardProps): ReactElement {
  const { entity, record, authorId, time } = deletion;
  const { colors } = useTheme();
  const state = useTripState(record.tripId);
  const canEdit = useCanEdit(record.tripId);
  const commitChangeSet = useCommitChangeSet(record.tripId);
  const runAction = useRunAction();
  const author = text.getAuthor(authorId);
  const { name, values } = text.describeDeletion(deletion);

  function restoreRecord(): Promise<unknown> {
    return commitChangeSet({
      description: describeRestoration(state, deletion),
      buildOps: (currentState) => getAcceptedOps(buildRestoreDeletionOps(currentState, deletion)),
    });
  }

  return (
    <Card gap="sm">
      <Row gap="md" accessible>
        {entity === 'photo' && (
          <View style={[styles.thumbnail, { backgroundColor: colors.background }]}>
            <PhotoImage photo={record} variant="thumbnail" />
          </View>
        )}
        <Stack isFlexible>
          <Text variant="bodyStrong">{capitalizeText(name)}</Text>
          <Text variant="caption" numberOfLines={3}>
            {joinDetails(SCREEN_NAMES[entity] ?? 'Itinerary', values)}
          </Text>
        </Stack>
      </Row>
      <Row>
        <Stack isFlexible accessible>
          <Text variant="caption">Deleted by {author.isUser ? 'you' : author.name}</Text>
          <Text variant="meta">{text.describeTime(time)}</Text>
        </Stack>
        {canEdit && (
          <Button
            label="Restore"
            aria-label={`Restore ${name}`}
            variant="tonal"
            onPress={() => runAction(restoreRecord)}
          />
        )}
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  thumbnail: { width: 56, height: 56, overflow: 'hidden', borderRadius: RADII.sm },
});
