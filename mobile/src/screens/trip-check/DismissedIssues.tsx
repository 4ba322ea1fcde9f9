import { buildRestoreIssueOps, describeIssue, type TripIssue } from '@daybyday/core';
import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Button, Card, Row, Stack, Text, useBusyAction } from '../../components';
import { formatCount, useFormatters } from '../../format';
import { useCommitChangeSet } from '../../hooks/edit-hooks';
import { useCanEdit } from '../../hooks/trip-list-hooks';
import { SPACING } from '../../theme';

export interface DismissedIssuesProps {
  tripId: string;
  issues: readonly TripIssue[];
}

function DismissedIssueRow({ tripId, issue }: { tripId: string; issue: TripIssue }): ReactElement {
  const formatters = useFormatters();
  const canEdit = useCanEdit(tripId);
  const commitChangeSet = useCommitChangeSet(tripId);
  const { runAction, isBusy } = useBusyAction();
  const { message } = describeIssue(issue, formatters);

  async function restoreIssue(): Promise<void> {
    await commitChangeSet({
      description: { code: 'issue_restored' },
      buildOps: (state) => buildRestoreIssueOps(state, issue),
    });
  }

  return (
    <Row gap="md">
      <Stack isFlexible>
        <Text variant="meta">{formatters.formatDayAndDate(issue.date)}</Text>
        <Text>{message}</Text>
      </Stack>
      {canEdit && (
        <Button
          label="Bring back"
          accessibilityHint={message}
          variant="tonal"
          size="compact"
          isDisabled={isBusy}
          onPress={() => runAction(restoreIssue)}
        />
      )}
    </Row>
  );
}

/** A button that unfolds the issues that a member has dismissed. */
export function DismissedIssues({ tripId, issues }: DismissedIssuesProps): ReactElement {
  const [isExpanded, setIsExpanded] = useState(false);
  return (
    <Stack gap="sm" style={styles.section}>
      <Button
        label={`${isExpanded ? 'Hide' : 'Show'} ${formatCount(issues.length, 'dismissed issue')}`}
        aria-expanded={isExpanded}
        variant="text"
        onPress={() => setIsExpanded(!isExpanded)}
      />
      {isExpanded && (
        <Card gap="md">
          <Text variant="caption">
            These are hidden for everyone on the trip. One comes back if it gets worse.
          </Text>
          {issues.map((issue) => (
            <DismissedIssueRow key={issue.id} tripId={tripId} issue={issue} />
          ))}
        </Card>
      )}
    </Stack>
  );
}

const styles = StyleSheet.create({
  section: { paddingTop: SPACING.sm },
});
