import type { TripMember } from '@daybyday/core';
import type { AxiosInstance } from 'axios';
import Crown from 'lucide-react-native/icons/crown';
import Eye from 'lucide-react-native/icons/eye';
import MailX from 'lucide-react-native/icons/mail-x';
import Pencil from 'lucide-react-native/icons/pencil';
import Send from 'lucide-react-native/icons/send';
import UserMinus from 'lucide-react-native/icons/user-minus';
import { changeMemberRole, removeMember, resendInvite, transferOwnership } from '../../api/members';
import type { MenuAction } from '../../components';
import type { Confirmation } from '../../hooks/useConfirm';
import { getMemberName, ROLE_DESCRIPTIONS, ROLE_NOUNS } from './member-text';

export interface MemberCommand extends Omit<MenuAction, 'onPress'> {
  confirmation?: Confirmation;
  sendRequest: (apiClient: AxiosInstance) => Promise<void>;
  successMessage: string;
}

function createRoleCommand(member: TripMember): MemberCommand {
  const role = member.role === 'viewer' ? 'editor' : 'viewer';
  const roleName = ROLE_NOUNS[role];
  return {
    label: `Make ${roleName}`,
    description: ROLE_DESCRIPTIONS[role],
    icon: role === 'editor' ? Pencil : Eye,
    sendRequest: (apiClient) => changeMemberRole(apiClient, member, role),
    successMessage: `${getMemberName(member)} is now ${roleName}`,
  };
}

function listInviteCommands(member: TripMember): MemberCommand[] {
  return [
    {
      label: 'Resend invite',
      icon: Send,
      sendRequest: (apiClient) => resendInvite(apiClient, member),
      successMessage: `Invite sent to ${member.inviteEmail}`,
    },
    createRoleCommand(member),
    {
      label: 'Revoke invite',
      icon: MailX,
      isDestructive: true,
      confirmation: {
        title: 'Revoke this invite?',
        message: `The code sent to ${member.inviteEmail} will stop working.`,
        confirmLabel: 'Revoke',
      },
      sendRequest: (apiClient) => removeMember(apiClient, member),
      successMessage: 'Invite revoked',
    },
  ];
}

function listCompanionCommands(member: TripMember): MemberCommand[] {
  const name = getMemberName(member);
  return [
    createRoleCommand(member),
    {
      label: 'Make the owner',
      description: 'You stay on the trip as an editor.',
      icon: Crown,
      confirmation: {
        title: `Make ${name} the owner?`,
        message:
          'Only they will be able to invite people, change roles or delete the trip. Invite links stop working.',
        confirmLabel: 'Transfer',
      },
      sendRequest: (apiClient) => transferOwnership(apiClient, member),
      successMessage: `${name} now owns this trip`,
    },
    {
      label: 'Remove from trip',
      icon: UserMinus,
      isDestructive: true,
      confirmation: {
        title: `Remove ${name}?`,
        message:
          'The trip leaves their phone. What they added stays in the plan. Invite links stop working.',
        confirmLabel: 'Remove',
      },
      sendRequest: (apiClient) => removeMember(apiClient, member),
      successMessage: `Removed ${name}`,
    },
  ];
}

/** Lists what the trip's owner can do to another member. */
export function listMemberCommands(member: TripMember): MemberCommand[] {
  return member.status === 'pending' ? listInviteCommands(member) : listCompanionCommands(member);
}
