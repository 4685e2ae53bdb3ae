import timezones from '@vvo/tzdb/raw-time-zones.json';
import { getCountryDataList } from 'countries-list';
import { currencies } from 'countries-list/currencies';
import { memoize, once, partition, sortBy } from 'es-toolkit';
import type { SelectOption } from '../../ui/fields/SelectField.tsx';

type Options = SelectOption<string>[];

export const getRegionOptions = once((): Options =>
  sortBy(
    getCountryDataList().map(({ iso2, name }) => ({ value: iso2, label: name })),
    ['label'],
  ),
);

export const getCurrencyOptions = once((): Options => {
  const nationalCodes = new Set<string>(getCountryDataList().flatMap(({ currency }) => currency));
  return Object.entries(currencies)
    .filter(([code]) => nationalCodes.has(code))
    .map(([code, { name }]) => ({ value: code, label: `${name} (${code})` }));
});

/** Lists the zones of `region` first. */
export const getTimezoneOptions = memoize((region: string): Options =>
  partition(timezones, ({ countryCode }) => countryCode === region)
    .flat()
    .map(({ name, alternativeName, mainCities, countryName }) => ({
      value: name,
      label: `${mainCities[0] || countryName} · ${alternativeName}`,
      description: [countryName, ...mainCities.slice(1)].join(', '),
    })),
);
