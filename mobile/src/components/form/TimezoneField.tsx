import { rawTimeZones } from '@vvo/tzdb';
import Globe from 'lucide-react-native/icons/globe';
import { useMemo, type ReactElement } from 'react';
import { formatTimezone } from '../../format';
import type { SelectOption } from './filter-options';
import { SelectField, type SelectFieldProps } from './SelectField';

/** Lists the zones, preceded by `selectedZone` if it is an alias that the list lacks. */
function listTimezoneOptions(selectedZone: string | null): SelectOption<string>[] {
  const options = rawTimeZones.map((zone) => ({
    value: zone.name,
    label: formatTimezone(zone.name),
    description: `${zone.countryName} · ${zone.alternativeName}`,
    keywords: [...zone.mainCities, zone.name, zone.abbreviation].join(' '),
  }));
  if (!selectedZone || options.some((option) => option.value === selectedZone)) {
    return options;
  }
  return [{ value: selectedZone, label: formatTimezone(selectedZone) }, ...options];
}

/** Picks an IANA zone, found by city, country or the zone's name. */
export function TimezoneField(props: Omit<SelectFieldProps<string>, 'options'>): ReactElement {
  const options = useMemo(() => listTimezoneOptions(props.value), [props.value]);
  return <SelectField icon={Globe} options={options} {...props} />;
}
