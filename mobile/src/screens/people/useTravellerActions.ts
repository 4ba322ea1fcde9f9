import { buildTravellerOps, type Fields, type Participant } from '@daybyday/core';
import { useRunAction } from '../../components';
import type { ChangeDescription } from '../../format';
import { formatParticipantName } from '../../format/describe-participant';
import { useMentionDebts } from '../../hooks/debt-hooks';
import { useCommitChangeSet } from '../../hooks/edit-hooks';
import { useConfirm } from '../../hooks/useConfirm';
import { useParticipants } from '../../hooks/useParticipants';

export interface TravellerActions {
  claimName(traveller: Participant, memberId: string): Promise<void>;
  releaseName(traveller: Participant): Promise<void>;
  /** Asks first. */
  removeTraveller(traveller: Participant): Promise<void>;
}

/** Each action shows a toast if it fails. */
export function useTravellerActions(tripId: string): TravellerActions {
  const commitChangeSet = useCommitChangeSet(tripId);
  const runAction = useRunAction();
  const confirmAction = useConfirm();
  const mentionDebts = useMentionDebts(tripId);
  const { getName } = useParticipants(tripId);

  function saveValues(
    { id }: Participant,
    values: Partial<Fields<'namedTraveller'>>,
    description: ChangeDescription,
  ): Promise<void> {
    return runAction(() =>
      commitChangeSet({ description, buildOps: (state) => buildTravellerOps(state, id, values) }),
    );
  }

  return {
    claimName: (traveller, claimedByMemberId) => {
      const names = {
        name: formatParticipantName(traveller),
        memberName: getName(claimedByMemberId),
      };
      return saveValues(traveller, { claimedByMemberId }, { code: 'name_claimed', ...names });
    },
    releaseName: (traveller) => {
      const name = formatParticipantName(traveller);
      return saveValues(traveller, { claimedByMemberId: null }, { code: 'name_released', name });
    },
    removeTraveller: async (traveller) => {
      const name = formatParticipantName(traveller);
      const confirmation = {
        title: `Remove ${name}?`,
        message: 'Their expenses stay in the budget, and new ones leave them out.',
        confirmLabel: 'Remove',
      };
      if (await confirmAction(mentionDebts(confirmation, traveller.id))) {
        await saveValues(traveller, { isRemoved: true }, { code: 'traveller_removed', name });
      }
    },
  };
}
