import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { RADII, useTheme } from '../theme';

export interface ProgressBarProps {
  /** Read by screen readers. */
  label: string;
  /** Above `max`, the bar takes the warning colours and shows the excess as a second segment. */
  value: number;
  max: number;
  /** Read instead of a percentage; for example "€550 of €500". */
  valueText?: string;
}

export function ProgressBar({ label, value, max, valueText }: ProgressBarProps): ReactElement {
  const { colors } = useTheme();
  const isExceeded = value > max;
  const fraction = Math.max(0, Math.min(value, max)) / (Math.max(value, max) || 1);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={isExceeded ? 100 : Math.round(fraction * 100)}
      aria-valuetext={valueText}
      style={[styles.track, !isExceeded && { backgroundColor: colors.border }]}
    >
      <View
        style={{
          width: `${fraction * 100}%`,
          backgroundColor: isExceeded ? colors.warningFill : colors.accent,
        }}
      />
      {isExceeded && <View style={[styles.excess, { backgroundColor: colors.warning }]} />}
    </View>
  );
}

const styles = StyleSheet.create({
  track: { flexDirection: 'row', gap: 3, height: 12, borderRadius: RADII.pill, overflow: 'hidden' },
  excess: { flex: 1 },
});
