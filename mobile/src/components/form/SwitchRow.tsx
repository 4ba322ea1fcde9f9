import type { ReactElement } from 'react';
import { StyleSheet, Switch, View } from 'react-native';
import { LIGHT_COLORS, useTheme } from '../../theme';
import { ListRow, type ListRowProps } from '../ListRow';

export interface SwitchRowProps extends Pick<
  ListRowProps,
  'title' | 'subtitle' | 'icon' | 'isDisabled'
> {
  value: boolean;
  onChange: (value: boolean) => void;
}

/** The whole row is the control; the switch only shows its state. */
export function SwitchRow({ value, onChange, ...rowProps }: SwitchRowProps): ReactElement {
  const { colors } = useTheme();
  return (
    <ListRow
      role="switch"
      aria-label={rowProps.title}
      aria-checked={value}
      accessibilityHint={rowProps.subtitle}
      onPress={() => onChange(!value)}
      trailing={
        <View aria-hidden style={styles.indicator}>
          <Switch
            value={value}
            thumbColor={LIGHT_COLORS.surface}
            trackColor={{ false: colors.controlOutline, true: colors.accent }}
          />
        </View>
      }
      {...rowProps}
    />
  );
}

const styles = StyleSheet.create({
  indicator: { pointerEvents: 'none' },
});
