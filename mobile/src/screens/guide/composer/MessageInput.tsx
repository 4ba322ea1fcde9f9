import { MAX_ATTACHMENTS_PER_MESSAGE, MAX_GUIDE_MESSAGE_LENGTH } from '@daybyday/core';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import Paperclip from 'lucide-react-native/icons/paperclip';
import Square from 'lucide-react-native/icons/square';
import { useEffect, useState, type ReactElement } from 'react';
import { Keyboard, StyleSheet } from 'react-native';
import { useStore } from 'zustand';
import { IconButton, Row, Text, TextField, useRunAction } from '../../../components';
import { formatCount } from '../../../format';
import { EMPTY_MESSAGE, isMessageEmpty } from '../../../guide/message-composer';
import { useConversation, useConversationState } from '../../../hooks/guide-hooks';
import { useIsOnline } from '../../../hooks/sync-hooks';
import { AttachmentChips } from './AttachmentChips';
import { AttachMenu } from './AttachMenu';

/** The counter appears when this many characters or fewer remain. */
const COUNTER_THRESHOLD = 200;

export function MessageInput({ tripId }: { tripId: string }): ReactElement {
  const conversation = useConversation(tripId);
  const { composer } = conversation;
  const { status, task } = useConversationState(tripId);
  const unsentMessage = useStore(composer.store);
  const isOnline = useIsOnline();
  const runAction = useRunAction();
  const [isMenuOpen, setIsMenuOpen] = useState(false);
  const isRunning = status === 'running';
  // While a message waits for its reply, it shows in the chat instead.
  const isSending = isRunning && task.kind === 'message';
  const message = isSending ? EMPTY_MESSAGE : unsentMessage;
  const isEditable = isOnline && !isSending;
  const remainingLength = MAX_GUIDE_MESSAGE_LENGTH - message.text.length;
  const remainingFileCount = MAX_ATTACHMENTS_PER_MESSAGE - message.attachments.length;

  useEffect(() => {
    runAction(() => composer.restoreMessage());
  }, [composer, runAction]);

  function sendMessage(): void {
    Keyboard.dismiss();
    conversation.sendMessage();
  }

  return (
    <>
      {message.attachments.length > 0 && (
        <AttachmentChips
          attachments={message.attachments}
          onRemove={(attachment) => runAction(() => composer.removeAttachment(attachment))}
        />
      )}
      {remainingLength <= COUNTER_THRESHOLD && (
        <Text variant="meta" align="center" color={remainingLength === 0 ? 'warning' : undefined}>
          {`${formatCount(remainingLength, 'character')} left`}
        </Text>
      )}
      <Row align="flex-end">
        {/* Stop is far from Send, so that a double tap cannot land on it. */}
        {isRunning && task.kind !== 'draft' ? (
          <IconButton icon={Square} label="Stop" onPress={() => conversation.cancelTask()} />
        ) : (
          <IconButton
            icon={Paperclip}
            label="Attach a booking"
            isDisabled={!isEditable || remainingFileCount === 0}
            onPress={() => setIsMenuOpen(true)}
          />
        )}
        <TextField
          label="Message"
          isLabelHidden
          placeholder="Ask the guide"
          multiline
          editable={isEditable}
          value={message.text}
          style={styles.field}
          onChange={(text) => runAction(() => composer.changeText(text))}
        />
        <IconButton
          icon={ArrowUp}
          label="Send"
          variant="primary"
          isDisabled={!isOnline || isRunning || isMessageEmpty(message)}
          onPress={sendMessage}
        />
      </Row>
      <AttachMenu
        composer={composer}
        maxFileCount={remainingFileCount}
        isOpen={isMenuOpen}
        onClose={() => setIsMenuOpen(false)}
      />
    </>
  );
}

const styles = StyleSheet.create({
  field: { flex: 1 },
});
