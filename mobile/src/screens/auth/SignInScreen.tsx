import Ticket from 'lucide-react-native/icons/ticket';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Banner, Card, Landscape, Screen, Stack, Text } from '../../components';
import { useSession } from '../../hooks/session-hooks';
import { SPACING } from '../../theme';
import { PrivacyLink } from '../privacy/PrivacyLink';
import { EmailForm } from './EmailForm';
import { ProviderButtons } from './ProviderButtons';

export interface SignInScreenProps {
  /** An invite link is waiting for the user to sign in. */
  hasInvite?: boolean;
}

export function SignInScreen({ hasInvite }: SignInScreenProps): ReactElement {
  const session = useSession();
  return (
    <Screen>
      <Card padding="none" style={styles.illustration}>
        <Landscape kind="coast" paletteIndex={1} seed={0} />
      </Card>
      <Stack gap="xs" style={styles.introduction}>
        <Text role="heading" variant="title">
          Day By Day Trip
        </Text>
        <Text color="textSecondary">The guide drafts each day. You decide what stays.</Text>
      </Stack>
      {hasInvite && (
        <Banner
          tone="accent"
          icon={Ticket}
          message="Sign in or create an account to accept your invite."
        />
      )}
      {session.status === 'signedOut' && session.isExpired && (
        <Banner
          title="Please sign in again"
          message="Edits that haven't synced are safe on this phone. They sync when you sign in to the same account. If it's no longer found, create it again here with the same address."
        />
      )}
      <ProviderButtons />
      <EmailForm />
      <PrivacyLink />
    </Screen>
  );
}

const styles = StyleSheet.create({
  illustration: { aspectRatio: 3, marginTop: SPACING.lg },
  introduction: { marginVertical: SPACING.xs },
});
