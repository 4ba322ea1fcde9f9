import type { TripMember } from '@daybyday/core';
import { useState, type ReactElement } from 'react';
import { ActionMenu, Avatar, ListRow, useBusyAction } from '../../components';
import { capitalizeText, formatEmail, joinDetails } from '../../format';
import { useMentionDebts } from '../../hooks/debt-hooks';
import { useConfirm } from '../../hooks/useConfirm';
import { useUser } from '../../hooks/session-hooks';
import { listMemberCommands, type MemberCommand } from './member-commands';
import { getMemberName } from './member-text';
import { useMemberRequest } from './useMemberRequest';

export interface MemberRowProps {
  member: TripMember;
  canManageMembers: boolean;
}

export function MemberRow({ member, canManageMembers }: MemberRowProps): ReactElement {
  const isCurrentUser = member.userId === useUser().id;
  const sendMemberRequest = useMemberRequest(member.tripId);
  const confirmAction = useConfirm();
  const mentionDebts = useMentionDebts(member.tripId);
  const { runAction, isBusy } = useBusyAction();
  const [isMenuOpen, setIsMenuOpen] = useState(false);
  const name = getMemberName(member);
  const isPending = member.status === 'pending';
  const hasMenu = canManageMembers && !isCurrentUser;

  async function runCommand({
    confirmation,
    isDestructive,
    sendRequest,
    successMessage,
  }: MemberCommand): Promise<void> {
    const question =
      confirmation && isDestructive ? mentionDebts(confirmation, member.id) : confirmation;
    if (!question || (await confirmAction(question))) {
      await sendMemberRequest(sendRequest, successMessage);
    }
  }

  return (
    <>
      <ListRow
        title={isCurrentUser ? `${name} (you)` : name}
        subtitle={isPending ? undefined : formatEmail(member.inviteEmail)}
        meta={joinDetails(capitalizeText(member.role), isPending && 'Invite pending')}
        leading={<Avatar name={name} tone={isPending ? 'neutral' : 'accent'} />}
        hasChevron={hasMenu}
        isDisabled={isBusy}
        onPress={hasMenu ? () => setIsMenuOpen(true) : undefined}
      />
      <ActionMenu
        isOpen={isMenuOpen}
        title={name}
        actions={listMemberCommands(member).map((command) => ({
          ...command,
          onPress: () => runAction(() => runCommand(command)),
        }))}
        onClose={() => setIsMenuOpen(false)}
      />
    </>
  );
}
