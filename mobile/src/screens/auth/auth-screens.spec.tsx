import { OWNER } from '@daybyday/core/test/build-trip';
import { act, screen } from '@testing-library/react-native';
import { HttpError, PASSWORD } from '../../../test/fake-backend';
import { createFakePlatform } from '../../../test/fakes';
import { fillField, pressControl, submitSignInForm } from '../../../test/render-actions';
import { renderApp } from '../../../test/render-app';

describe('SignInScreen', () => {
  it('signs in with an address typed with capitals and spaces', async () => {
    await renderApp({ user: null });

    await submitSignInForm(' Owner@Example.com ');

    expect(await screen.findByText('No trips yet')).toBeOnTheScreen();
  });

  it('keeps the address after a wrong password', async () => {
    await renderApp({ user: null });

    await submitSignInForm(OWNER.email, 'wrong password');

    expect(screen.getByText(/sign-in details aren't right/)).toBeOnTheScreen();
    expect(screen.getByLabelText('Email')).toHaveDisplayValue(OWNER.email);
  });

  it('says that it needs a connection', async () => {
    const { setOnline } = await renderApp({ user: null });
    await setOnline(false);

    await submitSignInForm(OWNER.email);

    expect(screen.getByText(/Check your connection/)).toBeOnTheScreen();
  });

  it('creates an account with the typed name', async () => {
    const { services } = await renderApp({ user: null });

    await pressControl('Create an account');
    await fillField('Your name', 'Maya');
    await fillField('Email', 'maya@example.com');
    await fillField('Password', PASSWORD);
    await pressControl('Create account');

    expect(services.session.store.getState().user).toMatchObject({ displayName: 'Maya' });
  });

  it.each([
    ['Apple', 'appleSignIn'],
    ['Google', 'googleSignIn'],
  ])('signs in with %s', async (name, service) => {
    const { platform, backend } = await renderApp({ user: null });
    platform[service].result = {
      identityToken: 'token',
      authorizationCode: 'code',
      nonce: 'nonce',
    };
    backend.addPublicRoute(`POST /auth/${name.toLowerCase()}`, () =>
      backend.createAuthResponse(OWNER),
    );

    await pressControl(`Continue with ${name}`);

    expect(await screen.findByText('No trips yet')).toBeOnTheScreen();
  });

  it("sends nothing when the user cancels a provider's sheet", async () => {
    const { platform, backend } = await renderApp({ user: null });
    platform.appleSignIn.result = null;

    await pressControl('Continue with Apple');

    expect(backend.requests).toEqual([]);
  });

  it("shows a provider's failure", async () => {
    const { platform } = await renderApp({ user: null });
    platform.googleSignIn.result = new Error('DEVELOPER_ERROR');

    await pressControl('Continue with Google');

    expect(await screen.findByText('Something went wrong. Try again.')).toBeOnTheScreen();
  });

  it('hides a provider that is not configured', async () => {
    const platform = createFakePlatform();
    platform.appleSignIn.isAvailable = false;

    await renderApp({ user: null, platform });

    expect(screen.getByRole('button', { name: /Continue with/ })).toHaveAccessibleName(
      'Continue with Google',
    );
  });

  it('says that queued edits are kept when the session expires', async () => {
    const { backend, getUserData } = await renderApp();
    backend.revokeAllTokens();

    await act(() => expect(getUserData().sync.syncAllTrips()).rejects.toThrow());

    expect(await screen.findByText(/Edits that haven't synced are safe/)).toBeOnTheScreen();
  });
});

describe('ResetPasswordScreen', () => {
  async function resetPassword(code: string) {
    const { backend } = await renderApp({ user: null });
    backend.addPublicRoute('POST /auth/password-reset/request', () => undefined);
    backend.addPublicRoute('POST /auth/password-reset/confirm', ({ body }) => {
      if (body.email !== OWNER.email || body.code !== 'ABCD2345') {
        throw new HttpError(400, 'invalid_code');
      }
      return backend.createAuthResponse(OWNER);
    });
    await fillField('Email', OWNER.email);
    await pressControl('Forgot password?');
    await pressControl('Send code');
    await fillField('Code', code);
    await fillField('New password', 'a new password');
    await pressControl('Save and sign in');
  }

  it('signs in with a code typed in lower case', async () => {
    await resetPassword(' abcd-2345 ');

    expect(await screen.findByText('No trips yet')).toBeOnTheScreen();
  });

  it('reports a wrong code', async () => {
    await resetPassword('AAAA-AAAA');

    expect(screen.getByText('That code is wrong or has expired.')).toBeOnTheScreen();
  });
});
