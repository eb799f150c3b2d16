import {
  capitalise,
  type DateStyle,
  formatDate,
  formatDateTime,
  formatDuration,
} from '@careslot/core/date-wording';
import { DAY_MIN, type LocalDate } from '@careslot/core/local-date';
import { formatMoney } from '@careslot/core/money';
import { useProfile } from './practice';
import { useLanguage } from './preferences';

export interface Format {
  date(date: LocalDate, style?: DateStyle): string;
  dateTime(instant: string, style?: DateStyle): string;
  money(amountMinor: number, currency: string): string;
}

/** Words values in the user's language, each fit to start a line. */
export function useFormat(): Format {
  const language = useLanguage();
  const { country } = useProfile();
  return {
    date: (date, style) => capitalise(formatDate(date, language, style)),
    dateTime: (instant, style = 'short') => capitalise(formatDateTime(instant, language, style)),
    money: (amountMinor, currency) => formatMoney(amountMinor, currency, language, country),
  };
}

/** Joins the parts that there are. */
export const dotted = (...parts: (string | false | null | undefined)[]): string =>
  parts.filter(Boolean).join(' · ');

/** Whole days from two up are worded as days, and anything else in hours and minutes. */
export const wordSpan = (minutes: number, days: (count: number) => string): string =>
  minutes > DAY_MIN && minutes % DAY_MIN === 0 ? days(minutes / DAY_MIN) : formatDuration(minutes);
