import { inviteSchema, type CompanionRole } from '@daybyday/core';
import Send from 'lucide-react-native/icons/send';
import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { sendInvite } from '../../api/members';
import {
  BottomSheet,
  Button,
  EMAIL_INPUT_PROPS,
  FormField,
  FormTextField,
  SegmentedControl,
  Text,
  useFormSubmit,
  useZodForm,
  type SelectOption,
} from '../../components';
import { ROLE_DESCRIPTIONS } from './member-text';
import { ShareInviteButton } from './ShareInviteButton';
import { useMemberRequest } from './useMemberRequest';

export interface InviteSheetProps {
  tripId: string;
  isOpen: boolean;
  onClose: () => void;
}

const ROLE_OPTIONS: SelectOption<CompanionRole>[] = [
  { value: 'editor', label: 'Editor', description: ROLE_DESCRIPTIONS.editor },
  { value: 'viewer', label: 'Viewer', description: ROLE_DESCRIPTIONS.viewer },
];

/** The form outlives the sheet, so closing it keeps a half-typed address. */
export function InviteSheet({ tripId, isOpen, onClose }: InviteSheetProps): ReactElement {
  const sendMemberRequest = useMemberRequest(tripId);
  const form = useZodForm(inviteSchema, { email: '', role: 'editor' });
  const role = useWatch({ control: form.control, name: 'role' });
  const { submitForm, isSubmitting, errorBanner } = useFormSubmit(form, async (invite) => {
    await sendMemberRequest(
      (apiClient) => sendInvite(apiClient, tripId, invite),
      `Invite sent to ${invite.email}`,
    );
    onClose();
    form.resetField('email');
  });
  return (
    <BottomSheet isOpen={isOpen} title="Invite companions" onClose={onClose}>
      <FormField
        control={form.control}
        name="role"
        render={(field) => <SegmentedControl {...field} label="Role" options={ROLE_OPTIONS} />}
      />
      <ShareInviteButton tripId={tripId} role={role} onShared={onClose} />
      <Text variant="caption" align="center">
        One link for the whole group chat. Or invite one person by email:
      </Text>
      <FormTextField
        control={form.control}
        name="email"
        label="Email"
        {...EMAIL_INPUT_PROPS}
        autoComplete="off"
      />
      {errorBanner}
      <Button
        label="Send invite"
        icon={Send}
        variant="outline"
        size="large"
        isBusy={isSubmitting}
        onPress={submitForm}
      />
    </BottomSheet>
  );
}
