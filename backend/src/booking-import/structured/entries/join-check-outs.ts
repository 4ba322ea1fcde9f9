import { countDaysBetween, MAX_TRIP_DAYS } from '@daybyday/core';
import type { ExtractedBooking } from '../../booking-reader.ts';
import { isSameSubject } from '../../proposals/is-same-subject.ts';
import { compareStarts } from '../../proposals/resolved-booking.ts';
import { parseStayTitle } from './parse-stay-title.ts';

function isCheckOut({ type, name = '', start, isCancelled }: ExtractedBooking): boolean {
  const isCandidate = (type === 'other' || type === 'activity') && start.date && !isCancelled;
  return Boolean(isCandidate) && parseStayTitle(name)?.kind === 'checkOut';
}

/** Compares the code, else the name, else the address, else the date. */
function isCheckOutOf(stay: ExtractedBooking, checkOut: ExtractedBooking): boolean {
  const name = parseStayTitle(checkOut.name ?? '')?.name;
  if (stay.confirmationCode && checkOut.confirmationCode) {
    return stay.confirmationCode === checkOut.confirmationCode;
  }
  const hasSameAddress = Boolean(stay.address) && stay.address === checkOut.address;
  if (name) {
    return hasSameAddress || isSameSubject({ name }, stay);
  }
  if (stay.address && checkOut.address) {
    return hasSameAddress || isSameSubject({ name: checkOut.venueName }, stay);
  }
  // One of the dates may be in UTC, or the day after an all-day entry.
  return (
    !stay.end.date || Math.abs(countDaysBetween(stay.end.date, checkOut.start.date ?? '')) <= 1
  );
}

function findOwnStay(
  stays: readonly ExtractedBooking[],
  checkOut: ExtractedBooking,
): ExtractedBooking | undefined {
  return stays.findLast(
    (stay) =>
      compareStarts(stay, checkOut) < 0 &&
      countDaysBetween(stay.start.date ?? '', checkOut.start.date ?? '') < MAX_TRIP_DAYS &&
      isCheckOutOf(stay, checkOut),
  );
}

function addCheckOut(stay: ExtractedBooking, checkOut: ExtractedBooking): ExtractedBooking {
  const remark = parseStayTitle(checkOut.name ?? '')?.isCompound ? checkOut.name : undefined;
  return {
    ...stay,
    confirmationCode: stay.confirmationCode ?? checkOut.confirmationCode,
    note: [...new Set([stay.note, remark, checkOut.note])].filter(Boolean).join('\n'),
    end:
      checkOut.start.time || stay.end.isUtc
        ? checkOut.start
        : { ...checkOut.start, time: stay.end.time },
  };
}

/** Joins each check-out that has an entry of its own to its stay, in whatever order they are listed. */
export function joinCheckOuts(bookings: readonly ExtractedBooking[]): ExtractedBooking[] {
  const stays = bookings
    .filter(({ type, start, isCancelled }) => type === 'lodging' && start.date && !isCancelled)
    .sort(compareStarts);
  const checkOutByStay = new Map<ExtractedBooking, ExtractedBooking>();
  for (const checkOut of bookings.filter(isCheckOut).sort(compareStarts)) {
    const stay = findOwnStay(stays, checkOut);
    if (stay && !checkOutByStay.has(stay)) {
      checkOutByStay.set(stay, checkOut);
    }
  }
  const joinedCheckOuts = new Set(checkOutByStay.values());
  return bookings
    .filter((booking) => !joinedCheckOuts.has(booking))
    .map((booking) => {
      const checkOut = checkOutByStay.get(booking);
      return checkOut ? addCheckOut(booking, checkOut) : booking;
    });
}
