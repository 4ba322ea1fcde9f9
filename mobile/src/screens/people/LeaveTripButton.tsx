import type { TripMember } from '@daybyday/core';
import { useNavigation } from '@react-navigation/native';
import LogOut from 'lucide-react-native/icons/log-out';
import type { ReactElement } from 'react';
import { removeMember } from '../../api/members';
import { Button, useBusyAction } from '../../components';
import { useMentionDebts } from '../../hooks/debt-hooks';
import { useConfirm } from '../../hooks/useConfirm';
import { resetToTabs } from '../../routes/actions';
import { useMemberRequest } from './useMemberRequest';

export interface LeaveTripButtonProps {
  ownMember: TripMember;
  tripTitle: string;
  isDisabled: boolean;
}

export function LeaveTripButton({
  ownMember,
  tripTitle,
  isDisabled,
}: LeaveTripButtonProps): ReactElement {
  const navigation = useNavigation();
  const confirmAction = useConfirm();
  const mentionDebts = useMentionDebts(ownMember.tripId);
  const sendMemberRequest = useMemberRequest(ownMember.tripId);
  const { runAction, isBusy } = useBusyAction();

  async function leaveTrip(): Promise<void> {
    const confirmation = {
      title: `Leave “${tripTitle}”?`,
      message: "The trip leaves this phone, and you'll need a new invite to come back.",
      confirmLabel: 'Leave',
    };
    if (await confirmAction(mentionDebts(confirmation, ownMember.id))) {
      await sendMemberRequest(
        (apiClient) => removeMember(apiClient, ownMember),
        `You left ${tripTitle}`,
      );
      navigation.dispatch(resetToTabs());
    }
  }

  return (
    <Button
      label="Leave trip"
      icon={LogOut}
      variant="destructive"
      size="large"
      isBusy={isBusy}
      isDisabled={isDisabled}
      onPress={() => runAction(leaveTrip)}
    />
  );
}
