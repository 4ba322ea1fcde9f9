import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { IconButton, Row, Text } from '../../../components';
import type { UnsentAttachment } from '../../../guide/guide-values';
import { RADII, SPACING, useTheme } from '../../../theme';

interface AttachmentChipsProps {
  attachments: readonly UnsentAttachment[];
  onRemove: (attachment: UnsentAttachment) => void;
}

export function AttachmentChips({ attachments, onRemove }: AttachmentChipsProps): ReactElement {
  const background = { backgroundColor: useTheme().colors.surface };
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.list}
    >
      {attachments.map((attachment) => (
        <Row key={attachment.id} gap={undefined} style={[styles.chip, background]}>
          <Text variant="mono" numberOfLines={1} ellipsizeMode="middle" style={styles.fileName}>
            {attachment.fileName}
          </Text>
          <IconButton
            icon={X}
            label={`Remove ${attachment.fileName}`}
            variant="plain"
            onPress={() => onRemove(attachment)}
          />
        </Row>
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  list: { gap: SPACING.sm },
  chip: { paddingLeft: SPACING.lg, borderRadius: RADII.pill },
  fileName: { maxWidth: 180 },
});
