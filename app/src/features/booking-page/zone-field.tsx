import { zoneCity } from '@careslot/core/date-wording';
import type { JSX } from 'react';
import type { Path } from 'react-hook-form';
import { useRegions } from '../../lib/practice';
import { useText } from '../../lib/preferences';
import { SelectField } from '../../ui/fields';
import type { Form } from '../../ui/use-form';
import { text } from './text';

export function ZoneField<Values extends { timezone: string }>({
  form,
  onCountry,
}: {
  form: Form<Values>;
  onCountry?(country: string): void;
}): JSX.Element {
  const t = useText(text);
  const name = 'timezone' as Path<Values>;
  const current: string = form.watch(name);
  const { timezones = [], countries = [] } = useRegions().data ?? {};
  const countryNames = new Map(countries.map((country) => [country.code, country.name]));
  // A device may know its zone by an old name that the list no longer has.
  const zones = [
    timezones.find((zone) => zone.name === current) ?? { name: current, country: '' },
    ...timezones.filter((zone) => zone.name !== current),
  ];
  const options = zones.map((zone) => ({
    value: zone.name,
    label: zoneCity(zone.name),
    detail: countryNames.get(zone.country),
  }));
  function pick(chosen: string): void {
    const country = zones.find((zone) => zone.name === chosen)?.country;
    if (country) onCountry?.(country);
  }
  return <SelectField form={form} name={name} label={t.timezone} options={options} onPick={pick} />;
}
