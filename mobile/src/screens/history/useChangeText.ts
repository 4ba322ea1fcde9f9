import {
  convertToWallClock,
  countDaysBetween,
  type HistoryChange,
  type TripState,
} from '@daybyday/core';
import { useState } from 'react';
import { useFormatters, useMoneyFormatter } from '../../format';
import { useUser } from '../../hooks/session-hooks';
import { usePlatform } from '../../platform/PlatformContext';
import { describeDeletion, type DeletionText } from './describe-deletion';
import { describeChangedValues, describeRecordChange } from './describe-record-change';

export interface ChangeText {
  getAuthor(authorId: string | null): { name: string; isUser: boolean };
  /** "Today, 15:00" or "3 Jun, 15:00". */
  describeTime(time: string): string;
  describeDeletion(deletion: HistoryChange): DeletionText;
  describeAction(change: HistoryChange): string;
  describeValues(change: HistoryChange): string;
}

const RELATIVE_DAY_NAMES = ['Today', 'Yesterday'];

/** Returns the functions that word the changes of `state`. */
export function useChangeText(state: TripState, now: number): ChangeText {
  const user = useUser();
  const formatters = { ...useFormatters(), ...useMoneyFormatter() };
  const { device } = usePlatform();
  const [{ timezone }] = useState(() => device.getRegionalSettings());
  const members = Array.from(state.tripMember.values());
  return {
    getAuthor(authorId) {
      const member = members.find(({ userId }) => userId !== null && userId === authorId);
      return { name: member?.displayName || 'Someone', isUser: authorId === user.id };
    },
    describeTime(timestamp) {
      const { date, time } = convertToWallClock(Date.parse(timestamp), timezone);
      const dayCount = countDaysBetween(date, convertToWallClock(now, timezone).date);
      return `${RELATIVE_DAY_NAMES[dayCount] ?? formatters.formatDate(date)}, ${formatters.formatTime(time)}`;
    },
    describeDeletion: (deletion) => describeDeletion(state, deletion, formatters),
    describeAction: (change) => describeRecordChange(state, change),
    describeValues: (change) => describeChangedValues(state, change, formatters),
  };
}
