import {
  buildAddVoteOps,
  buildRemoveVoteOps,
  getPlaceKey,
  groupVotersByPlace,
  hasCompanions,
  type PlaceInput,
  type TripMember,
} from '@daybyday/core';
import Heart from 'lucide-react-native/icons/heart';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { formatList } from '../../format';
import { useCommitChangeSet } from '../../hooks/edit-hooks';
import { useTripState } from '../../hooks/open-trip-hooks';
import { useUser } from '../../hooks/session-hooks';
import { useCanEdit } from '../../hooks/trip-list-hooks';
import { Button } from '../Button';
import { Icon } from '../Icon';
import { Row } from '../Stack';
import { Text } from '../Text';
import { useRunAction } from '../toast/useRunAction';

export interface PlaceVotesProps {
  tripId: string;
  place: PlaceInput;
}

function describeVoters(hasVoted: boolean, otherVoters: TripMember[]): string {
  const otherNames = otherVoters.map(({ displayName }) => displayName).sort();
  const names = hasVoted ? ['You', ...otherNames] : otherNames;
  if (names.length === 1) {
    return `${names[0]} ${hasVoted ? 'want' : 'wants'} to go`;
  }
  return `${formatList(names)} want to go`;
}

/** Who wants to go to `place`, and an editor's own vote. A solo traveller sees nothing. */
export function PlaceVotes({ tripId, place }: PlaceVotesProps): ReactElement | null {
  const state = useTripState(tripId);
  const userId = useUser().id;
  const canEdit = useCanEdit(tripId);
  const commitChangeSet = useCommitChangeSet(tripId);
  const runAction = useRunAction();
  const voters = Array.from(groupVotersByPlace(state).get(getPlaceKey(place)) ?? []);
  const otherVoters = voters.filter((voter) => voter.userId !== userId);
  const hasVoted = otherVoters.length < voters.length;

  if (!hasCompanions(state) || (!canEdit && voters.length === 0)) {
    return null;
  }

  function toggleVote(): Promise<unknown> {
    const buildVoteOps = hasVoted ? buildRemoveVoteOps : buildAddVoteOps;
    return commitChangeSet({
      description: { code: 'vote_changed', name: place.name, isRemoved: hasVoted },
      buildOps: (currentState) => buildVoteOps(currentState, place, userId),
    });
  }

  return (
    <Row shouldWrap={canEdit} style={styles.row}>
      {canEdit ? (
        <Button
          label="Want to go"
          role="checkbox"
          aria-label={`Want to go: ${place.name}`}
          aria-checked={hasVoted}
          icon={Heart}
          variant={hasVoted ? 'primary' : 'outline'}
          onPress={() => runAction(toggleVote)}
        />
      ) : (
        <Icon icon={Heart} color="accent" size={18} />
      )}
      {voters.length > 0 && (
        <Text variant="caption" style={styles.voters}>
          {describeVoters(hasVoted, otherVoters)}
        </Text>
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { maxWidth: '100%' },
  voters: { flexShrink: 1 },
});
