import { createId } from '@daybyday/core';
import type { CalendarService } from '../../../mobile/src/platform/schedule-services';
import { assertCalendarAccess } from '../../../mobile/test/fakes/fake-calendar';
import { getPermission, requestPermission } from './permissions';

/** An entry's id is its key in `localStorage`. */
export const calendar: CalendarService = {
  requestPermission: () => requestPermission('calendar'),
  async saveEntry(entry, existingId) {
    assertCalendarAccess(getPermission('calendar'));
    const isUpdate = existingId !== null && existingId in localStorage;
    const id = isUpdate ? existingId : `calendar.${createId()}`;
    localStorage.setItem(id, JSON.stringify(entry));
    return id;
  },
  async removeEntry(id) {
    assertCalendarAccess(getPermission('calendar'));
    localStorage.removeItem(id);
  },
};
