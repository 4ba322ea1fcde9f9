import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { useEffect, useEffectEvent } from 'react';
import { uses24HourClock } from 'react-native-localize';
import type { DateTimePickerProps } from '../platform-components';
import { buildPickerOptions, readPickedValue } from './picker-values';

/** Uses the imperative API, because the library's component reopens the dialog on a re-render. */
export function AndroidDateTimePicker(props: DateTimePickerProps): null {
  const openDialog = useEffectEvent(() =>
    DateTimePickerAndroid.open({
      ...buildPickerOptions(props),
      is24Hour: uses24HourClock(),
      onValueChange: (_event, date) => props.onConfirm(readPickedValue(date, props)),
      onDismiss: props.onCancel,
      onError: props.onCancel,
    }),
  );

  useEffect(() => {
    openDialog();
    return () => {
      DateTimePickerAndroid.dismiss(props.mode);
    };
  }, [props.mode]);

  return null;
}
