// Changes that the database has not taken, as data: a phone keeps them in a file, and a browser can export them.
import { Answer } from '../answer';
import type { Bank } from '../bank/bank';
import { ExamAttempt, isRunning } from '../exam/exam';
import { withProgress } from '../lesson/lesson-progress';
import { Settings } from '../settings';
import type { TestId } from '../theory-test';
import { gradeExam, type Profile, recordAnswers, runningExam, updateExam } from './profile';
import type { Fields } from './records';
import { salvageFields, validRecords } from './salvage';

export type BankOf = (test: TestId) => Bank;

/**
 * What `shown` has that `stored` lacks. `changedEarlier` names settings to include even if they are equal, because an
 * earlier run changed them, and `stored` may be only the defaults.
 */
export function describeChanges(stored: Profile, shown: Profile, changedEarlier: readonly string[] = []): Fields {
  const storedExams = new Set(stored.examAttempts);
  const isChanged = (name: string, value: unknown): boolean =>
    changedEarlier.includes(name) || value !== (stored.settings as Fields)[name];
  // The best streak follows from the answers. Worked out while the history was unreadable, it would be too short.
  const { bestStreak: _bestStreak, ...settings } = shown.settings;
  return {
    settings: Object.fromEntries(Object.entries(settings).filter(([name, value]) => isChanged(name, value))),
    answers: shown.answers.slice(stored.answers.length),
    examAttempts: shown.examAttempts.filter((attempt) => !storedExams.has(attempt)),
  };
}

/** What was read or done only adds up. */
function withSettings(profile: Profile, changed: unknown): Profile {
  const before = profile.settings;
  const settings = salvageFields(Settings, [changed, before], before).value;
  const lessons = settings.lessons.reduce(withProgress, before.lessons);
  const stagesDone = [...new Set([...before.stagesDone, ...settings.stagesDone])];
  return { ...profile, settings: { ...settings, lessons, stagesDone } };
}

/**
 * `changed` may have gone on from the private copy, which can lack the last choices that `stored` has. Returns it with
 * those, and running again; or undefined if it lacks none. `answers` are those that its grading logged.
 */
function withLaterChoices(changed: ExamAttempt, stored: ExamAttempt, answers: Answer[]): ExamAttempt | undefined {
  const timeOf = (position: number): string | null =>
    changed.chosenAt?.[position] ??
    answers.find(({ questionId }) => questionId === changed.questionIds[position])?.answeredAt ??
    null;
  const isLater = stored.choices.map((choice, position) => {
    const [storedAt, changedAt] = [stored.chosenAt?.[position], timeOf(position)];
    const wasMadeLater = !!storedAt && !!changedAt && Date.parse(storedAt) > Date.parse(changedAt);
    return choice !== null && (changed.choices[position] === null || wasMadeLater);
  });
  if (!isLater.includes(true)) return undefined;
  return {
    ...(isRunning(changed) ? changed : stored),
    choices: isLater.map((later, position) => (later ? stored : changed).choices[position] ?? null),
    chosenAt: isLater.map((later, position) => (later ? (stored.chosenAt?.[position] ?? null) : timeOf(position))),
  };
}

/** A graded exam stays as it is. One exam runs at a time, so one left running is graded when a later one started. */
function withExam(profile: Profile, changed: ExamAttempt, answers: Answer[], bankOf: BankOf): Profile {
  if (profile.examAttempts.some((attempt) => attempt.id === changed.id && !isRunning(attempt))) return profile;
  const graded = (before: Profile, { id, test }: ExamAttempt, at: string): Profile =>
    gradeExam(before, id, bankOf(test), new Date(at));
  const added = (before: Profile): Profile => ({ ...before, examAttempts: [...before.examAttempts, changed] });
  const running = runningExam(profile);
  if (!running) return added(profile);

  if (running.id === changed.id) {
    const joined = withLaterChoices(changed, running, answers);
    const updated = updateExam(profile, running.id, () => joined ?? changed);
    return joined && changed.submittedAt ? graded(updated, joined, changed.submittedAt) : updated;
  }
  if (Date.parse(running.startedAt) <= Date.parse(changed.startedAt))
    return added(graded(profile, running, changed.startedAt));
  const others = { ...profile, examAttempts: profile.examAttempts.filter((attempt) => attempt !== running) };
  const settled = graded(added(others), changed, running.startedAt);
  return { ...settled, examAttempts: [...settled.examAttempts, running] };
}

/** Lays what `describeChanges` gave over a profile. Doing so twice adds nothing. */
export function takeInChanges(profile: Profile, changes: Fields, bankOf: BankOf): Profile {
  const answers = validRecords(Answer, changes['answers']);
  const withExams = validRecords(ExamAttempt, changes['examAttempts']).reduce(
    (before, exam) =>
      withExam(
        before,
        exam,
        answers.filter(({ examId }) => examId === exam.id),
        bankOf,
      ),
    withSettings(profile, changes['settings']),
  );
  const logged = new Set(withExams.answers.map(({ id }) => id));
  return recordAnswers(
    withExams,
    answers.filter(({ id }) => !logged.has(id)),
  );
}
