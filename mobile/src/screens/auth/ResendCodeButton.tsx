import type { ReactElement } from 'react';
import { Button, useBusyAction, useShowToast } from '../../components';

export function ResendCodeButton({
  resendCode,
}: {
  resendCode: () => Promise<void>;
}): ReactElement {
  const showToast = useShowToast();
  const { runAction, isBusy } = useBusyAction();

  async function requestNewCode(): Promise<void> {
    await resendCode();
    showToast({ message: 'Check your email for the latest code' });
  }

  return (
    <Button
      label="Send a new code"
      variant="text"
      isBusy={isBusy}
      onPress={() => runAction(requestNewCode)}
    />
  );
}
