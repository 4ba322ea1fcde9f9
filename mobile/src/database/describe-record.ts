import type { Entity, TripState } from '@daybyday/core';

function quoteName(name: string | undefined, fallback: string): string {
  return name ? `“${name}”` : fallback;
}

/** Returns a record's name for use inside a sentence, such as `the booking for “Tram 28”`. */
export function describeRecord(state: TripState, entity: Entity, id: string): string {
  switch (entity) {
    case 'trip':
    case 'tripMember':
      return 'the trip details';
    case 'day': {
      const day = state.day.get(id);
      return day ? `Day ${day.index + 1}` : 'a day';
    }
    case 'event':
      return quoteName(state.event.get(id)?.title, 'an event');
    case 'place':
      return quoteName(state.place.get(id)?.name, 'a place');
    case 'packingItem':
      return quoteName(state.packingItem.get(id)?.text, 'a packing item');
    case 'expense':
      return quoteName(state.expense.get(id)?.note, 'an expense');
    case 'photo':
      return quoteName(state.photo.get(id)?.caption, 'a photo');
    case 'attachment':
      return quoteName(state.attachment.get(id)?.fileName, 'a ticket');
    case 'booking':
      return `the booking for ${describeRecord(state, 'event', state.booking.get(id)?.eventId ?? '')}`;
    case 'comment':
      return `a comment on ${describeRecord(state, 'event', state.comment.get(id)?.eventId ?? '')}`;
  }
}
