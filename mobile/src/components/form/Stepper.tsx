import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import { IconButton } from '../IconButton';
import { Text } from '../Text';
import { Field, type FieldProps } from './Field';
import { useControlStyle } from './useControlStyle';

export interface StepperProps extends FieldProps {
  value: number;
  min: number;
  max: number;
  onChange: (value: number) => void;
}

export function Stepper({ value, min, max, onChange, ...fieldProps }: StepperProps): ReactElement {
  const { label, error } = fieldProps;
  const controlStyle = useControlStyle({ hasError: Boolean(error) });

  function changeValue(nextValue: number): void {
    onChange(nextValue);
    AccessibilityInfo.announceForAccessibility(`${label}: ${nextValue}`);
  }

  return (
    <Field {...fieldProps}>
      <View style={controlStyle}>
        <IconButton
          icon={Minus}
          label={`Decrease ${label}`}
          isRepeatable
          isDisabled={value <= min}
          onPress={() => changeValue(value - 1)}
        />
        <Text align="center" style={styles.value}>
          {value}
        </Text>
        <IconButton
          icon={Plus}
          label={`Increase ${label}`}
          isRepeatable
          isDisabled={value >= max}
          onPress={() => changeValue(value + 1)}
        />
      </View>
    </Field>
  );
}

const styles = StyleSheet.create({
  value: { flexGrow: 1, minWidth: 20 },
});
