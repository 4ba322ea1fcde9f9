import { listDates, type LocalDate } from '@daybyday/core';
import {
  memo,
  useCallback,
  useDeferredValue,
  useEffect,
  useMemo,
  useRef,
  type ReactElement,
  type ReactNode,
} from 'react';
import { useWindowDimensions, View, type ScrollView } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import { useFormatters } from '../../format';
import { getDayColor, MIN_TOUCH_SIZE } from '../../theme';
import { Chip } from '../Chip';
import { ChipStrip } from '../ChipStrip';

export interface DayStripProps {
  startDate: LocalDate;
  endDate: LocalDate;
  /** Undefined selects no chip. */
  selectedIndex: number | null | undefined;
  /** Marks each day with its colour on the map. */
  hasDayColors?: boolean;
  onSelect: (dayIndex: number) => void;
  /** Adds the "All days" chip, which is selected while `selectedIndex` is null. */
  onSelectAll?: () => void;
  /** Further chips before the first day. */
  children?: ReactNode;
}

interface DayChipProps extends Pick<DayStripProps, 'hasDayColors' | 'onSelect'> {
  date: LocalDate;
  index: number;
  isSelected: boolean;
}

const DayChip = memo(function DayChip(props: DayChipProps): ReactElement {
  const { date, index, isSelected, hasDayColors, onSelect } = props;
  const { formatDayAndDate, formatShortDay } = useFormatters();
  const startsMonth = date.endsWith('-01');
  return (
    <Chip
      role="radio"
      label={startsMonth ? formatDayAndDate(date) : formatShortDay(date)}
      aria-label={`Day ${index + 1}, ${formatDayAndDate(date)}`}
      dotColor={hasDayColors ? getDayColor(index) : undefined}
      isSelected={isSelected}
      onPress={() => onSelect(index)}
    />
  );
});

/** One chip per day, for a `Screen`'s toolbar. It scrolls to keep the selected chip in the middle. */
export const DayStrip = memo(function DayStrip(props: DayStripProps): ReactElement {
  const { startDate, endDate, selectedIndex, onSelectAll, children, ...chipProps } = props;
  const dates = useMemo(() => listDates(startDate, endDate), [startDate, endDate]);
  const { width } = useWindowDimensions();
  // The first frame has only the chips up to the edge of the window.
  const visibleCount = (selectedIndex ?? 0) + Math.ceil(width / MIN_TOUCH_SIZE);
  const chipCount = useDeferredValue(dates.length, visibleCount);
  const isMotionReduced = useReducedMotion();
  const scrollRef = useRef<ScrollView>(null);
  const chipCenters = useRef<number[]>([]);

  const centerSelectedChip = useCallback(
    (animated: boolean) => {
      const center =
        typeof selectedIndex === 'number' ? (chipCenters.current[selectedIndex] ?? 0) : 0;
      scrollRef.current?.scrollTo({ x: Math.max(center - width / 2, 0), animated });
    },
    [selectedIndex, width],
  );

  useEffect(() => centerSelectedChip(!isMotionReduced), [centerSelectedChip, isMotionReduced]);

  return (
    <ChipStrip ref={scrollRef} accessibilityLabel="Days">
      {onSelectAll && (
        <Chip
          role="radio"
          label="All days"
          isSelected={selectedIndex === null}
          onPress={onSelectAll}
        />
      )}
      {children}
      {dates.slice(0, chipCount).map((date, index) => (
        <View
          key={date}
          onLayout={({ nativeEvent: { layout } }) => {
            chipCenters.current[index] = layout.x + layout.width / 2;
            if (index === selectedIndex) {
              centerSelectedChip(false);
            }
          }}
        >
          <DayChip {...chipProps} date={date} index={index} isSelected={index === selectedIndex} />
        </View>
      ))}
    </ChipStrip>
  );
});
