import {
  answerDialog,
  fillField,
  getButton,
  getHeading,
  getVisibleText,
  openTrip,
  signIn,
  submitSignInForm,
  waitForCode,
} from './support/actions.ts';
import {
  createAccount,
  createCompanion,
  createTrip,
  disableAirplaneMode,
  enableAirplaneMode,
  expect,
  test,
} from './support/fixtures.ts';

test('an invited companion opens the link, signs in and sees the trip', async ({
  page,
  secondPage,
}) => {
  const [owner, companion] = await Promise.all([createAccount(), createAccount('Sam')]);
  const { email } = companion.auth.user;
  await createTrip(owner);
  await signIn(page, owner);
  await openTrip(page, 'Lisbon');
  await getButton(page, 'More').click();
  await getButton(page, 'People').click();

  await getButton(page, 'Invite').click();
  await fillField(page, 'Email', email);
  await getButton(page, 'Send invite').click();
  await expect(getVisibleText(page, 'Invite pending')).toBeVisible();

  await secondPage.goto(`/join/${await waitForCode(email)}`);
  await submitSignInForm(secondPage, email);
  await getButton(secondPage, 'Join trip').click();
  await expect(getHeading(secondPage, 'Lisbon')).toBeVisible();

  await page.reload();
  await expect(getButton(page, /^Sam .* Editor$/)).toBeVisible();
});

test('an offline edit survives a restart and reaches a companion within a minute', async ({
  page,
  secondPage,
}) => {
  const owner = await createAccount();
  const tripId = await createTrip(owner, { events: [{ title: 'Lunch', startTime: '12:30' }] });
  const companion = await createCompanion(owner, tripId, 'editor');
  await Promise.all([signIn(page, owner), signIn(secondPage, companion)]);
  await Promise.all([openTrip(page, 'Lisbon'), openTrip(secondPage, 'Lisbon')]);

  await enableAirplaneMode(page);
  await getButton(page, /^Lunch, /).click();
  await getButton(page, 'Edit').click();
  await fillField(page, 'Title', 'Picnic');
  await getButton(page, 'Save').click();
  await expect(getButton(page, 'Undo')).toBeVisible();

  await page.goto('/');
  await expect(getVisibleText(page, '1 to sync')).toBeVisible();
  await openTrip(page, 'Lisbon');
  await expect(getButton(page, /^Picnic, /)).toBeVisible();

  await disableAirplaneMode(page);
  await expect(getButton(secondPage, /^Picnic, /)).toBeVisible({ timeout: 60_000 });
});

test('a trip that was transferred outlives the account of its first owner', async ({ page }) => {
  const owner = await createAccount();
  const tripId = await createTrip(owner);
  const companion = await createCompanion(owner, tripId, 'editor');
  await signIn(page, owner);
  await page.getByRole('tab', { name: 'Settings' }).click();
  await getButton(page, 'Delete account').click();

  await getButton(page, 'Transfer Lisbon').click();
  await getButton(page, 'Sam').click();
  await expect(getVisibleText(page, 'Sam now owns Lisbon')).toBeVisible();
  await getButton(page, 'Delete my account').click();
  await answerDialog(page, 'Delete');

  await expect(getButton(page, 'Sign in')).toBeVisible();
  const { trip } = await companion.pullState(tripId);
  expect(trip.get(tripId)?.ownerId).toBe(companion.auth.user.id);
});
