import { useRecyclingState } from '@shopify/flash-list';
import Flag from 'lucide-react-native/icons/flag';
import Paperclip from 'lucide-react-native/icons/paperclip';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Icon, Row, Spinner, Stack, Text, Touchable } from '../../../components';
import { useAnnouncement } from '../../../components/useAnnouncement';
import { RADII, SPACING, useTheme } from '../../../theme';

interface QuestionRowProps {
  text: string;
  fileNames: string[];
}

interface AnswerRowProps {
  text: string;
  onReport: () => void;
}

/** A pasted email must not push its reply off the screen. A tap shows all of it. */
const COLLAPSED_LINE_COUNT = 5;

export function QuestionRow({ text, fileNames }: QuestionRowProps): ReactElement {
  const { colors } = useTheme();
  const [isExpanded, setIsExpanded] = useRecyclingState(false, [text]);
  return (
    <Stack gap="xs" style={[styles.bubble, { backgroundColor: colors.accent }]}>
      {fileNames.map((fileName, index) => (
        <Row key={index} gap="xs">
          <Icon icon={Paperclip} color="textOnAccent" size={14} />
          <Text variant="mono" color="textOnAccent" numberOfLines={1} style={styles.fileName}>
            {fileName}
          </Text>
        </Row>
      ))}
      {text !== '' && (
        <Text
          selectable
          suppressHighlighting
          role="none"
          color="textOnAccent"
          numberOfLines={isExpanded ? undefined : COLLAPSED_LINE_COUNT}
          onPress={() => setIsExpanded(!isExpanded)}
        >
          {text}
        </Text>
      )}
    </Stack>
  );
}

export function AnswerRow({ text, onReport }: AnswerRowProps): ReactElement {
  return (
    <Row gap={undefined} align="flex-start">
      <Text selectable style={styles.answer}>
        {text}
      </Text>
      <Touchable aria-label="Report this reply" style={styles.report} onPress={onReport}>
        <Icon icon={Flag} color="textSecondary" size={14} />
      </Touchable>
    </Row>
  );
}

export function WaitingRow({ text }: { text: string }): ReactElement {
  useAnnouncement(text);
  return (
    <Row style={styles.waiting}>
      <Spinner />
      <Text color="textSecondary">{text}</Text>
    </Row>
  );
}

const styles = StyleSheet.create({
  bubble: {
    alignSelf: 'flex-end',
    maxWidth: '85%',
    paddingHorizontal: SPACING.lg,
    paddingVertical: 10,
    borderRadius: RADII.lg,
  },
  fileName: { flexShrink: 1 },
  answer: { flex: 1, paddingTop: SPACING.md, paddingLeft: SPACING.xs },
  report: { alignItems: 'center', justifyContent: 'center' },
  waiting: { paddingVertical: SPACING.md, paddingLeft: SPACING.xs },
});
