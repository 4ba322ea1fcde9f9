import { eventFieldsSchema, type EventType } from '../schemas/index.ts';
import { isJourney } from '../travel/index.ts';
import type { PlaceInput } from '../places/place-input.ts';

interface TitleSource {
  type: EventType;
  place: PlaceInput | null;
  endPlace?: PlaceInput | null;
  isRental?: boolean;
}

/** An airport's address starts with its city. */
function getCityName({ category, name, address = '' }: PlaceInput): string {
  return category === 'airport' && address.includes(',') ? address.split(',')[0] : name;
}

function describeJourney({ type, place, endPlace }: TitleSource): string {
  const [origin, destination] = [place, endPlace].map((stop) =>
    stop && type === 'flight' ? getCityName(stop) : stop?.name,
  );
  if (!destination) {
    return origin ? `From ${origin}` : '';
  }
  return origin ? `${origin} to ${destination}` : `To ${destination}`;
}

/** Returns "New York to Lisbon" for a journey and otherwise the place's name; '' without a place. */
export function suggestEventTitle(event: TitleSource): string {
  if (event.isRental) {
    return 'Hire car';
  }
  const title = isJourney(event) ? describeJourney(event) : (event.place?.name ?? '');
  // The cut must not leave half of a surrogate pair, which cannot be stored.
  return title
    .slice(0, eventFieldsSchema.shape.title.maxLength ?? title.length)
    .replace(/[\ud800-\udbff]$/, '')
    .trim();
}
