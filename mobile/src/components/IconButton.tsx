import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { MIN_TOUCH_SIZE, RADII, useTheme } from '../theme';
import { BUTTON_COLORS, type ButtonVariant } from './button-colors';
import { Icon, type IconComponent } from './Icon';
import { Touchable, type TouchableProps } from './Touchable';

export interface IconButtonProps extends Omit<TouchableProps, 'children'> {
  icon: IconComponent;
  /** Read by screen readers. */
  label: string;
  variant?: ButtonVariant;
}

export function IconButton({
  icon,
  label,
  variant = 'surface',
  style,
  ...props
}: IconButtonProps): ReactElement {
  const { colors } = useTheme();
  const { foreground, background } = BUTTON_COLORS[variant];
  return (
    <Touchable
      aria-label={label}
      style={[styles.button, { backgroundColor: colors[background] }, style]}
      {...props}
    >
      <Icon icon={icon} color={foreground} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    width: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.pill,
  },
});
