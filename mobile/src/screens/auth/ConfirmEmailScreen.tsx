import type { ReactElement } from 'react';
import { resendEmailCode } from '../../api/users';
import { Screen } from '../../components';
import { useAppServices } from '../../context/AppServicesContext';
import { useUser } from '../../hooks/session-hooks';
import type { RouteProps } from '../../routes/routes';
import { EmailCodeForm } from './EmailCodeForm';

export function ConfirmEmailScreen({ navigation }: RouteProps<'ConfirmEmail'>): ReactElement {
  const { apiClient } = useAppServices();
  const { email } = useUser();
  return (
    <Screen title="Confirm address">
      <EmailCodeForm
        email={email}
        resendCode={() => resendEmailCode(apiClient)}
        onConfirm={() => navigation.goBack()}
        onChangeAddress={() => navigation.replace('ChangeEmail')}
      />
    </Screen>
  );
}
