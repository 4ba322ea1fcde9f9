import { listPlanEvents, SCHEMA_VERSION_HEADER } from '@daybyday/core';
import { afterAll, beforeEach, describe, expect, it } from 'vitest';
import { buildCalendar, buildFlightReservation, buildHtml } from './support/booking-files.ts';
import { buildCannedReply, FakeGuideModel } from './support/fake-guide-model.ts';
import { startConversation } from './support/test-guide.ts';
import { createAttachment } from './support/test-media.ts';
import { loadTestGazetteer } from './support/test-places.ts';
import { startTestServer } from './support/test-server.ts';

const guideModel = new FakeGuideModel();
const server = await startTestServer({
  adapters: { guideModel },
  environment: { GUIDE_DAILY_QUOTA: '2' },
});
await loadTestGazetteer();
beforeEach(() => {
  guideModel.buildReply = buildCannedReply;
});
afterAll(server.stopServer);

const FLIGHT_EMAIL = buildHtml(buildFlightReservation());
const FLIGHT_CALENDAR = buildCalendar(['SUMMARY:TP1351 LHR-LIS', 'DTSTART:20270603T062500Z']);
const DINNER_EMAIL = buildHtml({
  '@type': 'FoodEstablishmentReservation',
  reservationId: 'T-4410',
  reservationFor: { name: 'Taberna Azul' },
  startTime: '2027-06-04T20:00',
});
const DINNER_CALENDAR = buildCalendar([
  'SUMMARY:Taberna Azul reservation',
  'DTSTART:20270604T200000',
]);
const LONG_CALENDAR = buildCalendar(
  ...Array.from({ length: 25 }, (_, index) => [
    `SUMMARY:Show ${index}`,
    `DTSTART:20270603T10${10 + index}00`,
  ]),
);

async function startImport() {
  const conversation = await startConversation(server);
  const { user, tripId, draftTrip, applyProposals } = conversation;

  async function attachFile(content: string) {
    return { attachmentIds: [await createAttachment(user, tripId, content)] };
  }

  async function sendFile(content: string, text = '') {
    return draftTrip({ text, ...(await attachFile(content)) });
  }

  async function applyReplies(replies) {
    return listPlanEvents(await applyProposals(replies.flatMap(({ proposals }) => proposals)));
  }

  return { ...conversation, attachFile, sendFile, applyReplies };
}

describe('a long import', () => {
  it('is sent in pages, of which only the first uses the quota', async () => {
    const replies = await (await startImport()).sendFile(LONG_CALENDAR);

    expect(replies.map(({ nextImportOffset }) => nextImportOffset)).toEqual([10, 20, null]);
  });

  it('adds every entry', async () => {
    const { sendFile, applyReplies } = await startImport();

    expect(await applyReplies(await sendFile(LONG_CALENDAR))).toHaveLength(25);
  });

  it('returns a page again when its reply was lost', async () => {
    const { sendFile, askGuide } = await startImport();
    const replies = await sendFile(LONG_CALENDAR);

    expect(await askGuide({ importOffset: 10 })).toEqual(replies[1]);
  });

  it('refuses an offset that no reply offered', async () => {
    await (await startImport()).sendRequest({ importOffset: 10 }).expect(400);
  });

  it.each([
    ['1', true],
    ['2', false],
  ])('asks an app of schema version %s for the file again: %s', async (version, isExpected) => {
    const { sendRequest, attachFile } = await startImport();

    const { body } = await sendRequest(await attachFile(LONG_CALENDAR)).set(
      SCHEMA_VERSION_HEADER,
      version,
    );

    expect(body.message.text.includes('send the file again')).toBe(isExpected);
  });
});

describe('a booking that is sent again before Apply', () => {
  it.each([
    ['as the same email', FLIGHT_EMAIL, FLIGHT_EMAIL, 'K7P2QX'],
    ['as a calendar file', FLIGHT_EMAIL, FLIGHT_CALENDAR, 'K7P2QX'],
    ['under another name', DINNER_EMAIL, DINNER_CALENDAR, 'T-4410'],
    ['with more details', DINNER_CALENDAR, DINNER_EMAIL, 'T-4410'],
  ])('%s is added once', async (_name, firstFile, secondFile, confirmationCode) => {
    const { sendFile, applyReplies } = await startImport();

    const replies = [...(await sendFile(firstFile)), ...(await sendFile(secondFile))];

    expect(await applyReplies(replies)).toMatchObject([{ booking: { confirmationCode } }]);
  });

  it('replaces the earlier card and keeps its details', async () => {
    const { sendFile } = await startImport();
    const [firstReply] = await sendFile(FLIGHT_EMAIL);

    expect(await sendFile(FLIGHT_CALENDAR)).toMatchObject([
      {
        replacedProposalIds: [firstReply.proposals[0].id],
        proposals: [{ payload: { event: { durationMin: 160 }, booking: { seat: '14A' } } }],
      },
    ]);
  });

  it('withdraws the earlier card if it is now cancelled', async () => {
    const { sendFile } = await startImport();
    const [firstReply] = await sendFile(FLIGHT_EMAIL);
    const cancellation = buildFlightReservation({}, { reservationStatus: 'Cancelled' });

    expect(await sendFile(buildHtml(cancellation))).toMatchObject([
      { replacedProposalIds: [firstReply.proposals[0].id], proposals: [] },
    ]);
  });
});

describe('a message beside an attachment', () => {
  it('is answered after the import', async () => {
    const [reply] = await (await startImport()).sendFile(FLIGHT_EMAIL, 'Any ideas for that day?');

    expect(reply.message.text).toBe('I found 1 booking.\n\nHere are three ideas.');
    expect(reply.proposals).toHaveLength(4);
  });

  it('can change the imported card', async () => {
    guideModel.buildReply = ({ plan }) => ({
      text: 'Moved.',
      proposalInputs: [
        {
          action: 'move',
          eventId: listPlanEvents(plan)[0].id,
          event: { startTime: '21:00' },
          reason: '',
        },
      ],
    });

    const [reply] = await (await startImport()).sendFile(DINNER_EMAIL, 'Make it 9 pm');

    expect(reply.proposals).toMatchObject([
      { action: 'add', payload: { event: { startTime: '21:00' } } },
    ]);
  });

  it('can ask for a draft, which follows the import', async () => {
    guideModel.buildReply = () => ({ text: '', proposalInputs: [], draftRange: { firstIndex: 0 } });

    const replies = await (await startImport()).sendFile(FLIGHT_EMAIL, 'Plan my trip');

    expect(replies[0].proposals).toMatchObject([{ reasonCode: 'read_from_booking' }]);
    expect(replies.flatMap(({ days }) => days)).toHaveLength(3);
  });

  it('calls no model if it only introduces the file', async () => {
    const [reply] = await (await startImport()).sendFile(FLIGHT_EMAIL, "Here's my flight");

    expect(reply.message.text).toBe('I found 1 booking.');
  });

  it('keeps the import if the model fails', async () => {
    guideModel.buildReply = () => Promise.reject(new Error('timeout'));

    const [reply] = await (await startImport()).sendFile(FLIGHT_EMAIL, 'Any ideas?');

    expect(reply).toMatchObject({
      message: { sentences: [{ code: 'import_found' }, { code: 'request_unanswered' }] },
      proposals: [{ reason: 'Read from your booking.' }],
    });
  });
});
