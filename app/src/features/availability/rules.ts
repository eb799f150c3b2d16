import type { Translated } from '@careslot/core/language';
import { wordSpan } from '../../lib/format';
import type { text } from './text';

/** The usual values of each booking rule. */
export const ruleChoices = {
  minNoticeMin: [0, 30, 60, 120, 240, 720, 1440, 2880, 10_080],
  horizonDays: [7, 14, 30, 60, 90, 180, 365, 730],
  cancelCutoffMin: [0, 60, 120, 240, 720, 1440, 2880, 4320],
  travelMin: [0, 10, 15, 20, 30, 45, 60, 90, 120],
};

export type Rule = keyof typeof ruleChoices;

export const ruleNames = Object.keys(ruleChoices) as Rule[];

export function wordRule(rule: Rule, value: number, t: Translated<typeof text>): string {
  if (rule === 'horizonDays') return t.days(value);
  return wordSpan(value, t.days);
}
