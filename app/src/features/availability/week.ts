import { daysFrom, weekdayOf } from '@careslot/core/local-date';
import type { TimeRange, WeeklyHours } from '@careslot/core/shapes/availability';

/** Any week serves to name the days. */
const aMonday = '2024-01-01';

/** From Monday, each with a date that falls on it. */
export const weekdays = daysFrom(aMonday, 7).map((date) => ({ weekday: weekdayOf(date), date }));

export const rangesOn = ({ rules }: WeeklyHours, weekday: number): TimeRange[] =>
  rules.filter((rule) => rule.weekday === weekday).map(({ start, end }) => ({ start, end }));

export const wordRanges = (ranges: TimeRange[]): string =>
  ranges.map(({ start, end }) => `${start}–${end}`).join(', ');
