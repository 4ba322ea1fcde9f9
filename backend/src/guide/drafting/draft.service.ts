import {
  getTripPlan,
  projectRoute,
  type ProposedRoute,
  type TripState,
  type DestinationDetails,
} from '@daybyday/core';
import { Injectable } from '@nestjs/common';
import { DestinationsService } from '../../destinations/destinations.service.ts';
import { PlacesService } from '../../places/places.service.ts';
import type { TripGazetteer } from '../planning/trip-gazetteer.ts';
import { CandidatePool, type Stopover } from './candidate-pool.ts';
import { findCatalogueRoute } from './catalogue-route.ts';
import { addTravelMode, getUsualTravelMode, resolveRequestedRoute } from './choose-route.ts';
import { describeDraft } from './describe-draft.ts';
import {
  createDestinationCache,
  DestinationLookup,
  type DestinationCache,
} from './destination-lookup.ts';
import { createStoredDraft, type StoredDraft } from './draft-pages.ts';
import { GatewayTransfers } from './gateway-transfers.ts';
import { findHomeJourneys, getArrivalDate } from './open-nights.ts';
import type { PlanningConstraints } from './planning-constraints.ts';
import { TripDrafter } from './trip-drafter.ts';
import { resolveWishes } from './wishes.ts';

export interface DayRange {
  firstIndex: number;
  /** By default the trip's last day. */
  lastIndex?: number;
}

export interface DraftRequest extends DayRange {
  gazetteer: TripGazetteer;
  /** Asks the model, which picks among the places of `destinations`. */
  readConstraints: (destinations: DestinationDetails[]) => Promise<PlanningConstraints>;
}

function listStopovers(state: TripState, lookup: DestinationLookup): Promise<(Stopover | null)[]> {
  const plan = getTripPlan(state);
  const arrivalDate = getArrivalDate(plan);
  return Promise.all(
    plan.days.map(async ({ index, date }) => {
      const location = plan.dayLocations[index].regions.at(-1);
      if (!location || date < arrivalDate) {
        return null;
      }
      const destination = await lookup.findAt(location);
      return {
        destination,
        center: location.isTerminal ? (destination?.place ?? location) : location,
      };
    }),
  );
}

function listDestinations(stopovers: (Stopover | null)[]): DestinationDetails[] {
  return [...new Set(stopovers.flatMap((stopover) => stopover?.destination ?? []))];
}

/** Plans a whole trip once: the model chooses, and this code schedules. */
@Injectable()
export class DraftService {
  private readonly destinationCache: DestinationCache;

  constructor(
    private readonly destinations: DestinationsService,
    private readonly places: PlacesService,
  ) {
    this.destinationCache = createDestinationCache(destinations);
  }

  async createDraft({
    gazetteer,
    readConstraints,
    firstIndex,
    lastIndex,
  }: DraftRequest): Promise<StoredDraft> {
    const { plan } = gazetteer;
    const lookup = new DestinationLookup(this.destinations, this.destinationCache);
    const applyRoute = (route: ProposedRoute | null): TripState =>
      route ? projectRoute(gazetteer.state, route) : gazetteer.state;

    const catalogueRoute = await findCatalogueRoute(plan, this.places, lookup);
    const shownDestinations = listDestinations(
      await listStopovers(applyRoute(catalogueRoute), lookup),
    );
    let constraints = await readConstraints(shownDestinations);
    const requested = await resolveRequestedRoute(plan, constraints.route, this.places, lookup);
    const chosenRoute = requested.route ?? catalogueRoute;
    const stopovers = await listStopovers(applyRoute(chosenRoute), lookup);
    const destinations = listDestinations(stopovers);
    if (destinations.some((destination) => !shownDestinations.includes(destination))) {
      constraints = await readConstraints(destinations);
    }
    const travelMode =
      constraints.travelMode ?? getUsualTravelMode(plan, chosenRoute, destinations);
    const route = addTravelMode(plan, chosenRoute, travelMode);
    const state = applyRoute(route);

    const wishes = await resolveWishes(plan, constraints, {
      service: this.places,
      centers: [
        ...new Set(
          stopovers.flatMap((stopover) => stopover?.destination?.place ?? stopover?.center ?? []),
        ),
      ],
      cataloguePlaces: destinations.flatMap((destination) => destination.places),
    });
    const wallClock = gazetteer.getCurrentWallClock();
    const now = wallClock.date <= plan.endDate ? wallClock : null;
    const context = {
      stopovers,
      constraints,
      lookup,
      now,
      pool: new CandidatePool(gazetteer, wishes),
      gateways: new GatewayTransfers(findHomeJourneys(getTripPlan(state)), lookup),
    };
    const days = await new TripDrafter(state, context).draftDays(
      firstIndex,
      lastIndex ?? plan.days.length - 1,
    );
    const text = describeDraft({
      ...context,
      plan,
      days,
      route,
      omittedStopNames: requested.omittedNames,
    });
    return createStoredDraft(getTripPlan(state), days, route, text);
  }
}
