export interface AppConfig {
  /** The backend's origin, without a trailing slash. */
  apiUrl: string;
  /** The native map view crashes without a Google Maps key. */
  hasMapsKey: boolean;
}

export interface NetworkService {
  /** Calls `listener` with the current status soon after subscribing, and on every change. */
  subscribeToStatus(listener: (isOnline: boolean) => void): () => void;
}

export interface RegionalSettings {
  /** A BCP 47 tag. */
  locale: string;
  timezone: string;
  currency: string;
  uses24HourClock: boolean;
  usesMetricSystem: boolean;
  usesCelsius: boolean;
}

export interface DeviceService {
  /** Asks the system on each call, because Hermes keeps the old zone after travel. */
  getRegionalSettings(): RegionalSettings;
  openAppSettings(): Promise<void>;
  openUrl(url: string): Promise<void>;
  hideSplashScreen(): Promise<void>;
}

export interface ClipboardService {
  /** Shows the paste notice on iOS, so call it only on a tap. */
  readText(): Promise<string>;
  writeText(text: string): void;
}

export interface DialogAction<Value extends string> {
  label: string;
  value: Value;
  isDestructive?: boolean;
}

export interface DialogRequest<Value extends string> {
  title: string;
  message?: string;
  /** "Cancel" by default. */
  cancelLabel?: string;
  /** At most two, because an Android alert has three buttons. */
  actions: [] | [DialogAction<Value>] | [DialogAction<Value>, DialogAction<Value>];
}

export interface DialogService {
  /** Resolves with the chosen action's value, or null if the user cancels or dismisses it. */
  showDialog<Value extends string>(request: DialogRequest<Value>): Promise<Value | null>;
}

export interface HapticsService {
  triggerFeedback(kind: 'selection' | 'impact' | 'success' | 'warning'): void;
}

export interface AppleCredential {
  identityToken: string;
  authorizationCode: string;
  /** The raw nonce. The identity token holds its SHA-256 hex digest. */
  nonce: string;
  /** Apple provides it on the first sign-in only. */
  displayName?: string;
}

export interface GoogleCredential {
  identityToken: string;
}

export interface IdentityProvider<Credential> {
  /** False when this build has no client id for the provider. */
  isAvailable: boolean;
  /** Resolves with null if the user cancels. */
  requestCredential(): Promise<Credential | null>;
}
