import type { DeviceLocale } from '../../src/domain/formatter';

const currenciesByRegion: Record<string, string> = { GB: 'GBP', US: 'USD', NZ: 'NZD', JP: 'JPY', PL: 'PLN' };

export function getBrowserLocale(): DeviceLocale {
  const locale = new Intl.Locale(navigator.language).maximize() as Intl.Locale & {
    getWeekInfo?(): { firstDay: number };
  };
  return {
    languageTag: navigator.language,
    timeZone: new Intl.DateTimeFormat().resolvedOptions().timeZone,
    currency: currenciesByRegion[locale.region ?? ''] ?? 'EUR',
    decimalSeparator: (0.5).toLocaleString(navigator.language).charAt(1),
    firstWeekday: (locale.getWeekInfo?.().firstDay ?? 1) % 7,
    // A browser does not expose the system's clock setting.
    uses24HourClock: locale.language !== 'en',
  };
}
