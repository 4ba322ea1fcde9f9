import { COMPANION } from '@daybyday/core/test/build-trip';
import { screen } from '@testing-library/react-native';
import { HttpError } from '../../../test/fake-backend';
import { fillField, pressControl } from '../../../test/render-actions';
import { renderScreen } from '../../../test/render-app';

/** Shows People to the owner, with Sam as an editor. `overrides` changes Sam's pulled record. */
async function renderWithCompanion(overrides = {}) {
  const app = await renderScreen('People');
  const { backend, tripId } = app;
  backend.server.setMember(tripId, COMPANION, 'editor');
  backend.addRoute('GET /trips/:id', ({ user }) => {
    const { records, ...response } = backend.server.pullTrip(user.id, tripId);
    const tripMember = records.tripMember.map((member) =>
      member.role === 'owner' ? member : { ...member, ...overrides },
    );
    return { ...response, records: { ...records, tripMember } };
  });
  await app.syncTrips();
  const member = [...backend.getState(tripId).tripMember.values()].find(
    ({ role }) => role === 'editor',
  );
  return { ...app, memberId: member!.id };
}

function recordRoute(backend, route: string) {
  const requests = [];
  backend.addRoute(route, (request) => {
    requests.push(request);
  });
  return requests;
}

async function inviteViewer(email: string) {
  await pressControl('Invite');
  await fillField('Email', email);
  await pressControl('Viewer', 'radio');
  await pressControl('Send invite');
}

const PENDING = { status: 'pending', userId: null, displayName: '' };

describe('PeopleScreen', () => {
  it('sends an invite with the chosen role', async () => {
    const { backend } = await renderScreen('People');
    const requests = recordRoute(backend, 'POST /trips/:id/invites');

    await inviteViewer(' Maya@Example.com');

    expect(requests).toMatchObject([{ body: { email: 'maya@example.com', role: 'viewer' } }]);
    expect(screen.getByText('Invite sent to maya@example.com')).toBeOnTheScreen();
  });

  it('reports a failed send and keeps the address', async () => {
    const { backend } = await renderScreen('People');
    backend.addRoute('POST /trips/:id/invites', () => {
      throw new HttpError(502, 'mail_failed');
    });

    await inviteViewer('maya@example.com');

    expect(screen.getByText(/The email couldn't be sent/)).toBeOnTheScreen();
    expect(screen.getByLabelText('Email')).toHaveDisplayValue('maya@example.com');
  });

  it('resends a pending invite', async () => {
    const { backend, memberId } = await renderWithCompanion(PENDING);
    const requests = recordRoute(backend, 'POST /trips/:id/members/:memberId/resend');

    await pressControl(/Invite pending/);
    await pressControl('Resend invite');

    expect(requests).toMatchObject([{ params: { memberId } }]);
  });

  it('shows the new role after changing it', async () => {
    const { backend, tripId } = await renderWithCompanion();
    backend.addRoute('PATCH /trips/:id/members/:memberId', ({ body }) => {
      backend.server.setMember(tripId, COMPANION, body.role);
    });

    await pressControl(/Sam/);
    await pressControl('Make a viewer');

    expect(screen.getByRole('button', { name: /Sam/ })).toHaveTextContent(/Viewer/);
  });

  it.each([
    ['Revoke invite', 'Revoke', 1, PENDING],
    ['Remove from trip', 'Remove', 1, {}],
    ['Remove from trip', 'Cancel', 0, {}],
  ])(
    '"%s" answered with "%s" sends %d requests',
    async (action, answer, requestCount, overrides) => {
      const { backend, platform } = await renderWithCompanion(overrides);
      const requests = recordRoute(backend, 'DELETE /trips/:id/members/:memberId');
      platform.dialogs.pressButton(answer);

      await pressControl(/companion\u200b@example.com/);
      await pressControl(action);

      expect(requests).toHaveLength(requestCount);
    },
  );

  it('transfers ownership once confirmed', async () => {
    const { backend, platform, memberId } = await renderWithCompanion();
    const requests = recordRoute(backend, 'PUT /trips/:id/owner');
    platform.dialogs.pressButton('Transfer');

    await pressControl(/Sam/);
    await pressControl('Make the owner');

    expect(requests).toMatchObject([{ body: { memberId } }]);
  });

  it('removes the trip from the phone of a companion who leaves', async () => {
    const { backend, platform, tripId } = await renderScreen('People', { role: 'viewer' });
    backend.addRoute('DELETE /trips/:id/members/:memberId', () => {
      backend.server.removeMember(tripId, COMPANION);
    });
    platform.dialogs.pressButton('Leave');

    await pressControl('Leave trip');

    expect(await screen.findByText('No trips yet')).toBeOnTheScreen();
  });

  it('gives an editor no way to manage members', async () => {
    await renderScreen('People', { role: 'editor' });

    expect(screen.getByText('Alex')).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: /Invite|Alex/ })).toBeNull();
  });

  it('disables inviting offline and says why', async () => {
    const { setOnline } = await renderScreen('People');

    await setOnline(false);

    expect(screen.getByRole('button', { name: 'Invite' })).toBeDisabled();
    expect(screen.getByText(/needs a connection/)).toBeOnTheScreen();
  });
});
