import { addDays, type LocalDate } from '@careslot/core/local-date';
import type { Appointment } from '@careslot/core/shapes/appointment';
import type { Stats } from '@careslot/core/shapes/stats';
import { type Loaded, useGet } from '../../lib/queries';

export const useStats = (): Loaded<Stats> => useGet('/api/stats');

/** The first confirmed visit after today. */
export const useFirstAfter = (today: LocalDate): Appointment | undefined =>
  useGet('/api/appointments', { query: { from: addDays(today, 1), status: 'confirmed', limit: 1 } }).data
    ?.items[0];
