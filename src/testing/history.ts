import { createAnswer } from '../app/models/answer';
import type { Bank } from '../app/models/bank/bank';
import { choose, createAttempt } from '../app/models/exam/exam';
import { drawExam } from '../app/models/exam/exam-draw';
import { gradeExam, NEW_PROFILE, type Profile, recordAnswers, startExam } from '../app/models/profile/profile';
import type { OptionIndex, QuestionEntry } from '../app/models/bank/question';
import { pickOne } from '../app/models/random';
import type { Settings } from '../app/models/settings';
import { archived, headValues } from '../app/models/profile/stored-format';
import type { StoredValues } from '../app/models/profile/stored-keys';
import type { Syllabus } from '../app/models/bank/syllabus';
import { seeded } from './seeded';

const DAY_MS = 86_400_000;

interface Past {
  answers: number;
  now: Date | string;
  perDay?: number;
  settings?: Partial<Settings>;
  seed?: number;
  /** What practice draws on, if it is more than the test of the mock exams. */
  practised?: Bank;
}

/**
 * An onboarded learner who gave about `answers` answers, four in five right, over the days before `now`.
 * Each day that has room for one ends with a mock exam.
 */
export function aStudiedProfile(
  bank: Syllabus,
  { answers, now, perDay = 100, settings = {}, seed = 1, practised = bank }: Past,
): Profile {
  const random = seeded(seed);
  const pick = ({ correctIndex }: QuestionEntry) =>
    (random() < 0.8 ? correctIndex : (correctIndex + 1) % 3) as OptionIndex;
  const days = Math.ceil(answers / perDay);
  let profile = { ...NEW_PROFILE, settings: { ...NEW_PROFILE.settings, onboardingDone: true, ...settings } };

  for (let day = 0; day < days; day++) {
    let time = new Date(now).getTime() - (days - day) * DAY_MS;
    const later = () => new Date((time += 15_000));
    const count = Math.min(perDay, answers - day * perDay);
    const sitsExam = count >= 40;
    const practice = Array.from({ length: sitsExam ? count - 20 : count }, (_, index) => {
      const question = pickOne(practised.questions, random) as QuestionEntry;
      return createAnswer(question, pick(question), { id: `a${day}-${index}`, mode: 'endless', at: later() });
    });
    profile = recordAnswers(profile, practice);
    if (!sitsExam) continue;

    const ids = drawExam(bank, profile.examAttempts, random);
    const blank = createAttempt(`e${day}`, bank.test.id, ids, later());
    const attempt = ids.reduce(
      (sat, id, position) => choose(sat, position, pick(bank.byId.get(id) as QuestionEntry), later()),
      blank,
    );
    profile = gradeExam(
      startExam(profile, attempt, () => bank),
      attempt.id,
      bank,
      later(),
    );
  }
  return profile;
}

/** The keys that the app would have stored for this profile. */
export function storedValuesOf(whole: Profile): StoredValues {
  const { profile, pages } = archived(whole, 'log');
  return { ...pages, ...headValues(profile), revisions: ['seed'] };
}
