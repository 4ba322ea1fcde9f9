import { OWNER } from '@daybyday/core/test/build-trip';
import { screen } from '@testing-library/react-native';
import { FakeBackend, HttpError, PASSWORD } from '../../../test/fake-backend';
import { fillField, pressControl } from '../../../test/render-actions';
import { renderApp } from '../../../test/render-app';
import { formatEmail } from '../../format';

const CODE = 'ABCDEF';
const NEW_EMAIL = 'new@example.com';

function assertPassword(password) {
  if (password !== PASSWORD) {
    throw new HttpError(403, 'wrong_password');
  }
}

function createBackend(userFields = {}) {
  const backend = new FakeBackend();
  let { email } = Object.assign(backend.addUser(OWNER), userFields);
  backend.addRoute('PUT /users/me/password', ({ body }) => assertPassword(body.currentPassword));
  backend.addRoute('POST /users/me/email/resend', () => undefined);
  backend.addRoute('POST /users/me/email', ({ body }) => {
    assertPassword(body.password);
    email = body.email;
  });
  backend.addRoute('POST /users/me/email/confirm', ({ user, body }) => {
    if (body.code !== CODE) {
      throw new HttpError(400, 'invalid_code');
    }
    return Object.assign(user, { email, emailStatus: 'confirmed' });
  });
  return backend;
}

function renderUnconfirmed() {
  return renderApp({ backend: createBackend({ emailStatus: 'unconfirmed' }) });
}

function renderSettings(userFields) {
  return renderApp({ backend: createBackend(userFields), route: { name: 'Settings' } });
}

async function submitCode(code = 'abc-def') {
  await fillField('Code', code);
  await pressControl('Confirm');
}

async function submitNewEmail(password = PASSWORD) {
  await fillField('New email', NEW_EMAIL);
  await fillField('Password', password);
  await pressControl('Send code');
}

describe('the address banner', () => {
  it('shows the address until it is confirmed', async () => {
    await renderUnconfirmed();
    expect(screen.getByText(`We sent a code to ${formatEmail(OWNER.email)}`)).toBeOnTheScreen();

    await pressControl('Enter code');
    await submitCode();

    expect(await screen.findByText('No trips yet')).toBeOnTheScreen();
    expect(screen.queryByText('Confirm your address')).toBeNull();
  });

  it('also shows above a list of trips', async () => {
    const { backend, syncTrips } = await renderUnconfirmed();
    backend.addTrip();

    await syncTrips();

    expect(screen.getByText('Confirm your address')).toBeOnTheScreen();
  });

  it('is absent for a user that version 1 stored', async () => {
    await renderApp();

    expect(screen.queryByText('Confirm your address')).toBeNull();
  });

  it('asks for another address once its holder has disowned it', async () => {
    const backend = createBackend({ emailStatus: 'unconfirmed' });
    backend.addRoute('GET /users/me', ({ user }) => ({ ...user, emailStatus: 'disowned' }));

    await renderApp({ backend });

    expect(await screen.findByText('Your account needs another address')).toBeOnTheScreen();
  });
});

describe('ConfirmEmailScreen', () => {
  it('says that a code is wrong', async () => {
    await renderUnconfirmed();
    await pressControl('Enter code');

    await submitCode('XXX-XXX');

    expect(screen.getByText('That code is wrong or has expired.')).toBeOnTheScreen();
  });

  it('sends a new code', async () => {
    const { backend } = await renderUnconfirmed();
    await pressControl('Enter code');

    await pressControl('Send a new code');

    expect(backend.listRequests('POST /users/me/email/resend')).toHaveLength(1);
  });
});

describe('Settings', () => {
  it('changes the address with the password and a code', async () => {
    await renderSettings();
    await pressControl('Change email address');

    await submitNewEmail();
    await submitCode();

    expect(await screen.findByText(formatEmail('new@example.com'))).toBeOnTheScreen();
  });

  it('keeps the typed address after a wrong password', async () => {
    await renderSettings();
    await pressControl('Change email address');

    await submitNewEmail('wrong password');

    expect(screen.getByText("That isn't your current password.")).toBeOnTheScreen();
    expect(screen.getByDisplayValue(NEW_EMAIL)).toBeOnTheScreen();
  });

  it('changes the password', async () => {
    const { backend, navigation } = await renderSettings();
    await pressControl('Change password');

    await fillField('Current password', PASSWORD);
    await fillField('New password', 'a new password');
    await pressControl('Save');

    expect(backend.listRequests('PUT /users/me/password')).toMatchObject([
      { body: { newPassword: 'a new password' } },
    ]);
    expect(navigation.getCurrentRoute().name).toBe('Settings');
  });

  it('offers neither change to a Google account', async () => {
    await renderSettings({ provider: 'google' });

    expect(screen.queryByText(/^Change (password|email)/)).toBeNull();
  });
});
