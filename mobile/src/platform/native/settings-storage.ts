import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import type { SettingsStorage } from '../storage-services';

export const settingsStorage: SettingsStorage = createAsyncStorage('settings');
