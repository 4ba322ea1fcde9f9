import { EMPTY_TRIP_STATE, getTripPlan, listPlanEvents, upsertRecords } from '@daybyday/core';
import { describe, expect, it } from 'vitest';
import { describeChange } from '../../mobile/src/format/describe-change';
import { buildApplyRequest } from '../../mobile/src/guide/card-actions';
import { CARD_DECISIONS, GUIDE_REPLIES } from '../../mobile/src/guide/guide-values';
import { describeNotice } from '../../mobile/src/sync/describe-notice';
import { startUpgradedPhone, TRIP_ID } from './test/open-version-1.ts';

const EVENTS_WITH_QUEUED_EDITS = [
  { title: 'Hotel Avenida', nightCount: 4, booking: { confirmationCode: 'HX42Q' } },
  { title: 'Tram 28', startTime: '11:00', note: 'Go late' },
  { title: 'Pastéis "de" Belém', place: { name: 'Bakery' }, booking: { confirmationCode: 'T12' } },
];

async function pullPlan({ apiClient }) {
  const { data } = await apiClient.get(`/trips/${TRIP_ID}`);
  return getTripPlan(upsertRecords(EMPTY_TRIP_STATE, data.records));
}

describe('a version 1 phone after the upgrade', () => {
  it('shows the trip with its queued edits', async () => {
    const { trips } = await startUpgradedPhone();

    const { plan } = await trips.loadTrip(TRIP_ID);

    expect(listPlanEvents(plan)).toMatchObject(EVENTS_WITH_QUEUED_EDITS);
  });

  it('syncs its queue', async () => {
    const phone = await startUpgradedPhone();

    await phone.sync.syncTrip(TRIP_ID);

    expect(listPlanEvents(await pullPlan(phone))).toMatchObject(EVENTS_WITH_QUEUED_EDITS);
    expect(phone.trips.store.getState().summaries).toMatchObject([{ pendingCount: 0 }]);
  });

  it('undoes queued and synced changes, and names them as before', async () => {
    const phone = await startUpgradedPhone();
    const expectedSentences = [
      'Moved Tram 28',
      'Added Pastéis "de" Belém',
      'Changed the budget limit',
    ];

    for (const expectedSentence of expectedSentences) {
      const { description } = await phone.trips.undoLatestChange(TRIP_ID);
      expect(describeChange(description)).toBe(expectedSentence);
    }
    await phone.sync.syncTrip(TRIP_ID);

    const plan = await pullPlan(phone);
    expect(plan.budgetLimitMinor).toBe(90_000);
    expect(plan.days[4].events).toMatchObject([{ title: 'Tram 28', startTime: '10:00' }]);
  });

  it('keeps its notices', async () => {
    const phone = await startUpgradedPhone();

    const [conflict, refusal] = phone.notices.store.getState().notices;

    expect(describeNotice(conflict).title).toBe('Someone else also changed “Tram 28”');
    expect(describeChange(refusal.edits[0].description)).toBe('Booked "Tram 28"');
    expect(refusal.edits[0].texts).toEqual(['ANA-1']);
  });

  it('keeps the decision on a card', async () => {
    const { deviceValues } = await startUpgradedPhone();

    const decisions = await deviceValues.loadValues(TRIP_ID, CARD_DECISIONS);

    expect([...decisions.values()]).toMatchObject([{ status: 'approved' }]);
  });

  it('applies its pending cards', async () => {
    const phone = await startUpgradedPhone();
    const [{ proposals }] = (await phone.deviceValues.loadValues(TRIP_ID, GUIDE_REPLIES)).values();
    const cards = proposals.map((proposal) => ({ proposal, status: 'approved' }));

    await phone.trips.commitChangeSet(TRIP_ID, buildApplyRequest(cards));
    await phone.sync.syncTrip(TRIP_ID);

    const titles = (await pullPlan(phone)).days[0].events.map(({ title }) => title);
    expect(titles).toHaveLength(9);
    expect(titles).toContain('São Jorge Castle');
  });
});
