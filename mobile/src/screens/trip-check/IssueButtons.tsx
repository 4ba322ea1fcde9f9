import {
  buildDismissIssueOps,
  buildIssuePrompt,
  describeFix,
  type IssueFix,
  type PlanEvent,
  type TripIssue,
  type TripPlan,
} from '@daybyday/core';
import { CommonActions, StackActions, useNavigation } from '@react-navigation/native';
import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Button, IconButton, useBusyAction, type ButtonProps } from '../../components';
import { usePlatform } from '../../platform/PlatformContext';
import { useFormatters } from '../../format';
import { useCommitChangeSet } from '../../hooks/edit-hooks';
import { SPACING } from '../../theme';
import { getManualFix } from './manual-fix';

interface IssueProps {
  plan: TripPlan;
  issue: TripIssue;
}

/** Takes half of a wrapping row, or all of it if the labels do not fit side by side. */
function CardButton(props: ButtonProps): ReactElement {
  return <Button variant="tonal" size="compact" style={styles.button} {...props} />;
}

export function FixButton({ tripId, fix }: { tripId: string; fix: IssueFix }): ReactElement {
  const { haptics } = usePlatform();
  const commitChangeSet = useCommitChangeSet(tripId);
  const { runAction, isBusy } = useBusyAction();
  const { label, suggestion } = describeFix(fix, useFormatters());

  async function applyFix(): Promise<void> {
    const description = { code: 'moved', name: fix.moves[0].event.title } as const;
    await commitChangeSet({ description, buildOps: () => fix.ops });
    haptics.triggerFeedback('success');
  }

  return (
    <CardButton
      label={label}
      accessibilityHint={suggestion}
      isDisabled={isBusy}
      onPress={() => runAction(applyFix)}
    />
  );
}

export function ManualFixButton({ plan, issue }: IssueProps): ReactElement {
  const navigation = useNavigation();
  const { label, routeName, params } = getManualFix(plan, issue);

  function openScreen(): void {
    if (routeName === 'Itinerary') {
      navigation.dispatch(StackActions.popTo(routeName, params));
    } else {
      navigation.dispatch(CommonActions.navigate(routeName, params));
    }
  }

  return <CardButton label={label} onPress={openScreen} />;
}

export function ExtendStayButton({ stay }: { stay: PlanEvent }): ReactElement {
  const navigation = useNavigation();
  return (
    <CardButton
      label="Extend the stay"
      onPress={() => navigation.navigate('EventEditor', { tripId: stay.tripId, eventId: stay.id })}
    />
  );
}

export function AskGuideButton({ plan, issue }: IssueProps): ReactElement {
  const navigation = useNavigation();

  function askGuide(): void {
    const initialMessage = buildIssuePrompt(plan, issue);
    navigation.navigate('Guide', { tripId: plan.id, initialMessage });
  }

  return <CardButton label="Ask guide to fix" variant="outline" onPress={askGuide} />;
}

export function DismissButton({ plan, issue }: IssueProps): ReactElement {
  const commitChangeSet = useCommitChangeSet(plan.id);
  const { runAction, isBusy } = useBusyAction();

  async function dismissIssue(): Promise<void> {
    await commitChangeSet({
      description: { code: 'issue_dismissed' },
      buildOps: (state) => buildDismissIssueOps(state, issue),
    });
  }

  return (
    <IconButton
      icon={X}
      label="Dismiss issue"
      accessibilityHint="Hides it for everyone on the trip, unless it gets worse"
      variant="plain"
      style={styles.dismissButton}
      isDisabled={isBusy}
      onPress={() => runAction(dismissIssue)}
    />
  );
}

const styles = StyleSheet.create({
  dismissButton: { marginTop: -SPACING.sm, marginRight: -SPACING.sm },
  button: { flexGrow: 1, minWidth: '44%' },
});
