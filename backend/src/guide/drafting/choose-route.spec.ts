import { describe, expect, it } from 'vitest';
import { buildDestination, buildPlace, draftRoute } from '../../../test/support/test-planner.ts';

const PARK = buildDestination([buildPlace('Lake')], { isCarUsual: true });

async function findProposedMode(input?: Parameters<typeof draftRoute>[1], destination = PARK) {
  const { days } = await draftRoute([destination], input);
  return days[0].proposalInputs[0].route?.travelMode;
}

describe('the travel mode of a draft', () => {
  it('is a car where that is usual', async () => {
    expect(await findProposedMode()).toBe('car');
  });

  it('is named in the message when the draft chose it', async () => {
    expect((await draftRoute([PARK])).text).toContain('timed for a car');
  });

  it('stays for a traveller who has no car', async () => {
    expect(await findProposedMode({ constraints: { travelMode: 'transit' } })).toBeUndefined();
  });

  it('stays on a trip that has visits of its own', async () => {
    expect(await findProposedMode({ events: [{ startTime: '17:00' }] })).toBeUndefined();
  });

  it('is a car for a traveller who has one', async () => {
    const town = { ...PARK, isCarUsual: false };

    expect(await findProposedMode({ constraints: { travelMode: 'car' } }, town)).toBe('car');
  });
});
