import type { ExtractedBooking } from '../booking-reader.ts';
import { findCoach, findSeats, formatSeats } from './find-seats.ts';
import { getText, listObjects } from './json-values.ts';
import { findFieldValue, type WalletPass } from './wallet-pass.ts';

type Seating = Pick<ExtractedBooking, 'seats' | 'coach'>;

const SEAT_FIELD = /\b(?:seats?|sitz|(?:sitz)?platz|asiento|posto)\b(?! row| section)/i;
const ROW_FIELD = /\b(?:row|reihe|rang|fila)$/im;
const SECTION_FIELD = /\b(?:sec(?:tion)?|block|sector)$/im;
const COACH_FIELD = /^(?:coach|carriage|car|wagon|wagen|voiture|coche|carrozza)(?: n\w*\.?)?$/im;

function readTaggedSeats({ semantics, transitType }: WalletPass): Seating {
  const seats = listObjects(semantics.seats);
  return {
    seats: seats.flatMap(({ seatNumber, seatRow, seatSection }) =>
      formatSeats([getText(seatNumber) ?? []].flat(), {
        row: getText(seatRow),
        section: transitType ? undefined : getText(seatSection),
      }),
    ),
    coach: transitType === 'PKTransitTypeTrain' ? getText(semantics.carNumber) : undefined,
  };
}

/** Reads the seats that a pass prints, with their row, section or coach, or else those in its tags. */
export function readPassSeats(pass: WalletPass): Seating {
  const printedSeat = findFieldValue(pass, SEAT_FIELD, /\d/);
  if (!printedSeat) {
    return readTaggedSeats(pass);
  }
  const labeledSeats = findSeats(printedSeat);
  const findOtherValue = (field: RegExp): string | undefined =>
    pass.fields.find(({ name, value }) => field.test(name) && value !== printedSeat)?.value;
  const position = { row: findOtherValue(ROW_FIELD), section: findOtherValue(SECTION_FIELD) };
  return {
    seats: labeledSeats.length > 0 ? labeledSeats : formatSeats([printedSeat], position),
    coach: findOtherValue(COACH_FIELD) ?? findCoach(printedSeat),
  };
}
