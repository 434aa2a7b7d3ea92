import { type Deck, dueCards } from './card-state';
import { postExamMoment } from './countdown';
import { atTime, type Day, daysFrom, localDay } from './day';
import type { Settings } from './settings';

/** iOS keeps 64 pending notifications. The list is topped up whenever the app opens. */
const MOST_REMINDERS = 60;
const REMINDERS_WITHOUT_DATE = 30;
export const POST_EXAM_ID = 1;

export interface Reminder {
  /** Fits in 32 bits, as the plugin requires: YYYYMMDD, or `POST_EXAM_ID`. */
  readonly id: number;
  readonly title: string;
  readonly body: string;
  readonly at: Date;
}

function reminderText(due: number, unseen: number): string {
  if (due > 0) return due === 1 ? 'Tienes 1 repaso pendiente hoy' : `Tienes ${due} repasos pendientes hoy`;
  return unseen > 0 ? 'Practica unas preguntas nuevas' : 'Ponte a prueba con un simulacro de examen';
}

function studyReminders({ examDate, reminderTime }: Settings, deck: Deck, unseen: number, now: Date): Reminder[] {
  const count = examDate ? MOST_REMINDERS : REMINDERS_WITHOUT_DATE;
  return daysFrom(localDay(now), count + 1)
    .map((day): [Day, Date] => [day, atTime(day, reminderTime)])
    .filter(([, at]) => at > now && (!examDate || at < postExamMoment(examDate)))
    .slice(0, count)
    .map(([day, at]) => ({
      id: Number(day.replaceAll('-', '')),
      title: 'Hora de estudiar',
      body: reminderText(dueCards(deck, at).length, unseen),
      at,
    }));
}

/** Everything that should be pending. Only future times: the plugin shows a past one at once. */
export function planReminders(settings: Settings, deck: Deck, unseen: number, now: Date): Reminder[] {
  const reminders = settings.remindersOn ? studyReminders(settings, deck, unseen, now) : [];
  const at = settings.examDate && postExamMoment(settings.examDate);
  if (!at || at <= now) return reminders;
  return [...reminders, { id: POST_EXAM_ID, title: '¿Qué tal el examen?', body: 'Cuéntanos cómo te ha ido.', at }];
}
