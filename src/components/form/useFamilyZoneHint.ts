import { useFormatter, useNow } from '../../hooks/useFamilyTime';
import { getTimeZoneLabel } from './TimeZoneRow';

/** For a form with time fields, while the device's clock differs from the family's. */
export function useFamilyZoneHint(): string | undefined {
  const formatter = useFormatter();
  return formatter.isDeviceTimeDifferent(useNow())
    ? `Times are in ${getTimeZoneLabel(formatter.zone.name)} time.`
    : undefined;
}
