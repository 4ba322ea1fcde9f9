import type {
  ClipboardService,
  DeviceService,
  HapticsService,
  IdentityProvider,
  NetworkService,
  RegionalSettings,
} from '../../src/platform/device-services';

export interface FakeNetwork extends NetworkService {
  isOnline: boolean;
  setOnline(isOnline: boolean): void;
  /** Lets requests through while the reported status stays offline. */
  reconnectSilently(): void;
}

export function createFakeNetwork(): FakeNetwork {
  const listeners = new Set<(isOnline: boolean) => void>();
  const fake: FakeNetwork = {
    isOnline: true,
    setOnline(isOnline) {
      fake.isOnline = isOnline;
      [...listeners].forEach((listener) => listener(isOnline));
    },
    reconnectSilently() {
      fake.isOnline = true;
    },
    subscribeToStatus(listener) {
      listeners.add(listener);
      listener(fake.isOnline);
      return () => {
        listeners.delete(listener);
      };
    },
  };
  return fake;
}

export interface FakeDevice extends DeviceService {
  regionalSettings: RegionalSettings;
  openedUrls: string[];
  appSettingsOpenCount: number;
  isSplashScreenVisible: boolean;
}

export function createFakeDevice(): FakeDevice {
  const fake: FakeDevice = {
    regionalSettings: {
      locale: 'en-GB',
      timezone: 'Europe/Lisbon',
      currency: 'EUR',
      uses24HourClock: true,
      usesMetricSystem: true,
      usesCelsius: true,
    },
    openedUrls: [],
    appSettingsOpenCount: 0,
    isSplashScreenVisible: true,
    getRegionalSettings: () => ({ ...fake.regionalSettings }),
    async openAppSettings() {
      fake.appSettingsOpenCount += 1;
    },
    async openUrl(url) {
      fake.openedUrls.push(url);
    },
    async hideSplashScreen() {
      fake.isSplashScreenVisible = false;
    },
  };
  return fake;
}

export interface FakeClipboard extends ClipboardService {
  text: string;
}

export function createFakeClipboard(): FakeClipboard {
  const fake: FakeClipboard = {
    text: '',
    readText: async () => fake.text,
    writeText(text) {
      fake.text = text;
    },
  };
  return fake;
}

export interface FakeHaptics extends HapticsService {
  feedbackKinds: string[];
}

export function createFakeHaptics(): FakeHaptics {
  const feedbackKinds: string[] = [];
  return { feedbackKinds, triggerFeedback: (kind) => feedbackKinds.push(kind) };
}

export interface FakeIdentityProvider<Credential> extends IdentityProvider<Credential> {
  /** A credential, null for a cancelled sign-in, or an error to reject with. */
  result: Credential | Error | null;
}

export function createFakeIdentityProvider<Credential>(): FakeIdentityProvider<Credential> {
  const fake: FakeIdentityProvider<Credential> = {
    isAvailable: true,
    result: null,
    async requestCredential() {
      if (fake.result instanceof Error) {
        throw fake.result;
      }
      return fake.result;
    },
  };
  return fake;
}
