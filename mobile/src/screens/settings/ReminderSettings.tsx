import Bell from 'lucide-react-native/icons/bell';
import Clock from 'lucide-react-native/icons/clock';
import { useState, type ReactElement } from 'react';
import { Card, ListRow, SectionHeader, SelectSheet, SwitchRow } from '../../components';
import { formatReminderOffset, REMINDER_OFFSETS } from '../../format';
import { useReminderPreferences, useSettings, useUser } from '../../hooks/session-hooks';
import { ReminderBanner } from '../reminders/ReminderBanner';

export function ReminderSettings(): ReactElement {
  const userId = useUser().id;
  const { updateReminders } = useSettings();
  const preferences = useReminderPreferences();
  const [isChoosingOffset, setIsChoosingOffset] = useState(false);
  return (
    <>
      <SectionHeader title="Reminders" />
      <ReminderBanner />
      <Card padding="rows">
        <SwitchRow
          icon={Bell}
          title="Event reminders"
          subtitle="For events with a time"
          value={preferences.areRemindersEnabled}
          onChange={(areRemindersEnabled) => updateReminders(userId, { areRemindersEnabled })}
        />
        {preferences.areRemindersEnabled && (
          <ListRow
            icon={Clock}
            title="Default reminder"
            subtitle={formatReminderOffset(preferences.defaultReminderOffsetMin)}
            hasChevron
            onPress={() => setIsChoosingOffset(true)}
          />
        )}
      </Card>
      <SelectSheet
        isOpen={isChoosingOffset}
        title="Default reminder"
        options={REMINDER_OFFSETS.map((value) => ({ value, label: formatReminderOffset(value) }))}
        value={preferences.defaultReminderOffsetMin}
        onChange={(defaultReminderOffsetMin) =>
          updateReminders(userId, { defaultReminderOffsetMin })
        }
        onClose={() => setIsChoosingOffset(false)}
      />
    </>
  );
}
