import { Answer } from '../answer';
import { ExamAttempt, isRunning } from '../exam/exam';
import { withProgress } from '../lesson/lesson-progress';
import { Settings } from '../settings';
import { type Profile, recordAnswers } from './profile';
import { type Fields, FORMAT_VERSION, hasFields } from './records';
import { salvageFields, validRecords } from './salvage';

/** The fields of `after` that differ from `before`, at any depth. */
function difference(before: Fields, after: Fields): Fields {
  const changed = Object.entries(after).filter(([name, value]) => value !== before[name]);
  return Object.fromEntries(
    changed.map(([name, value]) => {
      const earlier = before[name];
      return [name, hasFields(value) && hasFields(earlier) ? difference(earlier, value) : value];
    }),
  );
}

/** What `shown` has that `stored` lacks, as data that can go in a file. */
export function describeChanges(stored: Profile, shown: Profile): Fields {
  const storedExams = new Set(stored.examAttempts);
  // The best streak follows from the answers. Worked out while the history was unreadable, it would be too short.
  const { bestStreak: _bestStreak, ...settings } = difference(stored.settings, shown.settings);
  return {
    format: FORMAT_VERSION,
    settings,
    answers: shown.answers.slice(stored.answers.length),
    examAttempts: shown.examAttempts.filter((attempt) => !storedExams.has(attempt)),
  };
}

/** A graded exam stays as it is. Of two that are running, the later one goes on. */
function withExam(attempts: readonly ExamAttempt[], changed: ExamAttempt): readonly ExamAttempt[] {
  if (attempts.some((attempt) => attempt.id === changed.id && !isRunning(attempt))) return attempts;
  const running = attempts.find(isRunning);
  if (running && isRunning(changed) && Date.parse(running.startedAt) > Date.parse(changed.startedAt)) return attempts;
  const givesWay = (attempt: ExamAttempt): boolean =>
    attempt.id === changed.id || (isRunning(attempt) && isRunning(changed));
  return [...attempts.filter((attempt) => !givesWay(attempt)), changed];
}

/** Lays what `describeChanges` gave over a profile. Doing so twice adds nothing. */
export function takeInChanges(profile: Profile, changes: Fields): Profile {
  const logged = new Set(profile.answers.map(({ id }) => id));
  const settings = salvageFields(Settings, [changes['settings'], profile.settings], profile.settings).value;
  return recordAnswers(
    {
      ...profile,
      settings: { ...settings, lessons: settings.lessons.reduce(withProgress, profile.settings.lessons) },
      examAttempts: validRecords(ExamAttempt, changes['examAttempts']).reduce(withExam, profile.examAttempts),
    },
    validRecords(Answer, changes['answers']).filter(({ id }) => !logged.has(id)),
  );
}
