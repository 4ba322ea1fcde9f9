import Bell from 'lucide-react-native/icons/bell';
import type { ReactElement } from 'react';
import { SelectField } from '../../../components';
import { formatReminderOffset, REMINDER_OFFSETS } from '../../../format';
import { useReminderPreferences } from '../../../hooks/session-hooks';
import type { EventFormProps } from './useEventForm';

export function ReminderField({ form }: EventFormProps): ReactElement {
  const { areRemindersEnabled, defaultReminderOffsetMin } = useReminderPreferences();
  const selectedOffset = form.values.reminderOffsetMin;
  // The guide can set an offset that is not in the list.
  const offsets = Array.from(new Set([null, ...REMINDER_OFFSETS, selectedOffset]));
  const defaultLabel = `Default (${formatReminderOffset(defaultReminderOffsetMin).toLowerCase()})`;
  return (
    <SelectField
      label="Reminder"
      icon={Bell}
      hint={areRemindersEnabled ? undefined : 'Reminders are turned off in Settings.'}
      options={offsets.map((offset) => ({
        value: offset,
        label: offset === null ? defaultLabel : formatReminderOffset(offset),
      }))}
      value={selectedOffset}
      onChange={(reminderOffsetMin) => form.changeValues({ reminderOffsetMin })}
    />
  );
}
