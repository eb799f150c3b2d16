import type { Phrase } from './language';
import { timeOf } from './local-date';

export const dayParts = ['morning', 'afternoon', 'evening'] as const;
export type DayPart = (typeof dayParts)[number];

export const dayPartText: Record<DayPart, Phrase> = {
  morning: { en: 'Morning', es: 'Mañana', pt: 'Manhã' },
  afternoon: { en: 'Afternoon', es: 'Tarde', pt: 'Tarde' },
  evening: { en: 'Evening', es: 'Noche', pt: 'Noite' },
};

/** Afternoon runs from 12:00 to 18:00. */
export function dayPartOf(instant: string): DayPart {
  if (timeOf(instant) < '12:00') return 'morning';
  return timeOf(instant) < '18:00' ? 'afternoon' : 'evening';
}
