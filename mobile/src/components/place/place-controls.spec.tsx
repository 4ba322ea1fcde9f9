import { buildAddVoteOps, buildSavePlaceOps, listSavedPlaces } from '@daybyday/core';
import { OWNER } from '@daybyday/core/test/build-trip';
import { CASTLE } from '@daybyday/core/test/places';
import { screen } from '@testing-library/react-native';
import { fillField, pressControl } from '../../../test/render-actions';
import { renderScreen } from '../../../test/render-app';

/** The owner has saved the castle and voted for it. */
async function renderVotedCastle(role) {
  const { backend, tripId, syncTrips } = await renderScreen('SavedPlaces', {
    role,
    buildOps: (state) => buildSavePlaceOps(state, CASTLE),
  });
  backend.commitOps(tripId, (state) => buildAddVoteOps(state, listSavedPlaces(state)[0], OWNER.id));
  await syncTrips();
}

it("adds an editor's vote to a companion's", async () => {
  await renderVotedCastle('editor');

  await pressControl('Want to go: Castle', 'checkbox');

  expect(screen.getByText('You and Alex want to go')).toBeOnTheScreen();
});

it('shows a viewer the votes without the control', async () => {
  await renderVotedCastle('viewer');

  expect(screen.getByText('Alex wants to go')).toBeOnTheScreen();
  expect(screen.queryByRole('checkbox')).toBeNull();
});

it('shows a solo traveller no votes', async () => {
  await renderVotedCastle('owner');

  expect(screen.queryByText(/want to go/i)).toBeNull();
});

it('saves a note on a place', async () => {
  await renderVotedCastle('owner');

  await pressControl('Add a note: Castle');
  await fillField('Note', 'Go at sunset');
  await pressControl('Save');

  expect(screen.getByRole('button', { name: 'Note for Castle: Go at sunset' })).toBeOnTheScreen();
});
