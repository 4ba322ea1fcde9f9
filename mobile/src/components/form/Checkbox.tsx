import Check from 'lucide-react-native/icons/check';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTheme } from '../../theme';
import { Icon } from '../Icon';
import { ListRow, type ListRowProps } from '../ListRow';

export interface CheckboxProps extends Omit<
  ListRowProps,
  'value' | 'icon' | 'leading' | 'onPress'
> {
  value: boolean;
  onChange: (value: boolean) => void;
}

/** A `ListRow` that toggles a check mark. */
export function Checkbox({ value, onChange, ...rowProps }: CheckboxProps): ReactElement {
  const { colors } = useTheme();
  const colorStyle = value
    ? { backgroundColor: colors.accent, borderColor: colors.accent }
    : { borderColor: colors.controlOutline };
  return (
    <ListRow
      role="checkbox"
      aria-checked={value}
      onPress={() => onChange(!value)}
      leading={
        <View style={[styles.box, colorStyle]}>
          {value && <Icon icon={Check} color="textOnAccent" size={16} />}
        </View>
      }
      {...rowProps}
    />
  );
}

const styles = StyleSheet.create({
  box: {
    width: 24,
    height: 24,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 1.5,
    borderRadius: 8,
  },
});
