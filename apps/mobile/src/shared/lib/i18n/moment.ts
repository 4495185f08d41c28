import { formatDay, type Language, stockholmDay } from '@mortgage-review/core';

let stockholmClock: Intl.DateTimeFormat | undefined;

/** `7 mars 2027, 14:05` in Swedish time, like every other date in the app. */
export function formatMoment(instant: string | number, language: Language): string {
  stockholmClock ??= new Intl.DateTimeFormat('sv-SE', {
    timeZone: 'Europe/Stockholm',
    hour: '2-digit',
    minute: '2-digit',
  });
  const date = new Date(instant);
  return `${formatDay(stockholmDay(date), language)}, ${stockholmClock.format(date)}`;
}
