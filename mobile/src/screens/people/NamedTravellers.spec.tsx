import { buildTravellerOps } from '@daybyday/core';
import { COMPANION } from '@daybyday/core/test/build-trip';
import { screen } from '@testing-library/react-native';
import { buildDinnerOps, buildRobinDinnerOps, ROBIN_ID } from '../../../test/budget/budget-ops';
import { FakeBackend } from '../../../test/fake-backend';
import { fillField, pressControl } from '../../../test/render-actions';
import { renderApp, renderScreen } from '../../../test/render-app';

/** Sam joins a trip on which Robin already owes Alex €45. */
async function renderAfterJoining(screenName) {
  const backend = new FakeBackend();
  const tripId = backend.addTrip();
  backend.commitOps(tripId, buildRobinDinnerOps);
  backend.server.setMember(tripId, COMPANION, 'editor');
  const route = { name: screenName, params: { tripId } };
  return { ...(await renderApp({ backend, user: COMPANION, route })), tripId };
}

describe('adding a traveller by name', () => {
  it('works offline', async () => {
    const { setOnline } = await renderScreen('People');
    await setOnline(false);

    await pressControl('Add by name');
    await fillField('Name', 'Robin');
    await pressControl('Add');

    expect(screen.getByRole('button', { name: /Robin/ })).toBeOnTheScreen();
  });

  it('refuses a name that is on the trip', async () => {
    await renderScreen('People');

    await pressControl('Add by name');
    await fillField('Name', 'alex');
    await pressControl('Add');

    expect(screen.getByText(/Somebody on this trip has that name/)).toBeOnTheScreen();
  });
});

describe('taking over a name', () => {
  it('is offered on the itinerary until it is dismissed', async () => {
    await renderAfterJoining('Itinerary');
    await screen.findByText('Are you Robin?');

    await pressControl('Dismiss');

    expect(screen.queryByText('Are you Robin?')).toBeNull();
  });

  it("makes the name's debt the member's", async () => {
    await renderAfterJoining('Budget');

    await pressControl("I'm Robin");

    expect(screen.getByText('You owe Alex €45')).toBeOnTheScreen();
  });

  it('can be undone', async () => {
    await renderAfterJoining('Budget');
    await pressControl("I'm Robin");

    await pressControl('Undo');

    expect(screen.getByText('Robin owes Alex €45')).toBeOnTheScreen();
  });

  it('can be reversed later from People', async () => {
    await renderAfterJoining('People');
    await pressControl(/Robin/);
    await pressControl('This is me');

    await pressControl(/Taken over by you/);
    await pressControl("This isn't me");

    expect(screen.getByText('Shares expenses')).toBeOnTheScreen();
  });

  it('tells the member whose offline claim lost to a later one', async () => {
    const { backend, tripId, syncTrips } = await renderAfterJoining('Budget');
    await pressControl("I'm Robin");
    jest.advanceTimersByTime(60_000);
    backend.commitOps(tripId, (state) =>
      buildTravellerOps(state, ROBIN_ID, { claimedByMemberId: tripId }),
    );

    await syncTrips();

    expect(await screen.findByText(/Taken over by: Alex/)).toBeOnTheScreen();
  });
});

describe('an open debt', () => {
  const getDialogMessage = (platform) => platform.dialogs.requests.at(-1).message;

  it('is mentioned to a member who leaves', async () => {
    const { platform } = await renderScreen('People', { role: 'editor', buildOps: buildDinnerOps });

    await pressControl('Leave trip');

    expect(getDialogMessage(platform)).toContain('You owe Alex €45.');
  });

  it('is mentioned to the owner who removes a member', async () => {
    const { backend, platform, tripId, syncTrips } = await renderScreen('People');
    backend.server.setMember(tripId, COMPANION, 'editor');
    backend.commitOps(tripId, buildDinnerOps);
    await syncTrips();

    await pressControl(/Sam/);
    await pressControl('Remove from trip');

    expect(getDialogMessage(platform)).toContain('Sam owes you €45.');
  });

  it('is mentioned when a name is removed', async () => {
    const { platform } = await renderScreen('People', { buildOps: buildRobinDinnerOps });

    await pressControl(/Robin/);
    await pressControl('Remove from trip');

    expect(getDialogMessage(platform)).toContain('Robin owes you €45.');
  });
});
