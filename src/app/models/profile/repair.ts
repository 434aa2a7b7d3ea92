import * as v from 'valibot';
import { scheduleAll } from '../card-state';
import { Count } from '../time/day';
import { type ExamAttempt, isRunning } from '../exam/exam';
import { DEFAULT_SETTINGS, Settings } from '../settings';
import { Losses, type Profile, profileOf } from './profile';
import { hasFields } from './records';
import { filledFrom, salvage, type Salvage, salvageFields } from './salvage';
import { Counts, formatOf } from './stored-format';
import { revisionsIn, type StoredValues } from './stored-keys';

const NO_LOSSES: Losses = { answers: 0, exams: 0, settings: 0 };

/** Release 1.0 wrote each change under `journal` before copying it to its keys, and may have been killed in between. */
export function withJournalApplied({ journal, ...stored }: StoredValues): StoredValues {
  const entries = Object.entries({ ...stored, ...(hasFields(journal) && journal) });
  return Object.fromEntries(entries.filter(([, value]) => value !== null));
}

/** How many records the store should have held. Format 1 has no `counts`, but leaves other signs. */
function expectedCounts(stored: StoredValues, found: Salvage): Counts {
  const { counts, totals, examAttempts } = stored;
  if (v.is(Counts, counts)) return counts;
  const answers = hasFields(totals) && v.is(Count, totals['answerCount']) ? totals['answerCount'] : 0;
  const lacksExams = formatOf(stored) > 0 && !Array.isArray(examAttempts);
  const exams = lacksExams ? new Set(found.answers.flatMap(({ examId }) => examId ?? [])).size : 0;
  return { answers, exams, cards: 0 };
}

/** A copy from before a reset or a restore must not bring that history back. */
function isSameHistory(stored: StoredValues, found: Salvage, copy: StoredValues, spare: Salvage): boolean {
  const revisions = revisionsIn(stored);
  if (revisions.length === 0 || revisions.includes(revisionsIn(copy)[0] ?? '')) return true;
  const ids = new Set(found.answers.map(({ id }) => id));
  return spare.answers.some(({ id }) => ids.has(id));
}

/** Only the latest may be running. */
function withOneRunning(attempts: readonly ExamAttempt[]): ExamAttempt[] {
  const running = attempts.findLast(isRunning);
  return attempts.filter((attempt) => !isRunning(attempt) || attempt === running);
}

/**
 * The slow way in: opens every key of a store that is old, damaged or both, at the cost of the damaged records alone.
 * `copy` is every key of the phone's private copy, which fills what gaps it can. Nothing in the profile is archived,
 * and its `losses` include those that the learner has yet to see.
 */
export function repair(stored: StoredValues, copy: StoredValues = {}): Profile {
  const found = salvage(stored);
  const inCopy = salvage(copy);
  const spare = isSameHistory(stored, found, copy, inCopy) ? inCopy : salvage({});
  const expected = expectedCounts(stored, found);

  const answers = filledFrom(found.answers, spare.answers);
  // The copy may be from before an exam was graded, and grading it again would log its answers twice.
  const graded = new Set(answers.map(({ examId }) => examId));
  const spareExams = spare.examAttempts.filter((attempt) => !isRunning(attempt) || !graded.has(attempt.id));
  const examAttempts = withOneRunning(filledFrom(found.examAttempts, spareExams));

  const hasEveryCard =
    hasFields(stored['cardStates']) &&
    answers.length === found.answers.length &&
    Object.keys(found.cardStates).length >= Math.max(expected.cards, found.entries.cards);
  const cardStates = hasEveryCard
    ? found.cardStates
    : { ...spare.cardStates, ...scheduleAll({}, answers), ...found.cardStates };

  // Whoever has data to repair is not new, and is not asked to start again.
  const usual = { ...DEFAULT_SETTINGS, onboardingDone: true };
  const settings = salvageFields(Settings, [found.settings, spare.settings], usual);
  const neverHadSettings = formatOf(stored) === 0 && !stored['settings'] && !stored['revisions'];

  const unseen = v.is(Losses, stored['losses']) ? stored['losses'] : NO_LOSSES;
  const losses: Losses = {
    answers: Math.max(0, unseen.answers + Math.max(expected.answers, found.entries.answers) - answers.length),
    exams: Math.max(0, unseen.exams + Math.max(expected.exams, found.entries.exams) - examAttempts.length),
    settings: unseen.settings + (neverHadSettings ? 0 : settings.lost),
  };
  return {
    ...profileOf({ settings: settings.value, cardStates, answers, examAttempts }),
    losses: Object.values(losses).some(Boolean) ? losses : null,
  };
}
