import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { RADII, SPACING, useTheme } from '../theme';
import { BUTTON_COLORS, type ButtonVariant } from './button-colors';
import { Icon, type IconComponent } from './Icon';
import { Spinner } from './Spinner';
import { Text } from './Text';
import { Touchable, type TouchableProps } from './Touchable';

export interface ButtonProps extends Omit<TouchableProps, 'children'> {
  label: string;
  variant?: ButtonVariant;
  /** `large` is for a screen's main action, and `compact` for a toolbar. */
  size?: 'compact' | 'regular' | 'large';
  icon?: IconComponent;
  /** Follows the label; for example a count. */
  trailing?: ReactNode;
  /** Shows a spinner and ignores presses. */
  isBusy?: boolean;
  /** Shares the width of a `Row` with its siblings. */
  isFlexible?: boolean;
}

export function Button({
  label,
  variant = 'primary',
  size = 'regular',
  icon,
  trailing,
  isBusy = false,
  isDisabled = false,
  isFlexible = false,
  style,
  ...props
}: ButtonProps): ReactElement {
  const { colors } = useTheme();
  const { foreground, background, border } = BUTTON_COLORS[variant];
  const colorStyle = { backgroundColor: colors[background], borderColor: colors[border] };
  return (
    <Touchable
      aria-label={label}
      aria-busy={isBusy}
      isDisabled={isDisabled || isBusy}
      style={[styles.button, styles[size], colorStyle, isFlexible && styles.flexible, style]}
      {...props}
    >
      {isBusy && <Spinner color={foreground} />}
      {icon && !isBusy && (
        <Icon icon={icon} color={foreground} size={size === 'compact' ? 16 : 18} />
      )}
      <Text variant="bodyStrong" color={foreground} align="center" style={styles.label}>
        {label}
      </Text>
      {trailing}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    paddingVertical: SPACING.xs,
    borderRadius: RADII.pill,
    borderWidth: 1,
  },
  compact: { paddingHorizontal: SPACING.sm, gap: SPACING.xs },
  regular: { paddingHorizontal: SPACING.lg },
  large: { paddingHorizontal: SPACING.xl, minHeight: 52 },
  flexible: { flex: 1, paddingHorizontal: SPACING.sm },
  label: { flexShrink: 1 },
});
