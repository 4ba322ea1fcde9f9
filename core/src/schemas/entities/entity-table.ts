import { attachment } from './attachment.ts';
import { booking } from './booking.ts';
import { comment } from './comment.ts';
import { day } from './day.ts';
import type { EntityDeclaration, ParentDeclaration } from './declare-entity.ts';
import { event } from './event.ts';
import { expense } from './expense.ts';
import { issueDismissal } from './issue-dismissal.ts';
import { lostValue } from './lost-value.ts';
import { namedTraveller } from './named-traveller.ts';
import { packingItem, personalPackingItem } from './packing-item.ts';
import { photo } from './photo.ts';
import { placeVote } from './place-vote.ts';
import { place } from './place.ts';
import { todo, todoDismissal } from './todo.ts';
import { tripMember } from './trip-member.ts';
import { trip } from './trip.ts';

/** The entities that ops write. Each follows those that it refers to, as the server stores them in this order. */
const WRITABLE_DECLARATIONS = {
  trip,
  place,
  day,
  event,
  booking,
  issueDismissal,
  packingItem,
  personalPackingItem,
  placeVote,
  todo,
  todoDismissal,
  namedTraveller,
  expense,
  photo,
  comment,
  attachment,
};

/** The entities that only the server writes. */
const SERVER_DECLARATIONS = { tripMember, lostValue };

const DECLARATIONS = { ...WRITABLE_DECLARATIONS, ...SERVER_DECLARATIONS };

export type Declarations = typeof DECLARATIONS;
export type Entity = keyof Declarations;
export type WritableEntity = keyof typeof WRITABLE_DECLARATIONS;

export const ENTITIES = Object.keys(DECLARATIONS) as readonly Entity[];
export const WRITABLE_ENTITIES = Object.keys(WRITABLE_DECLARATIONS) as readonly WritableEntity[];

/** Returns a declaration for code that handles every entity alike. */
export function getDeclaration(entity: Entity): EntityDeclaration {
  return DECLARATIONS[entity] as EntityDeclaration;
}

export function listChildEntities(
  parentEntity: Entity,
  relation: ParentDeclaration['relation'],
): WritableEntity[] {
  return WRITABLE_ENTITIES.filter((entity) => {
    const { parent } = getDeclaration(entity);
    return parent?.entity === parentEntity && parent.relation === relation;
  });
}

export function isWritableEntity(entity: Entity): entity is WritableEntity {
  return entity in WRITABLE_DECLARATIONS;
}
