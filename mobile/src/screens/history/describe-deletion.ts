import { getDayRemoval, type DayRemoval, type HistoryChange, type TripState } from '@daybyday/core';
import type { ValueFormatters } from '../../components/trip/describe-values';
import { formatCount, joinDetails } from '../../format';
import { describeChangedRecord, describeChangedValues } from './describe-record-change';

export interface DeletionText {
  /** For use inside a sentence. */
  name: string;
  values: string;
}

function describeDayRemoval(
  { days, events }: DayRemoval,
  { formatDayAndDate }: ValueFormatters,
): DeletionText {
  const dates = days.map(({ date }) => formatDayAndDate(date)).join(', ');
  return {
    name: days.length === 1 ? 'a day' : formatCount(days.length, 'day'),
    values: joinDetails(
      dates,
      ...events.map(({ title }) => title),
      ...days.map(({ note }) => note),
    ),
  };
}

/** Returns the text of a card in Recently deleted. */
export function describeDeletion(
  state: TripState,
  deletion: HistoryChange,
  formatters: ValueFormatters,
): DeletionText {
  const { entity, record, changeSetId } = deletion;
  if (entity === 'day') {
    return describeDayRemoval(getDayRemoval(state, changeSetId), formatters);
  }
  const comment = entity === 'comment' ? state.comment.get(record.id) : undefined;
  return {
    name: describeChangedRecord(state, deletion),
    values: comment?.text ?? describeChangedValues(state, deletion, formatters),
  };
}
