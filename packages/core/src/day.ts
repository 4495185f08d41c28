import { addDays } from 'date-fns/addDays';
import { addMonths } from 'date-fns/addMonths';
import { isExists } from 'date-fns/isExists';
import { millisecondsInDay } from 'date-fns/constants';

import type { Day } from './types';

export const yearOf = (day: Day): number => Number(day.slice(0, 4));
export const monthOf = (day: Day): number => Number(day.slice(5, 7));
export const dayOfMonth = (day: Day): number => Number(day.slice(8, 10));

const pad = (value: number, length: number) => String(value).padStart(length, '0');
const spell = (year: number, month: number, date: number): Day =>
  `${pad(year, 4)}-${pad(month, 2)}-${pad(date, 2)}`;

// date-fns works in the device's zone. Noon there is the same date whatever its clock changes.
const atNoon = (day: Day) => new Date(yearOf(day), monthOf(day) - 1, dayOfMonth(day), 12);
const fromDate = (date: Date) => spell(date.getFullYear(), date.getMonth() + 1, date.getDate());

/** Null when the calendar has no such day. */
export const dayFromParts = (year: number, month: number, date: number): Day | null =>
  isExists(year, month - 1, date) ? spell(year, month, date) : null;

/** A bare date parses as midnight UTC, so no clock change can shorten a day. */
export const daysBetween = (from: Day, to: Day): number =>
  (Date.parse(to) - Date.parse(from)) / millisecondsInDay;

/** Calendar months, whatever the day of the month. */
export const calendarMonthsApart = (from: Day, to: Day): number =>
  (yearOf(to) - yearOf(from)) * 12 + monthOf(to) - monthOf(from);

export const daysAfter = (day: Day, days: number): Day => fromDate(addDays(atNoon(day), days));
export const monthsAfter = (day: Day, months: number): Day => fromDate(addMonths(atNoon(day), months));

let stockholmCalendar: Intl.DateTimeFormat | undefined;

export function stockholmDay(instant: Date | number): Day {
  stockholmCalendar ??= new Intl.DateTimeFormat('sv-SE', {
    timeZone: 'Europe/Stockholm',
    year: 'numeric',
    month: '2-digit',
    day: '2-digit',
  });
  return stockholmCalendar.format(instant);
}
