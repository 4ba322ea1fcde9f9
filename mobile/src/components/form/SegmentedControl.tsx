import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { RADII, SPACING, useTheme } from '../../theme';
import { Button } from '../Button';
import { Field, type FieldProps } from './Field';
import type { SelectOption } from './filter-options';

export interface SegmentedControlProps<Value> extends FieldProps {
  options: readonly SelectOption<Value>[];
  value: Value;
  onChange: (value: Value) => void;
}

/** At the default text size. Options wrap to another line rather than break a word. */
const MIN_OPTION_WIDTH = 80;

/** Picks one of two or three options. The selected option's description is the default hint. */
export function SegmentedControl<Value>({
  options,
  value,
  onChange,
  ...fieldProps
}: SegmentedControlProps<Value>): ReactElement {
  const { colors } = useTheme();
  const { fontScale } = useWindowDimensions();
  return (
    <Field hint={options.find((option) => option.value === value)?.description} {...fieldProps}>
      <View
        role="radiogroup"
        aria-label={fieldProps.label}
        style={[styles.track, { backgroundColor: colors.surface }]}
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
              { flexBasis: MIN_OPTION_WIDTH * fontScale },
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
  track: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    padding: SPACING.xs,
    borderRadius: RADII.lg + SPACING.xs,
  },
  option: { flexGrow: 1, flexShrink: 1, paddingHorizontal: SPACING.sm },
});
