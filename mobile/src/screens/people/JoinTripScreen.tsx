import { inviteRedemptionSchema } from '@daybyday/core';
import { useNavigation } from '@react-navigation/native';
import ClipboardPaste from 'lucide-react-native/icons/clipboard-paste';
import type { ReactElement } from 'react';
import { redeemInvite } from '../../api/members';
import {
  Button,
  CODE_INPUT_PROPS,
  FormTextField,
  Screen,
  Text,
  useFormSubmit,
  useRunAction,
  useShowToast,
  useZodForm,
} from '../../components';
import { useAppServices } from '../../context/AppServicesContext';
import { useSession, useUser, useUserData } from '../../hooks/session-hooks';
import { usePlatform } from '../../platform/PlatformContext';
import { resetToTabs } from '../../routes/actions';
import type { RouteProps } from '../../routes/routes';
import { SignInScreen } from '../auth/SignInScreen';

function JoinForm({ initialCode }: { initialCode: string }): ReactElement {
  const navigation = useNavigation();
  const { apiClient } = useAppServices();
  const { sync } = useUserData();
  const { clipboard } = usePlatform();
  const user = useUser();
  const runAction = useRunAction();
  const showToast = useShowToast();
  const form = useZodForm(inviteRedemptionSchema, { code: initialCode });

  const { submitForm, isSubmitting, errorBanner } = useFormSubmit(form, async ({ code }) => {
    const tripId = await redeemInvite(apiClient, code);
    try {
      await sync.syncTrip(tripId);
      navigation.dispatch(resetToTabs({ name: 'Itinerary', params: { tripId } }));
    } catch {
      // The code is spent, so the form must not ask for it again.
      navigation.dispatch(resetToTabs());
      showToast({ message: "You've joined. The trip will appear once it has downloaded." });
    }
  });

  async function pasteInvite(): Promise<void> {
    form.setValue('code', await clipboard.readText(), { shouldValidate: true });
  }

  return (
    <Screen title="Join a trip" subtitle={`As ${user.displayName}`}>
      <Text color="textSecondary">
        {initialCode === ''
          ? 'Paste your invite link, or enter the code from your invite email.'
          : "You've been invited to a trip."}{' '}
        Everyone on the trip will see your name and email address.
      </Text>
      <FormTextField
        control={form.control}
        name="code"
        label="Invite code"
        placeholder="ABCDE-FGHJK"
        enterKeyHint="go"
        onSubmitEditing={() => submitForm()}
        {...CODE_INPUT_PROPS}
      />
      {initialCode === '' && (
        <Button
          label="Paste"
          icon={ClipboardPaste}
          variant="outline"
          onPress={() => runAction(pasteInvite)}
        />
      )}
      {errorBanner}
      <Button label="Join trip" size="large" isBusy={isSubmitting} onPress={submitForm} />
    </Screen>
  );
}

export function JoinTripScreen({ route }: RouteProps<'JoinTrip'>): ReactElement {
  const code = route.params?.code ?? '';
  return useSession().status === 'signedIn' ? (
    <JoinForm key={code} initialCode={code} />
  ) : (
    <SignInScreen hasInvite />
  );
}
