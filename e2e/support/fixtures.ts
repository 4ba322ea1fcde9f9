import { randomUUID } from 'node:crypto';
import {
  test as baseTest,
  expect,
  type Browser,
  type BrowserContext,
  type Page,
} from '@playwright/test';
import { buildTripOps, type TripInput } from '../../core/test/build-trip-ops.ts';
import { ApiSession } from '../../dev/seed/api-session.ts';

export { expect };

export const PASSWORD = 'correct horse battery';

/** A Thursday to a Saturday that stay upcoming. The app and the guide treat a current trip differently. */
export const START_DATE = '2094-06-03';
export const END_DATE = '2094-06-05';

export function createEmail() {
  return `${randomUUID()}@example.com`;
}

/** Creates an account through the API. */
export function createAccount(displayName = 'Alex') {
  return ApiSession.authenticateUser(process.env.E2E_API_URL, {
    mode: 'signUp',
    email: createEmail(),
    password: PASSWORD,
    displayName,
  });
}

/** Creates a trip through the API and returns its id. */
export async function createTrip(owner: ApiSession, input: TripInput = {}) {
  const { tripId, ops } = buildTripOps({ startDate: START_DATE, ...input });
  await owner.pushOps(tripId, ops);
  return tripId;
}

export async function createCompanion(
  owner: ApiSession,
  tripId: string,
  role: 'editor' | 'viewer',
) {
  const companion = await createAccount('Sam');
  await owner.addCompanion(tripId, companion, role, process.env.E2E_INBOX_URL);
  return companion;
}

/** Cuts the network. The app's own files still load, as they do on a phone. */
export async function enableAirplaneMode(page: Page) {
  // Chromium treats a fulfilled page as remote, so it needs this to reach the local backend again.
  await page.context().grantPermissions(['local-network-access']);
  await page
    .context()
    .route(`${process.env.E2E_PREVIEW_URL}/**`, async (route) =>
      route.fulfill({ response: await route.fetch() }),
    );
  await page.context().setOffline(true);
}

export async function disableAirplaneMode(page: Page) {
  await page.context().setOffline(false);
}

interface Fixtures {
  secondPage: Page;
  thirdPage: Page;
  /** Granted by default, so that the system's prompt does not interrupt a test. */
  notificationPermission: 'granted' | 'denied' | 'undetermined';
}

function presetNotificationPermission(context: BrowserContext, permission: string) {
  // A blank page has no origin, and therefore no storage.
  return context.addInitScript(
    `if (location.host) localStorage['permission.notifications'] ??= '${permission}'`,
  );
}

/** Another device: a browser profile with storage of its own. */
async function provideDevicePage(
  { browser, notificationPermission }: { browser: Browser; notificationPermission: string },
  runTest: (page: Page) => Promise<void>,
) {
  const context = await browser.newContext();
  await presetNotificationPermission(context, notificationPermission);
  const page = await context.newPage();
  await runTest(page);
  expect.soft(await page.pageErrors()).toEqual([]);
  await context.close();
}

export const test = baseTest.extend<Fixtures>({
  notificationPermission: ['granted', { option: true }],

  // Playwright reads a fixture's dependencies from this pattern, and this fixture has none.
  // eslint-disable-next-line no-empty-pattern
  baseURL: ({}, use) => use(process.env.E2E_PREVIEW_URL),

  /** Fails the test on an uncaught error in the app. */
  page: async ({ page, notificationPermission }, use) => {
    await presetNotificationPermission(page.context(), notificationPermission);
    await use(page);
    expect(await page.pageErrors()).toEqual([]);
  },

  secondPage: provideDevicePage,
  thirdPage: provideDevicePage,
});
