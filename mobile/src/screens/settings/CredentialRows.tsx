import { useNavigation } from '@react-navigation/native';
import KeyRound from 'lucide-react-native/icons/key-round';
import Mail from 'lucide-react-native/icons/mail';
import type { ReactElement } from 'react';
import { ListRow } from '../../components';
import { useUserRefresh } from '../../hooks/useUserRefresh';

export function CredentialRows(): ReactElement {
  const navigation = useNavigation();
  useUserRefresh();
  return (
    <>
      <ListRow
        icon={Mail}
        title="Change email address"
        hasChevron
        onPress={() => navigation.navigate('ChangeEmail')}
      />
      <ListRow
        icon={KeyRound}
        title="Change password"
        hasChevron
        onPress={() => navigation.navigate('ChangePassword')}
      />
    </>
  );
}
