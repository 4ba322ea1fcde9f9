import {
  buildDayRoutes,
  findPlanEvent,
  getTripPlan,
  projectProposals,
  type LocalDate,
  type ProposalCard,
} from '@daybyday/core';
import { useMemo, type ReactElement } from 'react';
import { useTripState } from '../../../hooks/open-trip-hooks';
import { buildPins } from '../../map/map-overlays';
import { RouteMap } from '../../map/RouteMap';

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
  const pins = useMemo(() => buildPins(dayRoutes), [dayRoutes]);
  return (
    <RouteMap
      dayRoutes={dayRoutes}
      pins={pins}
      onOpenEvent={(eventId) => onOpenDay(findPlanEvent(plan, eventId)?.date)}
    />
  );
}
