import CalendarDays from 'lucide-react-native/icons/calendar-days';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import type { ReactElement } from 'react';
import { BottomSheet, Button, Card, ListRow, Stack, Text } from '../../components';
import { PrivacyLink } from '../privacy/PrivacyLink';
import { useAiConsent } from './consent/useAiConsent';

interface ConsentSheetProps {
  isOpen: boolean;
  /** Called after the answer, if there is one, has been stored. */
  onClose: (isGranted: boolean) => void;
}

/** Explains what goes to the AI provider, and asks for consent or offers to withdraw it. */
export function ConsentSheet({ isOpen, onClose }: ConsentSheetProps): ReactElement {
  const { hasConsent, setConsent } = useAiConsent();

  function saveAnswer(isGranted: boolean): void {
    setConsent(isGranted);
    onClose(isGranted);
  }

  return (
    <BottomSheet isOpen={isOpen} title="The guide uses AI" onClose={() => onClose(false)}>
      <Text>
        Its answers come from Claude, an AI model run by Anthropic. Each time you ask, this is sent
        to Anthropic:
      </Text>
      <Card padding="rows">
        <ListRow
          icon={MessageCircle}
          title="Your messages and attachments"
          subtitle="With any names and other details in them"
        />
        <ListRow
          icon={CalendarDays}
          title="The trip you ask about"
          subtitle="Dates, preferences, events, notes, bookings and saved places"
        />
      </Card>
      <Text variant="caption">
        AI can be wrong, so nothing changes until you apply it. You can stop sharing at any time in
        Settings, and the rest of the app works without the guide.
      </Text>
      <PrivacyLink />
      {hasConsent ? (
        <Button
          label="Stop sharing"
          variant="destructive"
          size="large"
          onPress={() => saveAnswer(false)}
        />
      ) : (
        <Stack gap="xs">
          <Button label="Agree and continue" size="large" onPress={() => saveAnswer(true)} />
          <Button label="Not now" variant="plain" onPress={() => onClose(false)} />
        </Stack>
      )}
    </BottomSheet>
  );
}
