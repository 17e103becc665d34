import type { ReminderRule } from '../../api';
import type { Translator } from '../../i18n';

export const MAX_OFFSET_DAYS = 7;
export const TIMING_SIGNS = { before: -1, on: 0, after: 1 };

/** The position of a reminder relative to the due date. */
export type Timing = keyof typeof TIMING_SIGNS;

export function getTiming(offsetDays: number): Timing {
  if (offsetDays === 0) return 'on';
  return offsetDays < 0 ? 'before' : 'after';
}

export function formatOffset(offsetDays: number, t: Translator): string {
  return t(`reminders.offset.${getTiming(offsetDays)}`, { count: Math.abs(offsetDays) });
}

export function compareRules(first: ReminderRule, second: ReminderRule): number {
  return first.offsetDays - second.offsetDays || first.timeOfDay.localeCompare(second.timeOfDay);
}
