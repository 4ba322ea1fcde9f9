import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { RADII, SPACING, useTheme } from '../../theme';
import { Button } from '../Button';
import { MAX_TEXT_SCALE } from '../Text';
import { Field, type FieldProps } from './Field';
import type { SelectOption } from './filter-options';

export interface SegmentedControlProps<Value> extends FieldProps {
  options: readonly SelectOption<Value>[];
  value: Value;
  onChange: (value: Value) => void;
}

const AVERAGE_CHARACTER_WIDTH = 8.8;
/** An option's padding and border. */
const OPTION_INSET = 2 * (SPACING.sm + 1);
/** The screen's margins and the track's padding. */
const TRACK_INSET = 2 * (SPACING.lg + SPACING.xs);

/** Returns the window width, in points, that `options` need to fit on one line. */
function estimateRowWidth(options: readonly { label: string }[], fontScale: number): number {
  const characterWidth = AVERAGE_CHARACTER_WIDTH * Math.min(fontScale, MAX_TEXT_SCALE);
  return options.reduce(
    (width, { label }) => width + label.length * characterWidth + OPTION_INSET,
    TRACK_INSET,
  );
}

/** Picks one of two or three options. The selected option's description is the default hint. */
export function SegmentedControl<Value>({
  options,
  value,
  onChange,
  ...fieldProps
}: SegmentedControlProps<Value>): ReactElement {
  const { colors } = useTheme();
  const { width, fontScale } = useWindowDimensions();
  // With large text, an option is as wide as its label. Options that exceed one line get a line each.
  const isTextLarge = fontScale > 1;
  const flexBasis = isTextLarge ? 'auto' : 0;
  const isStacked = isTextLarge && estimateRowWidth(options, fontScale) > width;
  return (
    <Field hint={options.find((option) => option.value === value)?.description} {...fieldProps}>
      <View
        role="radiogroup"
        aria-label={fieldProps.label}
        style={[styles.track, !isStacked && styles.row, { backgroundColor: colors.surface }]}
      >
        {options.map((option) => (
          <Button
            key={option.label}
            role="radio"
            aria-checked={option.value === value}
            label={option.label}
            variant={option.value === value ? 'tonal' : 'surface'}
            style={[
              styles.option,
              { flexBasis },
              option.value === value && { borderColor: colors.accent },
            ]}
            onPress={() => onChange(option.value)}
          />
        ))}
      </View>
    </Field>
  );
}

const styles = StyleSheet.create({
  track: { padding: SPACING.xs, borderRadius: RADII.lg + SPACING.xs },
  row: { flexDirection: 'row', flexWrap: 'wrap' },
  option: { flexGrow: 1, flexShrink: 1, paddingHorizontal: SPACING.sm },
});
