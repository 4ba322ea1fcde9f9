import Copy from 'lucide-react-native/icons/copy';
import type { ReactElement } from 'react';
import { usePlatform } from '../platform/PlatformContext';
import { Icon } from './Icon';
import { Row, Stack } from './Stack';
import { Text } from './Text';
import { useShowToast } from './toast/ToastProvider';
import { Touchable } from './Touchable';

export interface ConfirmationCodeProps {
  code: string;
}

/** A booking's code in large type. Pressing it copies the code. */
export function ConfirmationCode({ code }: ConfirmationCodeProps): ReactElement {
  const { clipboard, haptics } = usePlatform();
  const showToast = useShowToast();

  function copyCode(): void {
    clipboard.writeText(code);
    haptics.triggerFeedback('success');
    showToast({ message: 'Code copied' });
  }

  return (
    <Touchable aria-label={`Copy confirmation code ${code}`} onPress={copyCode}>
      <Text variant="meta">Confirmation code</Text>
      <Row>
        <Stack isFlexible>
          <Text variant="monoLarge">{code}</Text>
        </Stack>
        <Icon icon={Copy} />
      </Row>
    </Touchable>
  );
}
