import { getCountryDataList } from 'countries-list';
import { getCalendars, getLocales } from 'expo-localization';
import type { DeviceLocale } from '../services.ts';

export function readDeviceLocale(): DeviceLocale {
  const [{ languageTag, regionCode, currencyCode }] = getLocales();
  const [{ firstWeekday, uses24hourClock }] = getCalendars();
  return {
    locale: languageTag,
    // A region can be a numeric area, such as 419 for Latin America, which has no calling code.
    region: regionCode && /^[A-Z]{2}$/.test(regionCode) ? regionCode : 'US',
    currency: currencyCode ?? getCountryDataList().find(({ iso2 }) => iso2 === regionCode)?.currency[0] ?? 'USD',
    // Hermes rejects some aliases of a zone, so the name comes from Hermes itself.
    timezone: new Intl.DateTimeFormat().resolvedOptions().timeZone,
    // expo-localization counts from 1 for Sunday.
    firstWeekday: (firstWeekday ?? 1) - 1 || 7,
    uses24HourClock: uses24hourClock ?? undefined,
  };
}
