import { createId } from '@daybyday/core';
import type { CalendarService } from '../../../mobile/src/platform/schedule-services';
import {
  assertCalendarAccess,
  createCalendarQueries,
} from '../../../mobile/test/fakes/fake-calendar';
import { getPermission, requestPermission } from './permissions';

const ID_PREFIX = 'calendar.';

/** An entry's id is its key in `localStorage`. */
export const calendar: CalendarService = {
  requestPermission: () => requestPermission('calendar'),
  ...createCalendarQueries(() => {
    assertCalendarAccess(getPermission('calendar'));
    return Object.entries(localStorage)
      .filter(([id]) => id.startsWith(ID_PREFIX))
      .map(([id, json]) => [id, JSON.parse(json)]);
  }),
  async saveEntry(entry, existingId) {
    assertCalendarAccess(getPermission('calendar'));
    const isUpdate = existingId !== null && existingId in localStorage;
    const id = isUpdate ? existingId : ID_PREFIX + createId();
    localStorage.setItem(id, JSON.stringify(entry));
    return id;
  },
  async removeEntry(id) {
    assertCalendarAccess(getPermission('calendar'));
    localStorage.removeItem(id);
  },
};
