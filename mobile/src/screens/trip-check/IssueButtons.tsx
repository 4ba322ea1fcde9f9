import {
  buildIssuePrompt,
  describeFix,
  type IssueFix,
  type PlanEvent,
  type TripIssue,
  type TripPlan,
} from '@daybyday/core';
import { StackActions, useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Button, useBusyAction, type ButtonProps } from '../../components';
import { usePlatform } from '../../platform/PlatformContext';
import { useFormatters } from '../../format';
import { useCommitChangeSet } from '../../hooks/edit-hooks';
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
      navigation.navigate(routeName, params);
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

const styles = StyleSheet.create({
  button: { flexGrow: 1, minWidth: '44%' },
});
