import { accuracyByDay } from '../app/models/accuracy';
import { deckOf, dueCards } from '../app/models/card-state';
import { countdown } from '../app/models/countdown';
import { newAllowance } from '../app/models/day-totals';
import { blankCount, missedIds, timeUsedMs } from '../app/models/exam';
import { forecast } from '../app/models/forecast';
import { estimatePass } from '../app/models/estimate/pass-estimate';
import { standing } from '../app/models/readiness';
import { planReminders } from '../app/models/reminder-plan';
import { streak } from '../app/models/streak';
import { studyDay } from '../app/models/study-day';
import { todaysPlan } from '../app/models/plan/study-plan';

/** Every figure that the screens work out from a profile. */
export function figuresOf(profile, bank, at) {
  const now = new Date(at);
  const today = studyDay(now);
  const { settings, totals } = profile;
  const deck = deckOf(profile.cardStates, bank);
  const unseen = bank.questions.length - deck.size;
  return {
    ...standing(bank.questions, deck),
    unseen,
    due: dueCards(deck, now).length,
    allowance: newAllowance(totals.days, today, settings.newPerDay, unseen),
    streak: streak(totals.days, now),
    countdown: countdown(settings.examDate, now),
    forecast: forecast(deck, today),
    accuracy: accuracyByDay(totals.days, today),
    reminders: planReminders(settings, deck, unseen, now),
    exams: profile.examAttempts.map((attempt) => ({
      score: attempt.score,
      missed: missedIds(attempt).length,
      blanks: blankCount(attempt),
      timeUsedMs: timeUsedMs(attempt),
    })),
    plan: todaysPlan({ bank, deck, profile, now }),
    estimate: estimatePass({ bank, deck, profile, now }),
  };
}
