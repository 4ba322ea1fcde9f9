import Copy from 'lucide-react-native/icons/copy';
import type { ReactElement } from 'react';
import { Icon } from './Icon';
import { Row, Stack } from './Stack';
import { Text } from './Text';
import { useCopyText } from './toast/useCopyText';
import { Touchable } from './Touchable';

export interface ConfirmationCodeProps {
  code: string;
}

/** A booking's code in large type. Pressing it copies the code. */
export function ConfirmationCode({ code }: ConfirmationCodeProps): ReactElement {
  const copyText = useCopyText();
  return (
    <Touchable
      aria-label={`Copy confirmation code ${code}`}
      onPress={() => copyText(code, 'Code copied')}
    >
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
