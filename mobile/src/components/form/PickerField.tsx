import ChevronDown from 'lucide-react-native/icons/chevron-down';
import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';
import { SPACING } from '../../theme';
import { Icon, type IconComponent } from '../Icon';
import { IconButton } from '../IconButton';
import { Text } from '../Text';
import { Touchable } from '../Touchable';
import { Field, type FieldProps } from './Field';
import { CONTROL_PADDING, useControlStyle } from './useControlStyle';

export interface PickerFieldProps extends FieldProps {
  /** Null shows `placeholder`. */
  valueText: string | null;
  placeholder?: string;
  icon?: IconComponent;
  hasChevron?: boolean;
  onPress: () => void;
  /** Adds a Clear button while there is a value. */
  onClear?: () => void;
}

/** A field that opens a picker. Screen readers read it as "label, value". */
export function PickerField({
  valueText,
  placeholder = 'Choose',
  icon,
  hasChevron,
  onPress,
  onClear,
  ...fieldProps
}: PickerFieldProps): ReactElement {
  const controlStyle = useControlStyle({ hasError: Boolean(fieldProps.error) });
  const canClear = onClear !== undefined && valueText !== null;
  return (
    <Field {...fieldProps}>
      <View style={controlStyle}>
        <Touchable
          aria-label={`${fieldProps.label}, ${valueText ?? placeholder}`}
          style={[styles.button, canClear && styles.beforeClearButton]}
          onPress={() => {
            Keyboard.dismiss();
            onPress();
          }}
        >
          {icon && <Icon icon={icon} size={18} />}
          <Text color={valueText === null ? 'textSecondary' : 'textPrimary'} style={styles.value}>
            {valueText ?? placeholder}
          </Text>
          {hasChevron && !canClear && <Icon icon={ChevronDown} color="textSecondary" size={18} />}
        </Touchable>
        {canClear && (
          <IconButton
            icon={X}
            label={`Clear ${fieldProps.label}`}
            variant="plain"
            onPress={onClear}
          />
        )}
      </View>
    </Field>
  );
}

const styles = StyleSheet.create({
  button: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingLeft: CONTROL_PADDING,
    paddingRight: SPACING.sm,
    paddingVertical: SPACING.sm,
  },
  beforeClearButton: { paddingRight: 0 },
  value: { flex: 1 },
});
