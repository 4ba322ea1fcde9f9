import { fillField, getButton, getVisibleText, openTrip, signIn } from './support/actions.ts';
import { createAccount, createTrip, expect, test } from './support/fixtures.ts';

test('expenses of 300 and 250 against a limit of 500 put the bar in its warning state', async ({
  page,
}) => {
  const account = await createAccount();
  await createTrip(account);
  await signIn(page, account);
  await openTrip(page, 'Lisbon');
  await getButton(page, 'More').click();
  await getButton(page, /^Budget/).click();

  await getButton(page, 'Set a limit').click();
  await fillField(page, 'Limit in EUR', '500');
  await getButton(page, 'Save').click();
  for (const amount of ['300', '250']) {
    await getButton(page, 'Add expense').click();
    await fillField(page, 'Amount', amount);
    await getButton(page, 'Save').click();
  }

  await expect(page.getByRole('progressbar', { name: 'Budget' })).toHaveAttribute(
    'aria-valuetext',
    '€550 of €500',
  );
  await expect(getVisibleText(page, '€50 over')).toBeVisible();
});
