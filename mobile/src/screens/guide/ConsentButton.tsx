import { useIsFocused } from '@react-navigation/native';
import Info from 'lucide-react-native/icons/info';
import { useState, type ReactElement } from 'react';
import { IconButton } from '../../components';
import { useConversation, useConversationState } from '../../hooks/guide-hooks';
import { ConsentSheet } from './ConsentSheet';

/** Opens the consent sheet, which also opens by itself when a request needs consent. */
export function ConsentButton({ tripId }: { tripId: string }): ReactElement {
  const conversation = useConversation(tripId);
  // A share can open a second Guide screen above this one, and only one may show the sheet.
  const isFocused = useIsFocused();
  const needsConsent = useConversationState(tripId).status === 'needsConsent' && isFocused;
  const [isOpen, setIsOpen] = useState(false);

  function closeSheet(isGranted: boolean): void {
    setIsOpen(false);
    if (needsConsent && isGranted) {
      conversation.retryTask();
    } else if (needsConsent) {
      conversation.cancelTask();
    }
  }

  return (
    <>
      <IconButton icon={Info} label="About the guide" onPress={() => setIsOpen(true)} />
      <ConsentSheet isOpen={isOpen || needsConsent} onClose={closeSheet} />
    </>
  );
}
