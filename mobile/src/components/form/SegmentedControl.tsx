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

/** Picks one of two or three options. The selected option's description is the default hint. */
export function SegmentedControl<Value>({
  options,
  value,
  onChange,
  ...fieldProps
}: SegmentedControlProps<Value>): ReactElement {
  const { colors } = useTheme();
  // With large text, an option is as wide as its label, and wraps to another line if it must.
  const flexBasis = useWindowDimensions().fontScale > 1 ? 'auto' : 0;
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
  track: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    padding: SPACING.xs,
    borderRadius: RADII.lg + SPACING.xs,
  },
  option: { flexGrow: 1, flexShrink: 1, paddingHorizontal: SPACING.sm },
});
