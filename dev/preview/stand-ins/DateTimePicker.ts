import { useEffect, useEffectEvent } from 'react';
import type { DateTimePickerProps } from '../../../mobile/src/platform/platform-components';
import { showDialog } from './dialogs';
import { createElement } from './dom';

export function DateTimePicker(props: DateTimePickerProps): null {
  const { mode, title, value, minimumDate = '', maximumDate = '', onConfirm, onCancel } = props;
  const reportResult = useEffectEvent((pickedValue: string | null) =>
    pickedValue === null ? onCancel() : onConfirm(pickedValue),
  );

  useEffect(() => {
    const limits = { required: true, min: minimumDate, max: maximumDate };
    const input = createElement('input', { type: mode, value, ...limits });
    const field = createElement('label', {}, mode === 'date' ? 'Date' : 'Time', input);
    const controller = new AbortController();
    showDialog(
      { title, actions: [{ label: 'Done', value: 'done' }] },
      [field],
      controller.signal,
    ).then((answer) => reportResult(answer && input.value));
    return () => controller.abort();
  }, [mode, title, value, minimumDate, maximumDate]);

  return null;
}
