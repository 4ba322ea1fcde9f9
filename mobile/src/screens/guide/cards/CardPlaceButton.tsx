import { isVisitable } from '@daybyday/core';
import type { ReactElement } from 'react';
import { AboutButton } from '../../place/AboutButton';
import { usePlaceSheet } from '../../place/usePlaceSheet';
import type { CardContentProps } from './card-props';

/** Opens the place of a proposed visit. */
export function CardPlaceButton({ plan, card, review }: CardContentProps): ReactElement | null {
  const { place, date } = review.after ?? card.proposal.payload.before ?? {};
  const { openPlace, placeSheet } = usePlaceSheet({
    tripId: plan.id,
    date: date ?? undefined,
    isProposed: true,
  });
  if (!place || !isVisitable(place)) {
    return null;
  }
  return (
    <>
      <AboutButton place={place} onOpen={openPlace} />
      {placeSheet}
    </>
  );
}
