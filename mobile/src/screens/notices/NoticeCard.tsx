import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import Trash from 'lucide-react-native/icons/trash';
import Users from 'lucide-react-native/icons/users';
import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Button, Card, IconButton, IconTile, Row, Stack, Text } from '../../components';
import { NoticeSections } from '../../components/trip/NoticeSections';
import { useNoticeContent } from '../../components/trip/useNoticeContent';
import type { SyncNotice } from '../../sync/notice-types';
import { RADII, SPACING, useTheme } from '../../theme';

const CONFLICT_ICONS = { overwritten: Users, deleted: Trash, moved: CalendarClock };

export interface NoticeCardProps {
  notice: SyncNotice;
  shouldNameTrip: boolean;
}

export function NoticeCard({ notice, shouldNameTrip }: NoticeCardProps): ReactElement {
  const { colors } = useTheme();
  const { title, message, sections, actions, dismissNotice } = useNoticeContent(notice);
  const icon = notice.kind === 'conflict' ? CONFLICT_ICONS[notice.conflict.kind] : CloudOff;
  return (
    <Card gap="md">
      <Row gap="md" align="flex-start">
        <IconTile icon={icon} tone="warning" />
        <Stack accessible isFlexible style={styles.text}>
          {shouldNameTrip && <Text variant="meta">{notice.tripTitle}</Text>}
          <Text variant="bodyStrong">{title}</Text>
          <Text variant="caption">{message}</Text>
        </Stack>
        <IconButton
          icon={X}
          label="Dismiss"
          variant="plain"
          style={styles.dismiss}
          onPress={dismissNotice}
        />
      </Row>
      {sections.length > 0 && (
        <Stack gap="md" style={[styles.values, { backgroundColor: colors.background }]}>
          <NoticeSections sections={sections} />
        </Stack>
      )}
      {actions.length > 0 && (
        <Row shouldWrap>
          {actions.map((action, index) => (
            <Button key={action.label} variant={index === 0 ? 'primary' : 'tonal'} {...action} />
          ))}
        </Row>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  text: { rowGap: 2 },
  dismiss: { margin: -SPACING.sm },
  values: { padding: SPACING.md, borderRadius: RADII.sm },
});
