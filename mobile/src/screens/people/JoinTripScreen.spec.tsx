import { COMPANION } from '@daybyday/core/test/build-trip';
import { screen } from '@testing-library/react-native';
import { Linking } from 'react-native';
import { FakeBackend, HttpError } from '../../../test/fake-backend';
import { fillField, openLink, pressControl, submitSignInForm } from '../../../test/render-actions';
import { renderApp, type AppOptions } from '../../../test/render-app';

const INVITE_LINK = 'daybyday://join/ABCDE-FGHJK';

async function renderWithInvite(options: AppOptions = {}) {
  const backend = new FakeBackend();
  const tripId = backend.addTrip();
  backend.addRoute('POST /invites/redeem', ({ body, user }) => {
    if (body.code !== 'ABCDEFGHJK') {
      throw new HttpError(400, 'invalid_code');
    }
    backend.server.setMember(tripId, user, 'editor');
    return { tripId };
  });
  return { ...(await renderApp({ backend, user: COMPANION, ...options })), tripId };
}

async function joinWithCode(code: string) {
  await pressControl('I have an invite code');
  await fillField('Invite code', code);
  await pressControl('Join trip');
}

describe('JoinTripScreen', () => {
  it('opens the trip after joining with a typed code', async () => {
    const { navigation, tripId } = await renderWithInvite();

    await joinWithCode(' abcde fghjk ');

    expect(navigation.getCurrentRoute()).toMatchObject({ name: 'Itinerary', params: { tripId } });
  });

  it('joins with a chat message on the clipboard that holds the link', async () => {
    const { navigation, platform, tripId } = await renderWithInvite();
    platform.clipboard.text = 'Come along! https://api.example.com/join/abcdefghjk, see you';

    await pressControl('I have an invite code');
    await pressControl('Paste');
    await pressControl('Join trip');

    expect(navigation.getCurrentRoute()).toMatchObject({ name: 'Itinerary', params: { tripId } });
  });

  it('says that an invite has expired', async () => {
    const { backend } = await renderWithInvite();
    backend.addRoute('POST /invites/redeem', () => {
      throw new HttpError(400, 'invite_expired');
    });

    await joinWithCode('ABCDE-FGHJK');

    expect(screen.getByText(/^That invite has expired/)).toBeOnTheScreen();
  });

  it('reports a wrong code', async () => {
    await renderWithInvite();

    await joinWithCode('AAAAA-AAAAA');

    expect(screen.getByText('That code is wrong or has expired.')).toBeOnTheScreen();
  });

  it('confirms the join when only the download fails', async () => {
    const { backend } = await renderWithInvite();
    backend.addRoute('GET /trips/:id', () => {
      throw new HttpError(503, 'service_unavailable');
    });

    await joinWithCode('ABCDE-FGHJK');

    expect(await screen.findByText(/You've joined/)).toBeOnTheScreen();
  });

  it('fills in the code of a link, but does not join without a tap', async () => {
    const { backend } = await renderWithInvite();

    await openLink(INVITE_LINK);

    expect(screen.getByLabelText('Invite code')).toHaveDisplayValue('ABCDE-FGHJK');
    expect(backend.listRequests('POST /invites/redeem')).toEqual([]);
  });

  it('keeps the link that launched the app until the user has signed in', async () => {
    jest.mocked(Linking.getInitialURL).mockResolvedValueOnce(INVITE_LINK);
    const { navigation } = await renderWithInvite({ user: null });

    await submitSignInForm(COMPANION.email);
    await pressControl('Join trip');

    expect(navigation.getRootState().routes).toMatchObject([
      { name: 'Tabs' },
      { name: 'Itinerary' },
    ]);
  });

  it('goes back to Trips from a link that arrived before signing in', async () => {
    await renderWithInvite({ user: null });
    await openLink(INVITE_LINK);
    await submitSignInForm(COMPANION.email);

    await pressControl('Back');

    expect(await screen.findByText('No trips yet')).toBeOnTheScreen();
  });
});
