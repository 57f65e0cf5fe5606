import { differenceInCalendarDays, differenceInMinutes, parseISO } from 'date-fns';
import { minutesInDay, minutesInHour } from 'date-fns/constants';
import { t } from 'i18next';

import { getRegion } from './locale';

/** An ISO 8601 timestamp, or milliseconds since the epoch. */
export type Instant = string | number;

/** A day in the shop's time zone, as YYYY-MM-DD. */
export type ShopDate = string;

const DATE_STYLES = {
  weekday: { weekday: 'short' },
  dayMonth: { day: 'numeric', month: 'short' },
  weekdayDayMonth: { weekday: 'short', day: 'numeric', month: 'short' },
  dayMonthYear: { day: 'numeric', month: 'short', year: 'numeric' },
  monthYear: { month: 'long', year: 'numeric' },
} satisfies Record<string, Intl.DateTimeFormatOptions>;

export type DateStyle = keyof typeof DATE_STYLES;

export interface DateFormatter {
  getShopDate: (instant: Instant) => ShopDate;
  formatDate: (date: ShopDate, style: DateStyle) => string;
  /** "9 am" */
  formatHour: (instant: Instant) => string;
  /** "9:39 am" */
  formatTime: (instant: Instant) => string;
  /** "Today", "Yesterday", "Tue, 5 Jan", or "5 Jan 2026" in another year. */
  formatDay: (instant: Instant, now: number) => string;
  /** "Today, 9:39 am" */
  formatDayAndTime: (instant: Instant, now: number) => string;
  /** "now", "18 min", "3 h", "Thu" or "5 Jan". */
  formatAge: (instant: Instant, now: number) => string;
}

export function countDaysBetween(startDate: ShopDate, endDate: ShopDate): number {
  return differenceInCalendarDays(parseISO(endDate), parseISO(startDate));
}

export function getMonthStartDate(date: ShopDate): ShopDate {
  return `${date.slice(0, 7)}-01`;
}

export function isSameYear(firstDate: ShopDate, secondDate: ShopDate): boolean {
  return firstDate.slice(0, 4) === secondDate.slice(0, 4);
}

/** An older phone lacks recent zone names, such as Europe/Kyiv. */
export function isSupportedTimeZone(timeZone: string): boolean {
  try {
    new Intl.DateTimeFormat('en', { timeZone });
    return true;
  } catch {
    return false;
  }
}

/** Dates use the app's language with the conventions of the phone's region. */
function getDateLocale(languageTag: string): string {
  const region = getRegion(languageTag);
  return region ? `en-${region}` : 'en';
}

export function createDateFormatter(languageTag: string, timeZone: string): DateFormatter {
  const locale = getDateLocale(languageTag);
  const timeFormat = new Intl.DateTimeFormat(locale, {
    timeZone,
    hour: 'numeric',
    minute: '2-digit',
  });
  const hourFormat = new Intl.DateTimeFormat(locale, { timeZone, hour: 'numeric' });
  const numericDateFormat = new Intl.DateTimeFormat('en-US', {
    timeZone,
    year: 'numeric',
    month: '2-digit',
    day: '2-digit',
  });
  // Constructing a format is slow on Hermes, so each style is built once.
  const dateFormats: Partial<Record<DateStyle, Intl.DateTimeFormat>> = {};

  function getShopDate(instant: Instant): ShopDate {
    const [month, day, year] = numericDateFormat.format(new Date(instant)).split('/');
    return `${year}-${month}-${day}`;
  }

  function formatDate(date: ShopDate, style: DateStyle): string {
    dateFormats[style] ??= new Intl.DateTimeFormat(locale, {
      ...DATE_STYLES[style],
      timeZone: 'UTC',
    });
    return dateFormats[style].format(new Date(`${date}T00:00:00Z`));
  }

  function formatHour(instant: Instant): string {
    return hourFormat.format(new Date(instant));
  }

  function formatTime(instant: Instant): string {
    return timeFormat.format(new Date(instant));
  }

  function formatDay(instant: Instant, now: number): string {
    const date = getShopDate(instant);
    const today = getShopDate(now);
    const dayCount = countDaysBetween(date, today);
    if (dayCount === 0) {
      return t('dates.today');
    }
    if (dayCount === 1) {
      return t('dates.yesterday');
    }
    return formatDate(date, isSameYear(date, today) ? 'weekdayDayMonth' : 'dayMonthYear');
  }

  function formatDayAndTime(instant: Instant, now: number): string {
    return `${formatDay(instant, now)}, ${formatTime(instant)}`;
  }

  function formatAge(instant: Instant, now: number): string {
    const minuteCount = differenceInMinutes(now, instant);
    if (minuteCount < 1) {
      return t('dates.now');
    }
    if (minuteCount < minutesInHour) {
      return t('dates.minutes', { count: minuteCount });
    }
    if (minuteCount < minutesInDay) {
      return t('dates.hours', { count: Math.floor(minuteCount / minutesInHour) });
    }
    const date = getShopDate(instant);
    const today = getShopDate(now);
    if (countDaysBetween(date, today) < 7) {
      return formatDate(date, 'weekday');
    }
    return formatDate(date, isSameYear(date, today) ? 'dayMonth' : 'dayMonthYear');
  }

  return {
    getShopDate,
    formatDate,
    formatHour,
    formatTime,
    formatDay,
    formatDayAndTime,
    formatAge,
  };
}
