import Phone from 'lucide-react-native/icons/phone';
import type { ReactElement } from 'react';
import { useRunAction } from '../../components';
import { CardButton } from '../../components/event';
import { usePlatform } from '../../platform/PlatformContext';

/** Takes the first number in `phone`. "+44 (0)20" is dialled without its trunk prefix. */
function buildCallUrl(phone: string): string | null {
  const number = /\+?\d[\d\s()./-]+/.exec(phone.normalize('NFKC').replace(/(\+\d+\s*)\(0\)/, '$1'));
  return number && `tel:${number[0].replace(/[^+\d]/g, '')}`;
}

export function CallButton({ phone }: { phone: string | null }): ReactElement | null {
  const { device } = usePlatform();
  const runAction = useRunAction();
  const url = buildCallUrl(phone ?? '');
  if (!url) {
    return null;
  }
  return (
    <CardButton
      label="Call"
      aria-label={`Call ${phone}`}
      icon={Phone}
      variant="outline"
      onPress={() => runAction(() => device.openUrl(url))}
    />
  );
}
