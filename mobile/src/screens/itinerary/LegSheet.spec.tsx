import { CASTLE, TOWER } from '@daybyday/core/test/places';
import { screen } from '@testing-library/react-native';
import { fillField, pressControl } from '../../../test/render-actions';
import { renderScreen } from '../../../test/render-app';

const trip = { dayCount: 1, events: [{ place: CASTLE }, { place: TOWER }] };
const ESTIMATE = /^About 34 min by public transport/;

async function openLegSheet() {
  await renderScreen('Itinerary', { trip });
  await pressControl(ESTIMATE);
}

describe('LegSheet', () => {
  it("changes the mode, which counts in the day's driving", async () => {
    await openLegSheet();

    await pressControl('Car', 'radio');
    await pressControl('Save');

    expect(await screen.findByText(/16 min driving/)).toBeOnTheScreen();
  });

  it('saves a typed travel time', async () => {
    await openLegSheet();

    await fillField('Travel time', '1h10');
    await pressControl('Save');

    expect(await screen.findByLabelText(/^About 1 h 10 min/)).toBeOnTheScreen();
  });

  it.each([
    ['soon', 'Write it like 45 min, 1h30 or 1.5 h'],
    ['30 h', 'Add travel of over 24 hours as a transport event'],
  ])('explains why %s is not saved', async (text, expectedError) => {
    await openLegSheet();

    await fillField('Travel time', text);
    await pressControl('Save');

    expect(await screen.findByText(expectedError)).toBeOnTheScreen();
  });

  it('restores the estimate', async () => {
    await openLegSheet();
    await pressControl('Walk', 'radio');
    await pressControl('Save');

    await pressControl(/on foot/);
    await pressControl('Reset to automatic');

    expect(await screen.findByLabelText(ESTIMATE)).toBeOnTheScreen();
  });

  it('is not offered to a viewer', async () => {
    await renderScreen('Itinerary', { trip, role: 'viewer' });

    expect(screen.getByLabelText(ESTIMATE)).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: ESTIMATE })).toBeNull();
  });
});
