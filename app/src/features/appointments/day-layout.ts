import { DAY_MIN, dateOf, daysBetween, type LocalDate, timeOf, toMinutes } from '@careslot/core/local-date';
import type { Appointment } from '@careslot/core/shapes/appointment';
import type { Timeline } from '@careslot/core/shapes/availability';

/** Minutes on the wall clock of one day. */
export interface Stretch {
  startMin: number;
  endMin: number;
}

export interface Gap extends Stretch {
  locationId: string;
  /** Where the free stretch that it is part of ends. */
  freeUntilMin: number;
}

export interface DayLayout {
  date: LocalDate;
  open: Stretch[];
  visits: (Stretch & { visit: Appointment })[];
  blocks: (Stretch & { id: string; kind: 'timeOff' | 'busy'; note: string | null })[];
  gaps: Gap[];
}

const GAP_MIN = 30;

/** The part of a time that falls on a date, if any does. */
function onDate(date: LocalDate, { startAt, endAt }: { startAt: string; endAt: string }): Stretch[] {
  const minuteOf = (instant: string): number =>
    Math.max(0, Math.min(DAY_MIN, daysBetween(date, dateOf(instant)) * DAY_MIN + toMinutes(timeOf(instant))));
  const [startMin, endMin] = [minuteOf(startAt), minuteOf(endAt)];
  return startMin < endMin ? [{ startMin, endMin }] : [];
}

function without(stretch: Stretch, taken: Stretch[]): Stretch[] {
  const clash = taken.find(({ startMin, endMin }) => startMin < stretch.endMin && stretch.startMin < endMin);
  if (!clash) return [stretch];
  const rest = [
    { startMin: stretch.startMin, endMin: clash.startMin },
    { startMin: clash.endMin, endMin: stretch.endMin },
  ];
  return rest.filter(({ startMin, endMin }) => startMin < endMin).flatMap((part) => without(part, taken));
}

/** Half hours to tap. The last takes what is left over. */
function toGaps({ startMin, endMin }: Stretch, locationId: string): Gap[] {
  const count = Math.max(1, Math.floor((endMin - startMin) / GAP_MIN));
  return Array.from({ length: count }, (_, index) => ({
    startMin: startMin + index * GAP_MIN,
    endMin: index === count - 1 ? endMin : startMin + (index + 1) * GAP_MIN,
    freeUntilMin: endMin,
    locationId,
  }));
}

export function layOutDay(
  { date, hours }: Timeline['days'][number],
  { timeOff, busy }: Timeline,
  appointments: Appointment[],
): DayLayout {
  const open = hours.map(({ start, end, locationId }) => ({
    startMin: toMinutes(start),
    endMin: toMinutes(end),
    locationId,
  }));
  const visits = appointments
    .filter(({ status }) => status !== 'cancelled')
    .flatMap((visit) => onDate(date, visit).map((stretch) => ({ ...stretch, visit })));
  const blocks = [
    ...timeOff.flatMap((off) =>
      onDate(date, off).map((stretch) => ({
        ...stretch,
        id: off.id,
        kind: 'timeOff' as const,
        note: off.note,
      })),
    ),
    ...busy.flatMap((block, index) =>
      onDate(date, block).map((stretch) => ({
        ...stretch,
        id: String(index),
        kind: 'busy' as const,
        note: null,
      })),
    ),
  ];
  const taken = [
    ...blocks,
    ...visits.map(({ startMin, endMin, visit }) => ({ startMin, endMin: endMin + visit.bufferMin })),
  ];
  // Where two locations are open at once, the time goes to the first.
  const gaps = open.flatMap((range, index) =>
    without(range, [...taken, ...open.slice(0, index)]).flatMap((free) => toGaps(free, range.locationId)),
  );
  return { date, open, visits, blocks, gaps };
}

/** The whole hours that hold all opening hours and visits, or an ordinary working day if there are none. */
export function hoursToShow(days: DayLayout[]): Stretch {
  const shown = days.flatMap(({ open, visits }) => [...open, ...visits]);
  if (shown.length === 0) return { startMin: 9 * 60, endMin: 18 * 60 };
  return {
    startMin: Math.floor(Math.min(...shown.map(({ startMin }) => startMin)) / 60) * 60,
    endMin: Math.ceil(Math.max(...shown.map(({ endMin }) => endMin)) / 60) * 60,
  };
}
