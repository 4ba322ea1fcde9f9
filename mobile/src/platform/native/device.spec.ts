import { loadAdapter } from '../../../test/native/load-adapter';

function createDevice() {
  const RNLocalize = {
    getLocales: () => [{ languageTag: 'pt-PT' }],
    getTimeZone: () => 'Europe/Lisbon',
    getCurrencies: () => ['EUR'],
    getTemperatureUnit: () => 'celsius',
    uses24HourClock: () => true,
    usesMetricSystem: () => true,
  };
  const { device } = loadAdapter('device', { nativeModules: { RNLocalize, RNBootSplash: {} } });
  return { device, RNLocalize };
}

it('returns the new time zone after travel', () => {
  const { device, RNLocalize } = createDevice();
  device.getRegionalSettings();

  RNLocalize.getTimeZone = () => 'Asia/Tokyo';

  expect(device.getRegionalSettings()).toMatchObject({ locale: 'pt-PT', timezone: 'Asia/Tokyo' });
});

it('defaults to USD in a region without a currency', () => {
  const { device, RNLocalize } = createDevice();

  RNLocalize.getCurrencies = () => [];

  expect(device.getRegionalSettings().currency).toBe('USD');
});
