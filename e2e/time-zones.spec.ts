import { getButton, getVisibleText } from './support/actions.ts';
import { expect, test } from './support/fixtures.ts';
import { openOwnTrip } from './support/guide-actions.ts';

const CRUISE = {
  title: 'Cruise',
  startTime: '21:00',
  durationMin: 0,
  startTimezone: 'America/Anchorage',
};

for (const timezoneId of ['America/Chicago', 'Pacific/Auckland']) {
  test.describe(`on a phone set to ${timezoneId}`, () => {
    test.use({ timezoneId });

    test('an event in Anchorage shows its own date and time', async ({ page }) => {
      await openOwnTrip(page, { events: [CRUISE] });

      await getButton(page, /^Cruise, 21:00/).click();

      await expect(
        getVisibleText(page, /^StartsThu,? 3 Jun21:00Anchorage time$/).first(),
      ).toBeVisible();
    });
  });
}
