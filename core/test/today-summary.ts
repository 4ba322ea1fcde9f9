import { buildTodayView, type TimelineEntry } from '../src/index.ts';
import { buildTrip, type TripInput } from './build-trip.ts';

export function buildAgenda(input: TripInput, now: string) {
  const view = buildTodayView(buildTrip(input), Date.parse(now));
  if (view.phase !== 'during') {
    throw new Error(`Expected phase during, received ${view.phase}`);
  }
  return view;
}

/** Returns the agenda at `now` with each entry replaced by its title. */
export function summarizeAgenda(input: TripInput, now: string) {
  const { date, day, current, next, later, untimed, earlier, tonight } = buildAgenda(input, now);
  const listTitles = (entries: TimelineEntry[]) => entries.map(({ event }) => event.title);
  return {
    date,
    dayIndex: day.index,
    current: listTitles(current),
    next: next?.entry.event.title,
    later: listTitles(later),
    untimed: listTitles(untimed),
    earlier: listTitles(earlier),
    tonight: tonight?.event.title,
  };
}
