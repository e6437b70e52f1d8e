import { useMemo, type ReactElement } from 'react';
import timeZones from '../../assets/timeZones.json';
import { ChoiceRow } from './ChoiceRow';

/** "America/New_York" gives "New York". */
export function getTimeZoneLabel(timeZone: string): string {
  return (timeZone.split('/').at(-1) ?? timeZone).replaceAll('_', ' ');
}

export function TimeZoneRow({
  value,
  onChange,
  errorText,
}: {
  value: string;
  onChange(timeZone: string): void;
  errorText?: string;
}): ReactElement {
  const choices = useMemo(
    () =>
      [...new Set([value, ...timeZones])].map((zone) => ({
        value: zone,
        label: getTimeZoneLabel(zone),
        detail: zone.split('/')[0],
      })),
    [value],
  );
  return (
    <ChoiceRow
      icon="globe-outline"
      label="Family time zone"
      choices={choices}
      value={value}
      onChange={onChange}
      errorText={errorText}
    />
  );
}
