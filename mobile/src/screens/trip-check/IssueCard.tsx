import {
  describeFix,
  describeIssue,
  findIssueFix,
  getPlanDay,
  type TripIssue,
  type TripPlan,
  type TripState,
} from '@daybyday/core';
import { useMemo, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Card, IconTile, Row, Stack, Text } from '../../components';
import { MoveList } from '../../components/event';
import { capitalizeText, joinDetails, useFormatters } from '../../format';
import { useCanEdit } from '../../hooks/trip-list-hooks';
import { useNow } from '../../hooks/useNow';
import { ISSUE_ICONS, SEVERITY_STYLES } from './issue-styles';
import {
  AskGuideButton,
  DismissButton,
  ExtendStayButton,
  FixButton,
  ManualFixButton,
} from './IssueButtons';

export interface IssueCardProps {
  issue: TripIssue;
  plan: TripPlan;
  /** The state from which `plan` and `issue` were computed. */
  state: TripState;
}

/** States the issue and, before its button, everything that a one-tap fix would change. */
export function IssueCard({ issue, plan, state }: IssueCardProps): ReactElement {
  const formatters = useFormatters();
  const canEdit = useCanEdit(plan.id);
  const now = useNow();
  const fix = useMemo(() => findIssueFix(state, issue, now), [state, issue, now]);
  const { noun, tone } = SEVERITY_STYLES[issue.severity];
  const issueText = describeIssue(issue, formatters);
  const { suggestion } = fix ? describeFix(fix, formatters) : issueText;
  const dayLabel = `Day ${getPlanDay(plan, issue.dayId).index + 1}`;
  return (
    <Card gap="md">
      <Row gap={undefined} align="flex-start">
        <Row accessible isFlexible gap="md" align="flex-start">
          <IconTile icon={ISSUE_ICONS[issue.kind]} tone={tone} />
          <Stack isFlexible style={styles.text}>
            <Text variant="meta">{joinDetails(capitalizeText(noun), dayLabel)}</Text>
            <Text variant="bodyStrong">{issueText.message}</Text>
            <Text variant="caption">
              {[issueText.detail, suggestion].filter(Boolean).join(' ')}
            </Text>
          </Stack>
        </Row>
        {canEdit && <DismissButton plan={plan} issue={issue} />}
      </Row>
      {fix && fix.moves.length > 1 && <MoveList moves={fix.moves} />}
      {canEdit && (
        <Row shouldWrap>
          {fix ? (
            <FixButton tripId={plan.id} fix={fix} />
          ) : (
            <ManualFixButton plan={plan} issue={issue} />
          )}
          {issue.kind === 'no_lodging' && issue.previousStay && (
            <ExtendStayButton stay={issue.previousStay} />
          )}
          {issue.kind !== 'booking_mismatch' && <AskGuideButton plan={plan} issue={issue} />}
        </Row>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  text: { rowGap: 2 },
});
