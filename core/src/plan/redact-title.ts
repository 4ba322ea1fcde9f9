import type { PlanEvent } from './trip-plan.ts';

/** A shorter code, such as a table number, could be part of any word or number. */
const MIN_REDACTED_CODE_LENGTH = 4;

/** A typed or imported title can repeat the booking's code, with other spaces or hyphens. */
export function redactTitle({ title, booking }: PlanEvent): string {
  const characters = booking?.confirmationCode.match(/[^\s.-]/g) ?? [];
  const escapedCharacters = characters.map((character) => character.replace(/\W/, '\\$&'));
  const pattern = new RegExp(escapedCharacters.join('[\\s.-]*'), 'gi');
  return characters.length < MIN_REDACTED_CODE_LENGTH ? title : title.replace(pattern, '…');
}
