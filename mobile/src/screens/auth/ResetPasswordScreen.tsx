import { useState, type ReactElement } from 'react';
import { Screen } from '../../components';
import type { RouteProps } from '../../routes/routes';
import { NewPasswordForm } from './NewPasswordForm';
import { ResetCodeForm } from './ResetCodeForm';

export function ResetPasswordScreen({ route }: RouteProps<'ResetPassword'>): ReactElement {
  const [recipient, setRecipient] = useState<string | null>(null);
  return (
    <Screen title="Reset password" subtitle={`Step ${recipient === null ? 1 : 2} of 2`}>
      {recipient === null ? (
        <ResetCodeForm initialEmail={route.params?.email ?? ''} onCodeSent={setRecipient} />
      ) : (
        <NewPasswordForm email={recipient} />
      )}
    </Screen>
  );
}
