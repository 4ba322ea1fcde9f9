import type { ReactElement } from 'react';
import { SectionHeader } from '../../components';

export function ReminderSettings(): ReactElement {
  return <SectionHeader title="Reminders" />;
}
