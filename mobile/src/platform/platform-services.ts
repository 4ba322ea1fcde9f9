import type { ComponentType } from 'react';
import type {
  AppConfig,
  AppleCredential,
  ClipboardService,
  DeviceService,
  DialogService,
  GoogleCredential,
  HapticsService,
  IdentityProvider,
  NetworkService,
} from './device-services';
import type { FileService, PdfService, PickerService, ShareService } from './file-services';
import type { DateTimePickerProps, MapViewProps } from './platform-components';
import type { CalendarService, NotificationService } from './schedule-services';
import type { DatabaseService, KeychainService, SettingsStorage } from './storage-services';

/** Everything that the app needs from the device. The entry point passes it to `App`. */
export interface PlatformServices {
  config: AppConfig;
  database: DatabaseService;
  keychain: KeychainService;
  settingsStorage: SettingsStorage;
  network: NetworkService;
  device: DeviceService;
  notifications: NotificationService;
  calendar: CalendarService;
  pickers: PickerService;
  files: FileService;
  shares: ShareService;
  pdf: PdfService;
  clipboard: ClipboardService;
  dialogs: DialogService;
  haptics: HapticsService;
  appleSignIn: IdentityProvider<AppleCredential>;
  googleSignIn: IdentityProvider<GoogleCredential>;
  MapView: ComponentType<MapViewProps>;
  DateTimePicker: ComponentType<DateTimePickerProps>;
}
