import {
  countDaysBetween,
  type LocalDate,
  type ProposalReviewer,
  type TripPlan,
} from '@daybyday/core';
import type { FlashListRef } from '@shopify/flash-list';
import { useEffect, useRef, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { ScreenList, SectionHeader, Stack, Text } from '../../../components';
import type { DraftDayCards } from '../../../guide/drafts';
import { SPACING } from '../../../theme';
import { DraftDayCard } from './DraftDayCard';

interface DraftDayListProps {
  plan: TripPlan;
  /** The guide's message, which names the wishes that the draft does not meet. */
  text: string;
  days: readonly DraftDayCards[];
  reviewer: ProposalReviewer;
  expandedDate: LocalDate | undefined;
  onExpand: (date: LocalDate | undefined) => void;
}

/** Returns "Days 6–10" for the stay that starts with `days[firstIndex]`. */
function describeStayDays(
  { startDate }: TripPlan,
  days: readonly DraftDayCards[],
  firstIndex: number,
): string {
  const laterDays = days.slice(firstIndex);
  const [firstDay] = laterDays;
  const lastDay =
    laterDays.find(
      (_day, index) => laterDays[index + 1]?.destinationName !== firstDay.destinationName,
    ) ?? firstDay;
  const [firstNumber, lastNumber] = [firstDay, lastDay].map(
    ({ date }) => countDaysBetween(startDate, date) + 1,
  );
  return firstNumber === lastNumber ? `Day ${firstNumber}` : `Days ${firstNumber}–${lastNumber}`;
}

export function DraftDayList({
  plan,
  text,
  days,
  reviewer,
  expandedDate,
  onExpand,
}: DraftDayListProps): ReactElement {
  const listRef = useRef<FlashListRef<DraftDayCards>>(null);
  const expandedIndex = days.findIndex(({ date }) => date === expandedDate);

  useEffect(() => {
    if (expandedIndex !== -1) {
      listRef.current?.scrollToIndex({ index: expandedIndex });
    }
  }, [expandedIndex]);

  return (
    <ScreenList
      ref={listRef}
      data={days}
      keyExtractor={({ date }) => date}
      ListHeaderComponent={
        <Text variant="caption" style={styles.message}>
          {text}
        </Text>
      }
      renderItem={({ item: day, index }) => (
        <Stack gap="xs">
          {day.destinationName !== (days[index - 1]?.destinationName ?? '') && (
            <SectionHeader
              title={day.destinationName}
              detail={describeStayDays(plan, days, index)}
            />
          )}
          <DraftDayCard
            plan={plan}
            day={day}
            reviewer={reviewer}
            isExpanded={day.date === expandedDate}
            onToggle={() => onExpand(day.date === expandedDate ? undefined : day.date)}
            onDayApproved={() => onExpand(days[index + 1]?.date)}
          />
        </Stack>
      )}
    />
  );
}

const styles = StyleSheet.create({ message: { paddingBottom: SPACING.sm } });
