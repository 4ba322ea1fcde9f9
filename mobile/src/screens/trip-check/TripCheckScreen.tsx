import { checkTrip, countBadgeIssues, listDismissedIssues, type TripIssue } from '@daybyday/core';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Banner, Button, EmptyState, Screen, ScreenList } from '../../components';
import { formatCount, joinDetails } from '../../format';
import { useTripPlan, useTripState } from '../../hooks/open-trip-hooks';
import type { RouteProps } from '../../routes/routes';
import { SPACING } from '../../theme';
import { DismissedIssues } from './DismissedIssues';
import { SEVERITY_STYLES } from './issue-styles';
import { IssueCard } from './IssueCard';

const ALL_CLEAR = {
  icon: ShieldCheck,
  title: 'All clear',
  message: 'No missing stays, overlaps, tight connections, closed places or overfull days.',
};

/** "1 problem · 2 warnings". */
function summarizeIssues(issues: readonly TripIssue[]): string {
  const counts = Object.entries(SEVERITY_STYLES).map(([severity, { noun }]) => {
    const issueCount = issues.filter((issue) => issue.severity === severity).length;
    return issueCount > 0 && formatCount(issueCount, noun);
  });
  return joinDetails(...counts);
}

export function TripCheckScreen({ route, navigation }: RouteProps<'TripCheck'>): ReactElement {
  const { tripId } = route.params;
  const plan = useTripPlan(tripId);
  const state = useTripState(tripId);
  const issues = checkTrip(plan);
  const dismissedIssues = listDismissedIssues(plan);
  if (issues.length === 0 && dismissedIssues.length === 0) {
    return (
      <Screen title="Trip check" subtitle={plan.title}>
        <EmptyState {...ALL_CLEAR}>
          <Button
            label="Back to itinerary"
            size="large"
            onPress={() => navigation.popTo('Itinerary', { tripId })}
          />
        </EmptyState>
      </Screen>
    );
  }
  const clearMessage =
    dismissedIssues.length > 0
      ? 'Nothing to fix, apart from what was dismissed.'
      : ALL_CLEAR.message;
  const hasOnlyNotes = countBadgeIssues(issues) === 0;
  return (
    <Screen title="Trip check" subtitle={summarizeIssues(issues) || plan.title} body="fixed">
      <ScreenList
        data={issues}
        keyExtractor={(issue) => issue.id}
        renderItem={({ item }) => <IssueCard issue={item} plan={plan} state={state} />}
        ListHeaderComponent={
          hasOnlyNotes ? <Banner tone="accent" {...ALL_CLEAR} message={clearMessage} /> : null
        }
        ListHeaderComponentStyle={styles.header}
        ListFooterComponent={
          dismissedIssues.length > 0 ? (
            <DismissedIssues tripId={tripId} issues={dismissedIssues} />
          ) : null
        }
        maintainVisibleContentPosition={{ disabled: true }}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  header: { paddingBottom: SPACING.md },
});
