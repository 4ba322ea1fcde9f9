import { useNavigation } from '@react-navigation/native';
import Mail from 'lucide-react-native/icons/mail';
import type { ReactElement } from 'react';
import { Banner, Button, Row } from '../../components';
import { formatEmail } from '../../format';
import { useUser } from '../../hooks/session-hooks';
import { useUserRefresh } from '../../hooks/useUserRefresh';

/** For a user whose address is not confirmed. It shows the address, so that a typo is noticed. */
export function EmailBanner(): ReactElement {
  const navigation = useNavigation();
  const { email, emailStatus } = useUser();
  useUserRefresh();
  const changeAddress = (): void => navigation.navigate('ChangeEmail');
  if (emailStatus === 'disowned') {
    return (
      <Banner
        title="Your account needs another address"
        message={`The owner of ${formatEmail(email)} says it isn't yours. Until you change it, you can't reset your password.`}
        action={{ label: 'Change address', onPress: changeAddress }}
      />
    );
  }
  return (
    <Banner
      tone="accent"
      icon={Mail}
      title="Confirm your address"
      message={`We sent a code to\n${formatEmail(email)}`}
    >
      <Row gap="xs" shouldWrap>
        <Button
          label="Enter code"
          variant="surface"
          onPress={() => navigation.navigate('ConfirmEmail')}
        />
        <Button label="Change" aria-label="Change address" variant="text" onPress={changeAddress} />
      </Row>
    </Banner>
  );
}
