import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { RADII, SPACING, useTheme } from '../theme';
import { Icon, type IconComponent } from './Icon';
import { Row, type RowProps } from './Stack';
import { Text } from './Text';
import { Touchable, type TouchableProps } from './Touchable';

export interface ChipProps extends Omit<TouchableProps, 'children' | 'style'> {
  label: string;
  /** `checkbox` for several choices, `radio` for one choice, `button` for an action. */
  role?: 'button' | 'checkbox' | 'radio';
  isSelected?: boolean;
  icon?: IconComponent;
  /** Shows a dot of this colour before the label. */
  dotColor?: string;
}

export function Chip({
  label,
  role = 'button',
  isSelected = false,
  icon,
  dotColor,
  ...props
}: ChipProps): ReactElement {
  const { colors } = useTheme();
  const foreground = isSelected ? 'textOnAccent' : 'textSecondary';
  return (
    <Touchable
      role={role}
      aria-label={label}
      aria-checked={role === 'button' ? undefined : isSelected}
      style={styles.target}
      {...props}
    >
      <View style={[styles.pill, { backgroundColor: isSelected ? colors.accent : colors.surface }]}>
        {dotColor && (
          <View style={[styles.dot, { backgroundColor: dotColor, borderColor: colors.surface }]} />
        )}
        {icon && <Icon icon={icon} color={foreground} size={16} />}
        <Text
          variant={isSelected ? 'captionStrong' : 'caption'}
          color={foreground}
          style={styles.label}
        >
          {label}
        </Text>
      </View>
    </Touchable>
  );
}

/** Wraps chips onto several lines. Their touch targets provide the space between lines. */
export function ChipGroup({ style, ...props }: RowProps): ReactElement {
  return <Row shouldWrap gap={undefined} style={[styles.group, style]} {...props} />;
}

const styles = StyleSheet.create({
  target: { justifyContent: 'center', maxWidth: '100%', paddingVertical: SPACING.xs },
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    paddingHorizontal: 14,
    paddingVertical: SPACING.sm,
    borderRadius: RADII.lg,
  },
  dot: { width: 12, height: 12, borderRadius: RADII.pill, borderWidth: 1.5 },
  label: { flexShrink: 1 },
  group: { columnGap: SPACING.sm },
});
