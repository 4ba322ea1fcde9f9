import {
  convertTimeToMinutes,
  estimateTravelMinutes,
  getEventEnd,
  isLongJourney,
  isSameRegion,
  isTimedEvent,
  shiftTime,
  type DestinationDetails,
  type LocalTime,
  type Place,
  type PlanEvent,
} from '@daybyday/core';
import type { DayDrafter } from './day-drafter.ts';
import type { DestinationLookup } from './destination-lookup.ts';
import type { HomeJourneys } from './open-nights.ts';
import { chooseTransfer, DEPARTURE_STEP_MINUTES, getBufferMinutes } from './transfers.ts';

const EARLIEST_DEPARTURE_MINUTE = 6 * 60;
const LATEST_ARRIVAL_MINUTE = 23 * 60 + 30;
/** For a delay between two journeys on separate tickets. */
const CONNECTION_SLACK_MINUTES = 30;

/** Connects the journeys from and to home with the route, if they use a city in another region. */
export class GatewayTransfers {
  /** The journeys that no transfer on the same day can connect. */
  readonly unconnectedJourneys: { title: string; destinationName: string }[] = [];

  constructor(
    private readonly journeys: HomeJourneys,
    private readonly lookup: DestinationLookup,
  ) {}

  async addArrivalTransfer(drafter: DayDrafter, destination: DestinationDetails): Promise<void> {
    const journey = this.journeys.inbound;
    if (!journey || !isTimedEvent(journey) || getEventEnd(journey).date !== drafter.day.date) {
      return;
    }
    const gateway = await this.findGateway(drafter, journey.endPlace, destination);
    if (!gateway) {
      return;
    }
    const { travelMode } = drafter.plan;
    const transfer = chooseTransfer(gateway, destination, travelMode);
    const readyMinute =
      convertTimeToMinutes(getEventEnd(journey).time) +
      getBufferMinutes(journey.type).after +
      estimateTravelMinutes(journey.endPlace, transfer.origin, travelMode) +
      getBufferMinutes(transfer.mode).before;
    const startMinute = Math.ceil(readyMinute / DEPARTURE_STEP_MINUTES) * DEPARTURE_STEP_MINUTES;
    if (startMinute + transfer.minutes > LATEST_ARRIVAL_MINUTE) {
      this.addUnconnectedJourney(journey, destination);
    } else {
      drafter.addTransfer(transfer, shiftTime('00:00', startMinute));
    }
  }

  /** Returns the time of the transfer, if it adds one. */
  async addDepartureTransfer(
    drafter: DayDrafter,
    destination: DestinationDetails,
  ): Promise<LocalTime | undefined> {
    const journey = this.journeys.outbound;
    if (!journey?.startTime || journey.date !== drafter.day.date) {
      return undefined;
    }
    const gateway = await this.findGateway(drafter, journey.place, destination);
    if (!gateway) {
      return undefined;
    }
    const { travelMode } = drafter.plan;
    const transfer = chooseTransfer(destination, gateway, travelMode);
    const latestMinute =
      convertTimeToMinutes(journey.startTime) -
      getBufferMinutes(journey.type).before -
      CONNECTION_SLACK_MINUTES -
      estimateTravelMinutes(transfer.terminus, journey.place, travelMode) -
      getBufferMinutes(transfer.mode).after -
      transfer.minutes;
    if (latestMinute < EARLIEST_DEPARTURE_MINUTE) {
      this.addUnconnectedJourney(journey, destination);
      return undefined;
    }
    const startTime = shiftTime('00:00', latestMinute - (latestMinute % DEPARTURE_STEP_MINUTES));
    drafter.addTransfer(transfer, startTime);
    return startTime;
  }

  /** Returns null if the terminal is near `destination`, or if the day has its own connection. */
  private async findGateway(
    { day }: DayDrafter,
    terminal: Place | null,
    destination: DestinationDetails,
  ): Promise<DestinationDetails | null> {
    const homeIds = [this.journeys.inbound?.id, this.journeys.outbound?.id];
    const hasConnection = day.events.some(
      (event) => isLongJourney(event) && !homeIds.includes(event.id),
    );
    return !terminal || hasConnection || isSameRegion(terminal, destination.place)
      ? null
      : this.lookup.findAt({ ...terminal, isTerminal: true });
  }

  private addUnconnectedJourney({ title }: PlanEvent, { place }: DestinationDetails): void {
    this.unconnectedJourneys.push({ title, destinationName: place.name });
  }
}
