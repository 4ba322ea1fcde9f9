import { useState, type ReactElement, type ReactNode, type Ref } from 'react';
import { StyleSheet, TextInput, View, type TextInputProps } from 'react-native';
import { MIN_TOUCH_SIZE, SPACING, TEXT_STYLES, useTheme } from '../../theme';
import { Icon, type IconComponent } from '../Icon';
import { MAX_TEXT_SCALE } from '../Text';
import { Field, type FieldProps } from './Field';
import { CONTROL_PADDING, useControlStyle } from './useControlStyle';

export interface TextFieldProps
  extends
    FieldProps,
    Omit<TextInputProps, 'style' | 'onChange' | 'onChangeText' | 'onFocus' | 'onBlur'> {
  value: string;
  onChange: (text: string) => void;
  onFocus?: () => void;
  onBlur?: () => void;
  icon?: IconComponent;
  /** Inside the box, after the text; for example an `IconButton`. */
  trailing?: ReactNode;
  /** For codes. */
  isMonospace?: boolean;
  ref?: Ref<TextInput>;
}

export function TextField({
  label,
  isLabelHidden,
  hint,
  error,
  style,
  icon,
  trailing,
  isMonospace,
  onChange,
  onFocus,
  onBlur,
  ...inputProps
}: TextFieldProps): ReactElement {
  const { colors } = useTheme();
  const [isFocused, setIsFocused] = useState(false);
  const controlStyle = useControlStyle({ hasError: Boolean(error), isFocused });
  return (
    <Field label={label} isLabelHidden={isLabelHidden} hint={hint} error={error} style={style}>
      <View style={controlStyle}>
        {icon && (
          <View style={styles.icon}>
            <Icon icon={icon} size={18} />
          </View>
        )}
        <TextInput
          aria-label={label}
          accessibilityHint={error ?? hint}
          maxFontSizeMultiplier={MAX_TEXT_SCALE}
          placeholderTextColor={colors.textSecondary}
          cursorColor={colors.accent}
          onChangeText={onChange}
          onFocus={() => {
            setIsFocused(true);
            onFocus?.();
          }}
          onBlur={() => {
            setIsFocused(false);
            onBlur?.();
          }}
          style={[
            styles.input,
            inputProps.multiline && styles.multiline,
            isMonospace && styles.monospace,
            { color: colors.textPrimary },
          ]}
          {...inputProps}
        />
        {trailing}
      </View>
    </Field>
  );
}

const styles = StyleSheet.create({
  icon: { marginLeft: CONTROL_PADDING, marginRight: -SPACING.xs },
  // No `lineHeight`: on iOS it pushes a single line of text off centre.
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: MIN_TOUCH_SIZE,
    paddingHorizontal: CONTROL_PADDING,
    paddingVertical: SPACING.md,
    fontFamily: TEXT_STYLES.body.fontFamily,
    fontSize: TEXT_STYLES.body.fontSize,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  multiline: { maxHeight: 160, paddingTop: SPACING.md, textAlignVertical: 'top' },
  monospace: { fontFamily: TEXT_STYLES.mono.fontFamily },
});
