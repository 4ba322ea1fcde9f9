import { listDates, type LocalDate } from '@daybyday/core';
import { memo, useCallback, useEffect, useMemo, useRef, type ReactElement } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import { Chip } from '../../components';
import { useFormatters } from '../../format';
import { SPACING } from '../../theme';

export interface DayStripProps {
  startDate: LocalDate;
  endDate: LocalDate;
  selectedIndex: number;
  onSelect: (dayIndex: number) => void;
}

interface DayChipProps extends Pick<DayStripProps, 'onSelect'> {
  date: LocalDate;
  index: number;
  isSelected: boolean;
}

const DayChip = memo(function DayChip(props: DayChipProps): ReactElement {
  const { date, index, isSelected, onSelect } = props;
  const { formatDayAndDate, formatShortDay } = useFormatters();
  const startsMonth = date.endsWith('-01');
  return (
    <Chip
      role="radio"
      label={startsMonth ? formatDayAndDate(date) : formatShortDay(date)}
      aria-label={`Day ${index + 1}, ${formatDayAndDate(date)}`}
      isSelected={isSelected}
      onPress={() => onSelect(index)}
    />
  );
});

/** One chip per day. It scrolls to keep the selected chip in the middle. */
export const DayStrip = memo(function DayStrip(props: DayStripProps): ReactElement {
  const { startDate, endDate, selectedIndex, onSelect } = props;
  const dates = useMemo(() => listDates(startDate, endDate), [startDate, endDate]);
  const { width } = useWindowDimensions();
  const isMotionReduced = useReducedMotion();
  const scrollRef = useRef<ScrollView>(null);
  const chipCenters = useRef<number[]>([]);

  const centerChip = useCallback(
    (index: number, animated: boolean) => {
      const x = Math.max((chipCenters.current[index] ?? 0) - width / 2, 0);
      scrollRef.current?.scrollTo({ x, animated });
    },
    [width],
  );

  useEffect(
    () => centerChip(selectedIndex, !isMotionReduced),
    [centerChip, isMotionReduced, selectedIndex],
  );

  return (
    <ScrollView
      ref={scrollRef}
      role="radiogroup"
      aria-label="Days"
      horizontal
      scrollsToTop={false}
      showsHorizontalScrollIndicator={false}
      style={styles.strip}
      contentContainerStyle={styles.content}
    >
      {dates.map((date, index) => (
        <View
          key={date}
          onLayout={({ nativeEvent: { layout } }) => {
            chipCenters.current[index] = layout.x + layout.width / 2;
            if (index === selectedIndex) {
              centerChip(index, false);
            }
          }}
        >
          <DayChip
            date={date}
            index={index}
            isSelected={index === selectedIndex}
            onSelect={onSelect}
          />
        </View>
      ))}
    </ScrollView>
  );
});

const styles = StyleSheet.create({
  strip: { marginHorizontal: -SPACING.lg, marginBottom: -SPACING.xs },
  content: { gap: SPACING.sm, paddingHorizontal: SPACING.lg },
});
