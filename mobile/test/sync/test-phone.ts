import type { Author } from '@daybyday/core';
import type { AxiosAdapter, InternalAxiosRequestConfig } from 'axios';
import { createAppServices, type AppServices } from '../../src/context/app-services';
import { getSignedInState } from '../../src/session/session';
import { PASSWORD, type FakeBackend } from '../fake-backend';
import { createNetworkError } from '../fake-http-server';
import { createFakePlatform } from '../fakes';
import { waitUntilIdle, type FakeClock } from './fake-clock';

/** Stands between a phone and the backend, and may drop, repeat or delay the request. */
export type RequestInterceptor = (
  config: InternalAxiosRequestConfig,
  forwardRequest: AxiosAdapter,
) => ReturnType<AxiosAdapter>;

export const FORWARD_ALL: RequestInterceptor = (config, forwardRequest) => forwardRequest(config);

/** The app's real data layer on a fake platform, without React. */
export class TestPhone {
  readonly platform = createFakePlatform();
  interceptRequest = FORWARD_ALL;
  /** How far this phone's clock is ahead of the server's. */
  clockOffsetMs = 0;
  services: AppServices;
  private readonly backend: FakeBackend;
  private readonly clock: FakeClock;
  private readonly appStateListeners = new Set<(state: string) => void>();

  constructor(backend: FakeBackend, clock: FakeClock) {
    this.backend = backend;
    this.clock = clock;
    this.services = this.createServices();
  }

  get sessionState() {
    return this.services.session.store.getState();
  }

  get userData() {
    return getSignedInState(this.sessionState).userData;
  }

  get trips() {
    return this.userData.trips;
  }

  get sync() {
    return this.userData.sync;
  }

  get summaries() {
    return this.trips.store.getState().summaries;
  }

  get notices() {
    return this.userData.notices.store.getState().notices;
  }

  async signIn(user: Author) {
    this.backend.addUser(user);
    await this.services.session.signInWithEmail({
      mode: 'signIn',
      email: user.email,
      password: PASSWORD,
    });
    await waitUntilIdle();
  }

  /** Ends the app at once, so that no unfinished write lands, and launches it again. */
  async restartApp() {
    this.platform.simulateRestart();
    await this.services.session.suspendSession();
    this.services = this.createServices();
    await this.services.session.restoreSession();
    await waitUntilIdle();
  }

  async setOnline(isOnline: boolean) {
    this.platform.network.setOnline(isOnline);
    await waitUntilIdle();
  }

  async setAppState(state: 'active' | 'background') {
    this.appStateListeners.forEach((listener) => listener(state));
    await waitUntilIdle();
  }

  private createServices() {
    return createAppServices(this.platform, {
      appState: {
        currentState: 'active',
        addEventListener: (_type, listener) => {
          this.appStateListeners.add(listener);
          return { remove: () => this.appStateListeners.delete(listener) };
        },
      },
      clock: {
        getTime: () => this.clock.getTime() + this.clockOffsetMs,
        startTimer: this.clock.startTimer,
      },
      httpAdapter: (config) =>
        this.platform.network.isOnline
          ? this.interceptRequest(config, this.backend.adapter)
          : Promise.reject(createNetworkError(config)),
    });
  }
}
