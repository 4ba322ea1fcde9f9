import {
  buildDayRoutes,
  getTripPlan,
  projectProposals,
  type LocalDate,
  type ProposalCard,
} from '@daybyday/core';
import { useMemo, type ReactElement } from 'react';
import { CardMap } from '../../../components/map/CardMap';
import { useFormatters } from '../../../format';
import { useTripState } from '../../../hooks/open-trip-hooks';
import { buildPolylines, listDayItems } from '../../map/day-items';

interface DraftMapProps {
  tripId: string;
  cards: readonly ProposalCard[];
  /** Null for all days. */
  dayIndex: number | null;
  onOpenDay: (date: LocalDate | undefined) => void;
}

/** Shows the trip as it would be with every card that is not rejected. */
export function DraftMap({ tripId, cards, dayIndex, onOpenDay }: DraftMapProps): ReactElement {
  const state = useTripState(tripId);
  const plan = useMemo(() => {
    const proposals = cards
      .filter(({ status }) => status !== 'rejected')
      .map(({ proposal }) => proposal);
    return getTripPlan(projectProposals(state, proposals));
  }, [cards, state]);
  const dayRoutes = useMemo(
    () => buildDayRoutes(plan).filter(({ day }) => dayIndex === null || day.index === dayIndex),
    [dayIndex, plan],
  );
  const formatters = useFormatters();
  const items = useMemo(
    () => dayRoutes.flatMap((dayRoute) => listDayItems(dayRoute, formatters)),
    [dayRoutes, formatters],
  );
  return (
    <CardMap
      items={items}
      routes={buildPolylines(dayRoutes)}
      onOpen={({ event }) => onOpenDay(event?.date)}
    />
  );
}
