import { getCardDate, type CardChoices, type LocalDate } from '@daybyday/core';
import Check from 'lucide-react-native/icons/check';
import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Chip, ChipGroup, SelectSheet, Stack, Text, type ChipProps } from '../../../components';
import { useFormatters } from '../../../format';
import { RADII, SPACING, useTheme } from '../../../theme';
import type { ProposalCardProps } from './card-props';

interface DateChoiceProps extends ProposalCardProps {
  onChoose: (choices: CardChoices) => void;
}

function Option(props: ChipProps): ReactElement {
  return <Chip role="radio" icon={props.isSelected ? Check : undefined} {...props} />;
}

/** Asks for the date of a booking that is ambiguous, missing or outside the trip. */
export function DateChoice({ plan, card, review, onChoose }: DateChoiceProps): ReactElement {
  const { colors } = useTheme();
  const { formatDayAndDate, formatDayTitle, formatFullDate } = useFormatters();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const { candidateDates = [] } = card.proposal.payload;
  const date = getCardDate(card);
  const day = plan.days.find((planDay) => planDay.date === date);
  const otherDay = day && !candidateDates.includes(day.date) ? day : undefined;
  const chooseDate = (newDate: LocalDate): void =>
    onChoose({ date: newDate, shouldExtendTrip: false });
  return (
    <Stack gap="xs" style={[styles.panel, { backgroundColor: colors.background }]}>
      <Text variant="captionStrong">
        {date && !day ? `${formatFullDate(date)} is outside your trip.` : 'Which date is this for?'}
      </Text>
      <ChipGroup role="radiogroup" aria-label="Date">
        {candidateDates.map((candidate) => (
          <Option
            key={candidate}
            label={formatDayAndDate(candidate)}
            isSelected={candidate === date}
            onPress={() => chooseDate(candidate)}
          />
        ))}
        {review.canExtendTrip && (
          <Option
            label="Extend trip"
            isSelected={card.choices?.shouldExtendTrip}
            onPress={() => onChoose({ shouldExtendTrip: true })}
          />
        )}
        <Option
          label={otherDay ? formatDayTitle(otherDay) : 'Choose a day'}
          isSelected={otherDay !== undefined}
          onPress={() => setIsSheetOpen(true)}
        />
      </ChipGroup>
      <SelectSheet
        isOpen={isSheetOpen}
        title="Choose a day"
        options={plan.days.map((option) => ({ value: option.date, label: formatDayTitle(option) }))}
        value={date}
        onChange={chooseDate}
        onClose={() => setIsSheetOpen(false)}
      />
    </Stack>
  );
}

const styles = StyleSheet.create({
  panel: { padding: SPACING.md, paddingBottom: SPACING.sm, borderRadius: RADII.md },
});
