import {
  buildApplyOps,
  getTripPlan,
  listPlanEvents,
  type CardChoices,
  type GuideResponse,
} from '@daybyday/core';
import { afterAll, describe, expect, it } from 'vitest';
import {
  BOARDING_PASS,
  buildCalendar,
  buildFlightReservation,
  buildHtml,
} from './support/booking-files.ts';
import { createAttachment, downloadFile } from './support/test-media.ts';
import { loadTestGazetteer } from './support/test-places.ts';
import { startTestServer } from './support/test-server.ts';
import { createMember, createTrip, pullState, pushOps } from './support/test-trips.ts';

const server = await startTestServer();
const owner = await server.createUser();
await loadTestGazetteer();
afterAll(() => server.stopServer());

const FLIGHT = buildHtml(buildFlightReservation());

function buildStay(checkinTime: string, checkoutTime: string) {
  return buildHtml({
    '@type': 'LodgingReservation',
    reservationId: '40215',
    reservationFor: { name: 'Casa da Gaivota Azul' },
    checkinTime,
    checkoutTime,
  });
}

async function sendFile(tripId: string, content: string): Promise<GuideResponse> {
  const attachmentIds = [await createAttachment(owner, tripId, content)];
  return (await owner.http.post('/guide').send({ tripId, attachmentIds }).expect(200)).body;
}

/** Imports `content`, applies every card and returns the trip's events. */
async function applyFile(tripId: string, content: string, choices?: CardChoices) {
  const { proposals } = await sendFile(tripId, content);
  const cards = proposals.map((proposal) => ({ proposal, status: 'approved' as const, choices }));
  await pushOps(owner, tripId, buildApplyOps(await pullState(owner, tripId), cards)).expect(200);
  return listPlanEvents(getTripPlan(await pullState(owner, tripId)));
}

describe('POST /guide with a booking', () => {
  it.each([
    ['a flight', FLIGHT],
    ['a boarding pass', BOARDING_PASS],
    ['a stay', buildStay('2027-06-03T15:00+02:00', '2027-06-05T11:00+02:00')],
    ['a calendar entry', buildCalendar(['SUMMARY:Fado night', 'DTSTART:20270604T210000'])],
    ['a table', 'Date,Time,Plan\n4 June,10:00,Train Lisbon to Porto'],
  ])('adds nothing when %s is sent again after applying', async (_name, content) => {
    const { tripId } = await createTrip(owner);
    await applyFile(tripId, content);

    expect(await sendFile(tripId, content)).toMatchObject({
      message: { text: 'This booking is already in your trip.' },
      proposals: [],
    });
  });

  it("completes a boarding pass's flight from its confirmation", async () => {
    const { tripId } = await createTrip(owner);
    await applyFile(tripId, BOARDING_PASS);

    expect(await applyFile(tripId, FLIGHT)).toMatchObject([
      { startTime: '07:25', durationMin: 160 },
    ]);
  });

  it('moves a stay whose dates changed', async () => {
    const { tripId } = await createTrip(owner);
    await applyFile(tripId, buildStay('2027-06-03T15:00', '2027-06-05T11:00'));

    const events = await applyFile(tripId, buildStay('2027-06-04T15:00', '2027-06-05T11:00'));

    expect(events).toMatchObject([
      { date: '2027-06-04', nightCount: 1, booking: { checkInTime: '2027-06-04T14:00:00.000Z' } },
    ]);
  });

  it("moves a stay's times along when the change gives only dates", async () => {
    const { tripId } = await createTrip(owner);
    await applyFile(tripId, buildStay('2027-06-03T15:00', '2027-06-04T11:00'));

    const [{ booking }] = await applyFile(tripId, buildStay('2027-06-04', '2027-06-05'));

    expect(booking).toMatchObject({
      checkInTime: '2027-06-04T14:00:00.000Z',
      checkOutTime: '2027-06-05T10:00:00.000Z',
    });
  });

  it('shares the source file when it is kept as the ticket', async () => {
    const { tripId } = await createTrip(owner);
    const viewer = await createMember(server, tripId, 'viewer');

    const [{ booking }] = await applyFile(tripId, FLIGHT, { shouldKeepTicket: true });

    await downloadFile(viewer, tripId, booking!.sourceFileId!).expect(200);
  });
});
