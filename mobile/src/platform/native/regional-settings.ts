import {
  getCurrencies,
  getLocales,
  getTemperatureUnit,
  getTimeZone,
  uses24HourClock,
  usesMetricSystem,
} from 'react-native-localize';
import type { RegionalSettings } from '../device-services';

export function getRegionalSettings(): RegionalSettings {
  return {
    locale: getLocales()[0].languageTag,
    timezone: getTimeZone(),
    // A region such as "World" has no currency.
    currency: getCurrencies()[0] ?? 'USD',
    uses24HourClock: uses24HourClock(),
    usesMetricSystem: usesMetricSystem(),
    usesCelsius: getTemperatureUnit() === 'celsius',
  };
}
