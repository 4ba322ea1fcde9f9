import {
  getEntryKey,
  type Agenda,
  type Instant,
  type TimelineEntry,
  type TripPlan,
} from '@daybyday/core';
import { useNavigation } from '@react-navigation/native';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import Coffee from 'lucide-react-native/icons/coffee';
import StickyNote from 'lucide-react-native/icons/sticky-note';
import { memo, type ReactElement } from 'react';
import { Card, ListRow, SectionHeader } from '../../components';
import { EventRow } from '../../components/event';
import { useFormatters, type Formatters } from '../../format';
import { ReminderBanner } from '../reminders/ReminderBanner';
import {
  describeCurrentStop,
  describeNextStop,
  describeNightStop,
  type StopDescription,
} from './describe-stop';
import { FreeTimeCard } from './FreeTimeCard';
import { StopCard } from './StopCard';
import { TodosCard } from './TodosCard';

export interface DayAgendaProps {
  plan: TripPlan;
  agenda: Agenda;
  now: Instant;
}

interface EntrySectionProps {
  plan: TripPlan;
  title: string;
  entries: readonly TimelineEntry[];
}

function EntrySection({ plan, title, entries }: EntrySectionProps): ReactElement | null {
  const navigation = useNavigation();
  if (entries.length === 0) {
    return null;
  }
  return (
    <>
      <SectionHeader title={title} />
      <Card padding="rows">
        {entries.map((entry) => (
          <EventRow
            key={getEntryKey(entry)}
            entry={entry}
            tripTimezone={plan.timezone}
            onPress={() =>
              navigation.navigate('EventDetail', { tripId: plan.id, eventId: entry.event.id })
            }
          />
        ))}
      </Card>
    </>
  );
}

/** Returns the cards above the rest of the day (now, next) and below it (tonight, tomorrow). */
function describeStops(
  { current, next, later, tonight, date }: Agenda,
  now: Instant,
  formatters: Formatters,
): Record<'leadingStops' | 'trailingStops', StopDescription[]> {
  const leadingStops = current.map((entry) => describeCurrentStop(entry, date, formatters));
  const trailingStops: StopDescription[] = [];
  if (next) {
    const stops = next.date > date && later.length === 0 ? trailingStops : leadingStops;
    stops.push(describeNextStop(next, { today: date, now }, formatters));
  }
  if (tonight && !leadingStops.some(({ entry }) => entry.event === tonight.event)) {
    trailingStops.unshift(describeNightStop(tonight, formatters));
  }
  return { leadingStops, trailingStops };
}

export const DayAgenda = memo(function DayAgenda({
  plan,
  agenda,
  now,
}: DayAgendaProps): ReactElement {
  const navigation = useNavigation();
  const { day, later, untimed, earlier } = agenda;
  const { leadingStops, trailingStops } = describeStops(agenda, now, useFormatters());
  const primaryStop = leadingStops.at(0) ?? trailingStops.at(0);

  function renderStop(stop: StopDescription): ReactElement {
    const key = `${stop.entry.kind}:${stop.entry.event.id}`;
    return <StopCard key={key} plan={plan} isPrimary={stop === primaryStop} {...stop} />;
  }

  return (
    <>
      {leadingStops.map(renderStop)}
      {leadingStops.length === 0 && untimed.length === 0 && (
        <Card padding="rows">
          <ListRow
            icon={Coffee}
            title={earlier.length > 0 ? "That's all for today" : 'Nothing planned today'}
          />
        </Card>
      )}
      <FreeTimeCard plan={plan} agenda={agenda} now={now} />
      <ReminderBanner isDenialHidden />
      {day.note !== '' && (
        <Card padding="rows">
          <ListRow icon={StickyNote} tone="neutral" title="Note for today" subtitle={day.note} />
        </Card>
      )}
      <TodosCard tripId={plan.id} isDueOnly />
      <EntrySection plan={plan} title="Later" entries={later} />
      <EntrySection plan={plan} title="No set time" entries={untimed} />
      {trailingStops.map(renderStop)}
      <EntrySection plan={plan} title="Earlier" entries={earlier} />
      <Card padding="rows">
        <ListRow
          icon={CalendarDays}
          title="Open itinerary"
          subtitle={plan.title}
          hasChevron
          onPress={() => navigation.navigate('Itinerary', { tripId: plan.id, dayId: day.id })}
        />
      </Card>
    </>
  );
});
