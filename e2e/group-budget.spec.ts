import type { Page } from '@playwright/test';
import {
  fillField,
  getButton,
  getHeading,
  getVisibleText,
  openTrip,
  signIn,
  submitSignInForm,
} from './support/actions.ts';
import {
  createAccount,
  createTrip,
  disableAirplaneMode,
  enableAirplaneMode,
  expect,
  test,
} from './support/fixtures.ts';

async function openFromMoreMenu(page: Page, name: string) {
  await getButton(page, 'More').click();
  await getButton(page, name).click();
}

/** Follows the link's page into the app, which the preview serves from its own origin. */
async function joinByLink(page: Page, url: string, displayName: string) {
  const account = await createAccount(displayName);
  await page.goto(url);
  const appUrl = await page.getByRole('link', { name: 'Open in the app' }).getAttribute('href');
  await page.goto(appUrl.replace('daybyday://', '/'));
  await submitSignInForm(page, account.auth.user.email);
  await getButton(page, 'Join trip').click();
  await expect(getHeading(page, 'Lisbon')).toBeVisible();
}

async function addExpense(page: Page, note: string, amount: string, amountByName = {}) {
  await getButton(page, 'Add expense').click();
  await fillField(page, 'Amount', amount);
  await fillField(page, 'What for?', note);
  if (Object.keys(amountByName).length > 0) {
    await page.getByRole('radio', { name: 'Amounts' }).click();
  }
  for (const [name, exactAmount] of Object.entries<string>(amountByName)) {
    await fillField(page, `Amount for ${name}`, exactAmount);
  }
  await getButton(page, 'Save').click();
  await expect(getVisibleText(page, `Added ${note}`)).toBeVisible();
}

/** Relaunches the app, which syncs it, until it shows `text`. */
function syncUntilVisible(page: Page, text: string) {
  return expect(async () => {
    await page.reload();
    await expect(getVisibleText(page, text)).toBeVisible({ timeout: 10_000 });
  }).toPass({ timeout: 45_000 });
}

/** Records a payment for the first debt; without `amount`, all of it. */
async function settleFirstDebt(page: Page, amount?: string) {
  await getButton(page, 'Settle up').first().click();
  if (amount) {
    await fillField(page, 'Amount in EUR', amount);
  }
  await getButton(page, 'Record payment').click();
  await expect(getButton(page, 'Record payment')).toBeHidden();
}

test('three phones go from one invite link to a settled balance', async ({
  page: alex,
  secondPage: sam,
  thirdPage: robin,
}) => {
  test.slow();

  await test.step('Alex adds Robin by name and invites the others with one link', async () => {
    const owner = await createAccount('Alex');
    await createTrip(owner);
    await alex.context().grantPermissions(['clipboard-read', 'clipboard-write']);
    await signIn(alex, owner);
    await openTrip(alex, 'Lisbon');
    await openFromMoreMenu(alex, 'People');
    await getButton(alex, 'Add by name').click();
    await fillField(alex, 'Name', 'Robin');
    await getButton(alex, 'Add').click();
    await getButton(alex, 'Invite').click();
    await getButton(alex, 'Share invite link').click();
    const url = await getButton(alex, 'Copy link').innerText();
    await Promise.all([joinByLink(sam, url, 'Sam'), joinByLink(robin, url, 'Robin Lee')]);
  });

  await test.step("Sam pays a dinner of €90 as 50, 30 and 10, with the 10 on Robin's name", async () => {
    await openFromMoreMenu(sam, 'Budget');
    await addExpense(sam, 'Dinner', '90', { You: '50', Alex: '30', Robin: '10' });
    await expect(getVisibleText(sam, 'Robin owes you €10')).toBeVisible();
  });

  await test.step('Robin takes over the name, then adds a taxi and its refund offline', async () => {
    await openFromMoreMenu(robin, 'Budget');
    await syncUntilVisible(robin, 'Robin owes Sam €10');
    await enableAirplaneMode(robin);
    await getButton(robin, "I'm Robin").click();
    await expect(getVisibleText(robin, 'You owe Sam €10')).toBeVisible();
    await addExpense(robin, 'Taxi', '15');
    await addExpense(robin, 'Taxi refund', '-6');
    await disableAirplaneMode(robin);
  });

  await test.step('Alex pays in two parts, and Robin in one', async () => {
    await getButton(alex, 'Back').click();
    await openFromMoreMenu(alex, 'Budget');
    await syncUntilVisible(alex, 'You owe Sam €33');
    await settleFirstDebt(alex, '20');
    await expect(getVisibleText(alex, 'You owe Sam €13')).toBeVisible();
    await settleFirstDebt(alex);
    await syncUntilVisible(robin, '€13');
    await expect(getVisibleText(robin, 'You owe Sam €4')).toBeVisible();
    await settleFirstDebt(robin);
  });

  for (const page of [robin, alex, sam]) {
    await syncUntilVisible(page, 'Everyone is settled up');
  }
});
