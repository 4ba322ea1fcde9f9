import NativePicker from '@react-native-community/datetimepicker';
import { type ReactElement, useState } from 'react';
import { StyleSheet } from 'react-native';
import { BottomSheet } from '../../components/BottomSheet';
import { Button } from '../../components/Button';
import { useTheme } from '../../theme';
import type { DateTimePickerProps } from '../platform-components';
import { buildPickerOptions, readPickedValue } from './picker-values';

export function IosDateTimePicker(props: DateTimePickerProps): ReactElement {
  const { colors } = useTheme();
  const options = buildPickerOptions(props);
  const [selectedDate, setSelectedDate] = useState(options.value);
  return (
    <BottomSheet isOpen title={props.title} onClose={props.onCancel}>
      <NativePicker
        {...options}
        testID="date-time-picker"
        value={selectedDate}
        display={props.mode === 'date' ? 'inline' : 'spinner'}
        accentColor={colors.accent}
        style={styles.picker}
        onValueChange={(_event, date) => setSelectedDate(date)}
      />
      <Button
        label="Done"
        size="large"
        onPress={() => props.onConfirm(readPickedValue(selectedDate, props))}
      />
    </BottomSheet>
  );
}

const styles = StyleSheet.create({ picker: { alignSelf: 'center' } });
