import type { Author, MemberRole, Op, TripState } from '@daybyday/core';
import { COMPANION, OWNER, type TripInput } from '@daybyday/core/test/build-trip';
import { createNavigationContainerRef } from '@react-navigation/native';
import { notifyManager, timeoutManager } from '@tanstack/react-query';
import { act, configure, render, screen, waitFor } from '@testing-library/react-native';
import { configureReanimatedLogger, ReanimatedLogLevel } from 'react-native-reanimated';
import { AppProviders } from '../src/AppProviders';
import { AppNavigation } from '../src/navigation/AppNavigation';
import type { RootParamList, RouteName, TabParamList } from '../src/routes/routes';
import { createAppServices } from '../src/context/app-services';
import { getSignedInState } from '../src/session/session';
import { FakeBackend } from './fake-backend';
import { createNetworkError } from './fake-http-server';
import { createFakePlatform, type FakePlatform } from './fakes';

type ScreenName = RouteName | keyof TabParamList;

export interface AppOptions {
  platform?: FakePlatform;
  backend?: FakeBackend;
  /** Signed in at launch; `OWNER` by default. Null leaves the keychain as it is. */
  user?: Author | null;
  /** The clock starts here and runs on. */
  now?: string;
  route?: { name: ScreenName; params?: object };
}

export interface ScreenOptions extends Omit<AppOptions, 'user' | 'route'> {
  trip?: TripInput;
  /** `OWNER` owns the trip. With another role, `COMPANION` is signed in. */
  role?: MemberRole;
  /** Route params besides `tripId`. */
  params?: object | ((state: TripState) => object);
  /** Adds records that `trip` cannot describe, such as expenses. */
  buildOps?: (state: TripState) => Op[];
}

/** Twelve days before the default trip of `buildTrip`. */
const DEFAULT_NOW = '2027-05-22T09:00:00Z';
/** The tab navigator updates its state on a timer after it mounts or changes tab. */
export const TAB_TRANSITION_MS = 60;
const TAB_NAMES = ['Trips', 'Today', 'Settings'];
const TRIPLESS_ROUTES = ['ShareTarget', 'ArchiveExport', 'DeleteAccount', 'JoinTrip'];
const FOREGROUND_APP_STATE = { currentState: 'active', addEventListener: () => ({ remove() {} }) };
/** No timer starts a sync in the middle of a test; the test calls `syncTrips`. */
const CLOCK_WITHOUT_TIMERS = { getTime: () => Date.now(), startTimer: () => () => {} };
const REAL_TIMER_APIS = [
  'hrtime',
  'nextTick',
  'performance',
  'queueMicrotask',
  'requestAnimationFrame',
  'cancelAnimationFrame',
  'setImmediate',
  'clearImmediate',
  'setInterval',
  'clearInterval',
  'setTimeout',
  'clearTimeout',
];

configure({ asyncUtilTimeout: 15_000 });

// Reanimated warns about each sortable grid, because Jest's ScrollView has no native tag.
configureReanimatedLogger({ level: ReanimatedLogLevel.error });

// Query results then reach React within the `act` scope that caused them.
notifyManager.setScheduler(queueMicrotask);

// The query cache evicts its entries minutes after a test, which must not keep Jest running.
timeoutManager.setTimeoutProvider({
  setTimeout: (callback, delay) => setTimeout(callback, delay).unref(),
  clearTimeout,
  setInterval,
  clearInterval,
});

afterEach(() => jest.useRealTimers());

/** Fakes `Date` only. */
function startClock(now: string) {
  jest.useFakeTimers({ now: Date.parse(now), advanceTimers: true, doNotFake: REAL_TIMER_APIS });
}

function buildInitialState({ name, params }: NonNullable<AppOptions['route']>) {
  return TAB_NAMES.includes(name)
    ? { routes: [{ name: 'Tabs', state: { routes: [{ name }] } }] }
    : { routes: [{ name: 'Tabs' }, { name, params }] };
}

/** Lets pending promises run, such as a commit, and the timers due within `delayMs`. */
export function flushUpdates(delayMs = 0) {
  return act(() => new Promise((resolve) => setTimeout(resolve, delayMs)));
}

/** Renders the whole app on the real store, with a fake platform and an in-memory backend. */
export async function renderApp(options: AppOptions = {}) {
  const {
    platform = createFakePlatform(),
    backend = new FakeBackend(),
    user = OWNER,
    now = DEFAULT_NOW,
    route,
  } = options;
  startClock(now);
  if (user) {
    platform.keychain.secret = JSON.stringify(backend.createAuthResponse(user));
  }
  const services = createAppServices(platform, {
    appState: FOREGROUND_APP_STATE,
    clock: CLOCK_WITHOUT_TIMERS,
    httpAdapter: (config) =>
      platform.network.isOnline
        ? backend.adapter(config)
        : Promise.reject(createNetworkError(config)),
  });
  const getUserData = () => getSignedInState(services.session.store.getState()).userData;
  if (route && user && platform.network.isOnline) {
    await services.session.restoreSession();
    await getUserData().sync.syncAllTrips();
    await services.session.suspendSession();
  }

  const navigation = createNavigationContainerRef<RootParamList>();
  render(
    <AppProviders platform={platform} services={services}>
      <AppNavigation ref={navigation} initialState={route && buildInitialState(route)} />
    </AppProviders>,
  );
  await flushUpdates();
  await waitFor(() => expect(navigation.isReady()).toBe(true));
  await flushUpdates(TAB_TRANSITION_MS);
  return {
    platform,
    backend,
    services,
    navigation,
    getUserData,
    syncTrips: () => act(() => getUserData().sync.syncAllTrips()),
    setOnline: (isOnline: boolean) => act(async () => platform.network.setOnline(isOnline)),
  };
}

/** Renders the app at the screen `name`, with one trip that is already on the phone. */
export async function renderScreen(name: ScreenName, options: ScreenOptions = {}) {
  const {
    trip,
    role = 'owner',
    params,
    buildOps,
    backend = new FakeBackend(),
    now = DEFAULT_NOW,
    platform,
  } = options;
  startClock(now);
  const tripId = backend.addTrip(trip);
  if (role !== 'owner') {
    backend.server.setMember(tripId, COMPANION, role);
  }
  if (buildOps) {
    backend.commitOps(tripId, buildOps);
  }
  const routeParams = typeof params === 'function' ? params(backend.getState(tripId)) : params;
  const app = await renderApp({
    platform,
    backend,
    now: new Date().toISOString(),
    user: role === 'owner' ? OWNER : COMPANION,
    route: {
      name,
      params: TRIPLESS_ROUTES.includes(name) ? routeParams : { tripId, ...routeParams },
    },
  });
  await waitFor(() => expect(screen.queryByText('Opening your trip')).toBeNull());
  return {
    ...app,
    tripId,
    /** Returns the phone's copy of the trip, with its `state` and `plan`. */
    getTrip: () => app.getUserData().trips.store.getState().openTripsById.get(tripId)!,
  };
}
