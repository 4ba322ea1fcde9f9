import { answerDialog, getButton, getHeading, signIn } from './support/actions.ts';
import { createAccount, createTrip, enableAirplaneMode, expect, test } from './support/fixtures.ts';

test.use({ notificationPermission: 'undetermined' });

test('offline, a 30-minute reminder of a 15:00 event fires at 14:30 and opens it', async ({
  page,
}) => {
  const account = await createAccount();
  await createTrip(account, {
    startDate: '2027-06-03',
    events: [{ title: 'Castle tour', startTime: '15:00', reminderOffsetMin: 30 }],
  });
  await page.clock.install({ time: '2027-06-03T12:00+01:00' });
  await signIn(page, account);
  await page.getByRole('tab', { name: 'Today' }).click();
  await getButton(page, 'Allow notifications').click();
  await answerDialog(page, 'Allow');
  await expect(getButton(page, 'Allow notifications')).toBeHidden();
  await enableAirplaneMode(page);
  const notification = page.getByRole('alert', { name: 'Notification' });

  await page.clock.pauseAt('2027-06-03T14:29:55+01:00');
  await page.clock.runFor(4_000);
  await expect(notification).toBeHidden();
  await page.clock.runFor(2_000);
  await expect(notification).toContainText('Starts at 15:00');

  await page.clock.resume();
  await notification.getByRole('button', { name: 'Castle tour' }).click();
  await expect(getHeading(page, 'Castle tour')).toBeVisible();
});
