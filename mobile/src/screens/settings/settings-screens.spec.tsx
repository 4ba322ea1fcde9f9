import { buildUpdateOps } from '@daybyday/core';
import { COMPANION } from '@daybyday/core/test/build-trip';
import { act, screen } from '@testing-library/react-native';
import { createNetworkError } from '../../../test/fake-http-server';
import { fillField, pressControl } from '../../../test/render-actions';
import { renderScreen } from '../../../test/render-app';
import { putDeviceValue } from '../../database/device-values';
import { GUIDE_REPLIES } from '../../guide/guide-values';

const GUIDE_REPLY = { message: { id: 'message', text: 'Try the market.' }, proposals: [] };

async function renderWithUnsyncedEdit() {
  const app = await renderScreen('Settings', { trip: { events: [{ title: 'Lunch' }] } });
  await act(() =>
    app.getUserData().trips.commitChangeSet(app.tripId, {
      description: { code: 'text', text: 'Renamed the trip' },
      buildOps: (state) => buildUpdateOps(state, 'trip', app.tripId, { title: 'Renamed' }),
    }),
  );
  return app;
}

async function exportData(platform) {
  await pressControl(/Export all data/);
  return JSON.parse(platform.shares.sharedFiles[0].content);
}

describe('SettingsScreen', () => {
  it("changes the user's name", async () => {
    await renderScreen('Settings');

    await pressControl(/Alex/);
    await fillField('Your name', 'Alexandra');
    await pressControl('Save');

    expect(screen.getByText('Alexandra')).toBeOnTheScreen();
  });

  it('warns about unsynced edits before signing out', async () => {
    const { platform } = await renderWithUnsyncedEdit();
    platform.dialogs.pressButton('Sign out anyway');

    await pressControl('Sign out');

    expect(platform.dialogs.requests).toMatchObject([{ title: "1 edit hasn't synced" }]);
    expect(await screen.findByRole('button', { name: 'Sign in' })).toBeOnTheScreen();
  });

  it('exports trips offline, with their unsynced edits', async () => {
    const { platform, setOnline } = await renderWithUnsyncedEdit();
    await setOnline(false);

    const { trips } = await exportData(platform);

    expect(trips).toMatchObject([{ title: 'Renamed', events: [{ title: 'Lunch' }] }]);
  });

  it('exports the guide conversation offline', async () => {
    const { platform, tripId, getUserData, setOnline } = await renderScreen('Settings');
    await getUserData().deviceValues.writeValues(tripId, [
      putDeviceValue(GUIDE_REPLIES, 'message', GUIDE_REPLY),
    ]);
    await setOnline(false);

    expect(await exportData(platform)).toMatchObject({ guideMessages: [GUIDE_REPLY] });
  });

  it('adds what only the server has to the export', async () => {
    const { platform, backend, tripId } = await renderWithUnsyncedEdit();
    const tripIds = [tripId, backend.addTrip({ title: 'Porto' })];
    backend.addRoute('GET /users/me/export', ({ user }) => ({
      trips: tripIds.map((id) => backend.server.pullTrip(user.id, id)),
      formerTrips: [{ title: 'Faro' }],
      guideMessages: [GUIDE_REPLY],
    }));

    expect(await exportData(platform)).toMatchObject({
      trips: [{ title: 'Renamed' }, { title: 'Porto' }],
      formerTrips: [{ title: 'Faro' }],
      guideMessages: [GUIDE_REPLY],
    });
  });
});

describe('CreditsScreen', () => {
  it('links to the licence of a source that the server has imported', async () => {
    const credit = {
      name: 'Wikivoyage',
      licence: 'CC BY-SA 4.0',
      url: 'https://example.com/licence',
    };
    const { backend, platform } = await renderScreen('Settings');
    backend.addPublicRoute('GET /places/credits', () => [credit]);

    await pressControl(/Data credits/);
    await pressControl(/Wikivoyage/, 'link');

    expect(platform.device.openedUrls).toEqual([credit.url]);
  });

  it('shows the built-in sources when the server cannot be reached', async () => {
    const { backend } = await renderScreen('Settings');
    backend.addPublicRoute('GET /places/credits', () => Promise.reject(createNetworkError()));

    await pressControl(/Data credits/);

    expect(await screen.findByText(/Couldn't check for more sources/)).toBeOnTheScreen();
    expect(screen.getByText('GeoNames')).toBeOnTheScreen();
  });
});

describe('DeleteAccountScreen', () => {
  async function renderWithSharedTrip() {
    const app = await renderScreen('DeleteAccount');
    app.backend.server.setMember(app.tripId, COMPANION, 'editor');
    await app.syncTrips();
    return app;
  }

  it('names the companions who would lose a shared trip', async () => {
    await renderWithSharedTrip();

    expect(screen.getByText('Also deleted for Sam')).toBeOnTheScreen();
  });

  it('warns about an owned trip that the phone had not pulled', async () => {
    const { backend, platform } = await renderScreen('DeleteAccount');
    backend.addTrip({ title: 'Porto' });
    platform.dialogs.pressButton('Cancel');

    await pressControl('Delete my account');

    expect(platform.dialogs.requests[0].message).toContain('the 2 trips you own');
  });

  it('offers to transfer a shared trip first', async () => {
    const { backend } = await renderWithSharedTrip();
    backend.addRoute('PUT /trips/:id/owner', () => undefined);

    await pressControl('Transfer Lisbon');
    await pressControl('Sam');

    expect(screen.getByText('Sam now owns Lisbon')).toBeOnTheScreen();
  });

  it.each([
    ['Delete', 'SignIn'],
    ['Cancel', 'DeleteAccount'],
  ])('asks first, and "%s" ends on %s', async (answer, routeName) => {
    const { platform, navigation } = await renderScreen('DeleteAccount');
    platform.dialogs.pressButton(answer);

    await pressControl('Delete my account');

    expect(navigation.getCurrentRoute()?.name).toBe(routeName);
  });
});
