import { answerDialog, getButton, getVisibleText, openTrip, signIn } from './support/actions.ts';
import { createAccount, createTrip, expect, test } from './support/fixtures.ts';

test('a denied calendar permission is explained, and can be granted through the settings link', async ({
  page,
}) => {
  const account = await createAccount();
  await createTrip(account, { events: [{ title: 'Castle tour', startTime: '15:00' }] });
  await signIn(page, account);
  await openTrip(page, 'Lisbon');
  await getButton(page, 'More').click();
  await getButton(page, /^Export/).click();

  await getButton(page, 'Add to calendar').click();
  await answerDialog(page, 'Deny');
  await expect(getVisibleText(page, 'Calendar access is off')).toBeVisible();

  await getButton(page, 'Open settings').click();
  await page.getByRole('combobox', { name: 'Calendar' }).selectOption('granted');
  await getButton(page, 'Back to the app').click();
  await getButton(page, 'Add to calendar').click();
  await expect(getVisibleText(page, '1 event is in your calendar.')).toBeVisible();
});
