import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import Trash from 'lucide-react-native/icons/trash';
import Users from 'lucide-react-native/icons/users';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Button, Card, IconTile, Row, Stack, Text } from '../../components';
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
      <Row accessible gap="md" align="flex-start">
        <IconTile icon={icon} tone="warning" />
        <Stack isFlexible style={styles.text}>
          {shouldNameTrip && <Text variant="meta">{notice.tripTitle}</Text>}
          <Text variant="bodyStrong">{title}</Text>
          <Text variant="caption">{message}</Text>
        </Stack>
      </Row>
      {sections.length > 0 && (
        <Stack gap="md" style={[styles.values, { backgroundColor: colors.background }]}>
          <NoticeSections sections={sections} />
        </Stack>
      )}
      <Row shouldWrap>
        {actions.map((action, index) => (
          <Button key={action.label} variant={index === 0 ? 'primary' : 'tonal'} {...action} />
        ))}
        <Button label="Dismiss" variant="plain" onPress={dismissNotice} />
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  text: { rowGap: 2 },
  values: { padding: SPACING.md, borderRadius: RADII.sm },
});
