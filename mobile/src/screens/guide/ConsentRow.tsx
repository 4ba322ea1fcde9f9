import Sparkles from 'lucide-react-native/icons/sparkles';
import { useState, type ReactElement } from 'react';
import { ListRow } from '../../components';
import { useAiConsent } from './consent/useAiConsent';
import { ConsentSheet } from './ConsentSheet';

/** The row in Settings that shows and changes the consent. */
export function ConsentRow(): ReactElement {
  const { hasConsent } = useAiConsent();
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <ListRow
        icon={Sparkles}
        title="AI guide"
        subtitle={hasConsent ? 'Shares with Anthropic when you ask' : 'Shares nothing'}
        hasChevron
        onPress={() => setIsOpen(true)}
      />
      <ConsentSheet isOpen={isOpen} onClose={() => setIsOpen(false)} />
    </>
  );
}
