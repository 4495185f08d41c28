import { addMonths } from 'date-fns/addMonths';
import { isExists } from 'date-fns/isExists';
import { millisecondsInDay } from 'date-fns/constants';

import type { Day } from './types';

const ZERO = '0'.charCodeAt(0);
// A forecast reads hundreds of days, and slicing them was its largest cost.
const twoDigitsAt = (day: Day, at: number) =>
  (day.charCodeAt(at) - ZERO) * 10 + day.charCodeAt(at + 1) - ZERO;

export const yearOf = (day: Day): number => twoDigitsAt(day, 0) * 100 + twoDigitsAt(day, 2);
export const monthOf = (day: Day): number => twoDigitsAt(day, 5);
export const dayOfMonth = (day: Day): number => twoDigitsAt(day, 8);

const pad = (value: number, length: number) => String(value).padStart(length, '0');
const spell = (year: number, month: number, date: number): Day =>
  `${pad(year, 4)}-${pad(month, 2)}-${pad(date, 2)}`;

// date-fns works in the device's zone. Noon there is the same date whatever its clock changes.
const atNoon = (day: Day) => new Date(yearOf(day), monthOf(day) - 1, dayOfMonth(day), 12);
const fromDate = (date: Date) => spell(date.getFullYear(), date.getMonth() + 1, date.getDate());

/** Null when the calendar has no such day. */
export const dayFromParts = (year: number, month: number, date: number): Day | null =>
  isExists(year, month - 1, date) ? spell(year, month, date) : null;

/** Counted in UTC, so that no clock change can shorten a day. */
export const dayNumber = (day: Day): number =>
  Date.UTC(yearOf(day), monthOf(day) - 1, dayOfMonth(day)) / millisecondsInDay;

export const daysBetween = (from: Day, to: Day): number => dayNumber(to) - dayNumber(from);

export const monthNumber = (day: Day): number => yearOf(day) * 12 + monthOf(day) - 1;

/** Calendar months, whatever the day of the month. */
export const calendarMonthsApart = (from: Day, to: Day): number => monthNumber(to) - monthNumber(from);

/** The first day of the month that lies `months` after this one. */
export function monthStartAfter(day: Day, months: number): Day {
  const month = monthNumber(day) + months;
  return spell(Math.floor(month / 12), (month % 12) + 1, 1);
}

export function daysAfter(day: Day, days: number): Day {
  const date = new Date((dayNumber(day) + days) * millisecondsInDay);
  return spell(date.getUTCFullYear(), date.getUTCMonth() + 1, date.getUTCDate());
}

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
