import { format } from 'date-fns/format';
import { es } from 'date-fns/locale/es';
import { type Day, noonOf } from '../../models/time/day';

// Not `Intl`, whose first date takes a slow phone 70 ms. They are apart from `words.ts` to stay out of start-up.

export const dateWording =
  (pattern: string) =>
  (date: Day | Date): string =>
    format(typeof date === 'string' ? noonOf(date) : date, pattern, { locale: es });

export const longDate = dateWording('PPPP');
export const weekdayDate = dateWording('EEE, d MMM');
export const dayAndMonth = dateWording("d 'de' MMMM");
export const dateAndTime = dateWording('d MMM y, HH:mm');

export const finishingWords = (day: Day, today: Day): string =>
  `A este ritmo terminas el curso ${day === today ? 'hoy' : `hacia el ${dayAndMonth(day)}`}.`;
