import {
  addDays,
  countDays,
  getDayOfMonth,
  getYear,
  type CalendarDate,
  type DateRange,
} from './calendarDate';
import { toInstant, toWallTime, type ClockTime, type WallTime, type Zone } from './familyTime';
import { NO_BREAK_SPACE } from './text';

export interface DeviceLocale {
  languageTag: string;
  timeZone: string;
  currency: string;
  decimalSeparator: string;
  /** 0 is Sunday. */
  firstWeekday: number;
  uses24HourClock: boolean;
}

const dateStyles = {
  /** Friday 22 January */
  full: { weekday: 'long', day: 'numeric', month: 'long' },
  /** Fri 22 Jan */
  short: { weekday: 'short', day: 'numeric', month: 'short' },
  /** 22 Jan */
  dayMonth: { day: 'numeric', month: 'short' },
  /** 22 Jan 2027 */
  dayMonthYear: { day: 'numeric', month: 'short', year: 'numeric' },
  /** 22 January 2027 */
  withYear: { day: 'numeric', month: 'long', year: 'numeric' },
  monthYear: { month: 'long', year: 'numeric' },
  monthShortYear: { month: 'short', year: 'numeric' },
  month: { month: 'long' },
  monthShort: { month: 'short' },
  weekday: { weekday: 'long' },
  weekdayShort: { weekday: 'short' },
  weekdayNarrow: { weekday: 'narrow' },
} satisfies Record<string, Intl.DateTimeFormatOptions>;

export type DateStyle = keyof typeof dateStyles;

const FIRST_SUNDAY = '2023-01-01';
const relativeDayNames: Record<number, string> = { [-1]: 'Yesterday', 0: 'Today', 1: 'Tomorrow' };

/** Formats dates and times in the device's locale and the family's time zone. */
export class Formatter {
  // On Hermes every Intl call crosses into native code. A Formatter lives for one day, which bounds both caches.
  private readonly intlFormats = new Map<string, Intl.DateTimeFormat>();
  private readonly texts = new Map<string, string>();

  constructor(
    readonly locale: DeviceLocale,
    readonly zone: Zone,
    readonly today: CalendarDate,
  ) {}

  /** A date outside the current year always shows its year. */
  formatDate(date: CalendarDate, style: DateStyle = 'full'): string {
    const options: Intl.DateTimeFormatOptions = dateStyles[style];
    const needsYear = options.day !== undefined && getYear(date) !== getYear(this.today);
    return this.formatUtc(
      `${style}:${needsYear}`,
      needsYear ? { ...options, year: 'numeric' } : options,
      `${date}T12:00:00Z`,
    );
  }

  /** `weekday` 0 is Sunday. */
  formatWeekday(weekday: number, style: 'weekday' | 'weekdayShort' | 'weekdayNarrow' = 'weekday'): string {
    return this.formatDate(addDays(FIRST_SUNDAY, weekday), style);
  }

  /** The seven weekday numbers in the locale's order. */
  listWeekdays(): number[] {
    return Array.from({ length: 7 }, (_, index) => (this.locale.firstWeekday + index) % 7);
  }

  /** "Yesterday", "Today", "Tomorrow", the weekday within the coming week, and otherwise the date. */
  formatRelativeDate(date: CalendarDate): string {
    const dayCount = countDays(this.today, date);
    return (
      relativeDayNames[dayCount] ?? this.formatDate(date, dayCount > 0 && dayCount < 7 ? 'weekday' : 'short')
    );
  }

  /** The same inside a sentence: "today", "on Monday". */
  formatOnDate(date: CalendarDate): string {
    return (
      relativeDayNames[countDays(this.today, date)]?.toLowerCase() ?? `on ${this.formatRelativeDate(date)}`
    );
  }

  /** "22–23 Jan", "30 Jan – 2 Feb 2029". */
  formatDateRange({ from, to }: DateRange): string {
    if (getYear(from) !== getYear(to))
      return [from, to].map((date) => this.formatDate(date, 'dayMonthYear')).join(' – ');
    const toText = this.formatDate(to, 'dayMonth');
    if (from === to) return toText;
    const lastDayPattern = new RegExp(`\\b${getDayOfMonth(to)}\\b`, 'g');
    if (from.slice(0, 7) === to.slice(0, 7) && toText.match(lastDayPattern)?.length === 1)
      return toText.replace(lastDayPattern, `${getDayOfMonth(from)}–$&`);
    const fromText = this.formatUtc('dayMonth:false', dateStyles.dayMonth, `${from}T12:00:00Z`);
    return `${fromText} – ${toText}`;
  }

  /** "6:00 pm", which never wraps. */
  formatTime(time: ClockTime): string {
    const hourCycle = this.locale.uses24HourClock ? 'h23' : 'h12';
    return this.formatUtc(
      'time',
      { hour: 'numeric', minute: '2-digit', hourCycle },
      `${FIRST_SUNDAY}T${time}:00Z`,
    ).replace(/\s/g, NO_BREAK_SPACE);
  }

  /** False while the device's clock shows the family's time. */
  isDeviceTimeDifferent(wallTime: WallTime): boolean {
    return this.formatFamilyTime(wallTime) !== this.formatTime(wallTime.time);
  }

  /** The family's time, followed by the device's when that differs: "6:00 pm (1:00 pm your time)". */
  formatFamilyTime(wallTime: WallTime): string {
    const familyText = this.formatTime(wallTime.time);
    if (this.locale.timeZone === this.zone.name) return familyText;

    const instant = toInstant(wallTime, this.zone);
    const device = toWallTime(instant, {
      name: this.locale.timeZone,
      fallbackOffsetMinutes: -new Date(instant).getTimezoneOffset(),
    });
    if (device.date === wallTime.date && device.time === wallTime.time) return familyText;
    const weekday = device.date === wallTime.date ? '' : `${this.formatDate(device.date, 'weekdayShort')} `;
    return `${familyText} (${weekday}${this.formatTime(device.time)} your time)`;
  }

  /** "Today, 6:00 pm", in family time. */
  formatInstant(instant: string): string {
    const { date, time } = toWallTime(instant, this.zone);
    return `${this.formatRelativeDate(date)}, ${this.formatTime(time)}`;
  }

  private formatUtc(cacheKey: string, options: Intl.DateTimeFormatOptions, instant: string): string {
    const cachedText = this.texts.get(cacheKey + instant);
    if (cachedText) return cachedText;
    const intlFormat =
      this.intlFormats.get(cacheKey) ??
      new Intl.DateTimeFormat(this.locale.languageTag, { ...options, timeZone: 'UTC', calendar: 'gregory' });
    this.intlFormats.set(cacheKey, intlFormat);
    const text = intlFormat.format(new Date(instant));
    this.texts.set(cacheKey + instant, text);
    return text;
  }
}
