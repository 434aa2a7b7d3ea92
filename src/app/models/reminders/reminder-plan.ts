import { postExamMoment } from '../figures/countdown';
import type { PlanInput } from '../plan/plan-input';
import { type DayAhead, workAhead } from '../plan/work-ahead';
import { nextSittings, sittingsAhead } from '../sitting';
import { atTime, type Day, daysFrom, localDay } from '../time/day';
import { TEST_IDS } from '../theory-test';

/** iOS keeps 64 pending notifications. The list is topped up whenever the app opens. */
const MOST_REMINDERS = 60;
const REMINDERS_WITHOUT_DATE = 30;

export interface Reminder {
  /** Fits in 32 bits, as the plugin requires: YYYYMMDD, or a post-exam prompt's number, from 1. */
  readonly id: number;
  readonly title: string;
  readonly body: string;
  readonly at: Date;
}

export const isPostExamPrompt = (id: number): boolean => id <= TEST_IDS.length;

function reminderText({ reviews, hasUnseen }: DayAhead): string {
  if (reviews > 0) return reviews === 1 ? 'Tienes 1 repaso pendiente hoy' : `Tienes ${reviews} repasos pendientes hoy`;
  return hasUnseen ? 'Practica unas preguntas nuevas' : 'Ponte a prueba con un simulacro de examen';
}

/** Each says what Home will say when it fires, if nothing is studied until then. */
function studyReminders(input: PlanInput): Reminder[] {
  const { profile, now } = input;
  const { settings } = profile;
  const count = sittingsAhead(settings, now).length ? MOST_REMINDERS : REMINDERS_WITHOUT_DATE;
  const workAt = workAhead(input);
  return daysFrom(localDay(now), count + 1)
    .map((day): [Day, Date] => [day, atTime(day, settings.reminderTime)])
    .filter(([, at]) => at > now && nextSittings(settings, at).length > 0)
    .slice(0, count)
    .flatMap(([day, at]) => {
      const work = workAt(at);
      if (work.isDone) return [];
      const body = reminderText(work);
      return { id: Number(day.replaceAll('-', '')), title: 'Hora de estudiar', body, at };
    });
}

/** One for each day with an exam. They need no switch. */
function postExamPrompts({ profile, now }: PlanInput): Reminder[] {
  const dates = new Set(sittingsAhead(profile.settings, now).map(({ date }) => date));
  return [...dates].map((date, index) => ({
    id: index + 1,
    title: '¿Qué tal el examen?',
    body: 'Cuéntanos cómo te ha ido.',
    at: postExamMoment(date),
  }));
}

/** Everything that should be pending. Only future times: the plugin shows a past one at once. */
export const planReminders = (input: PlanInput): Reminder[] => [
  ...(input.profile.settings.remindersOn ? studyReminders(input) : []),
  ...postExamPrompts(input),
];
