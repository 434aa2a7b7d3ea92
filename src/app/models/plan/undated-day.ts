import { joinBanks } from '../bank/bank';
import type { QuestionEntry } from '../bank/question';
import type { Syllabus } from '../bank/syllabus';
import { deckOf, dueCards } from '../card-state';
import { addedQuestions, courseOf, isPending, type StageProgress } from '../course/course';
import { newAllowance } from '../figures/day-totals';
import { lastDayOf } from '../history/history';
import { paceOn } from '../history/pace';
import { sortedBy } from '../ordering';
import { mostNeededFirst } from '../practice/priority';
import type { Profile } from '../profile/profile';
import { sittingOf } from '../sitting';
import { type Day, dayAfter, dayNumber } from '../time/day';
import { studyDay } from '../time/study-day';
import { daysSinceMock, examsOn, isMockDay, satMockOn } from './mock-days';
import { inDayOrder, mockStep, type ReviewPart, reviewSteps, stageStep, type Step, type Work } from './step';

/** A day with no exam date, for the tests that are still to come. */
export interface UndatedInput {
  readonly syllabuses: readonly Syllabus[];
  readonly profile: Profile;
  readonly now: Date;
}

/** The spec's: the due cards, and what is left of the allowance of new questions. */
export function undatedWork({ syllabuses, profile, now }: UndatedInput): Work {
  const bank = joinBanks(syllabuses);
  const deck = deckOf(profile.cardStates, bank);
  const unseen = bank.questions.length - deck.size;
  return {
    reviews: dueCards(deck, now).length,
    fresh: newAllowance(profile.totals.days, studyDay(now), profile.settings.newPerDay, unseen),
  };
}

/** The stages of one course, or of two that take turns so as to end together. */
const inTurns = (courses: readonly StageProgress[][]): StageProgress[] =>
  sortedBy(
    courses.flatMap((course) => course.map((progress, index) => ({ progress, place: index / course.length }))),
    ({ place }) => place,
  ).map(({ progress }) => progress);

/** How many of `stages` it takes to spend `allowance`. The last may overrun it. `met` gains their questions. */
function stagesToSpend(allowance: number, stages: readonly StageProgress[], met = new Set<string>()): number {
  const until = met.size + allowance;
  let count = 0;
  while (count < stages.length && met.size < until) for (const { id } of stages[count++]?.unseen ?? []) met.add(id);
  return count;
}

function reviewParts({ syllabuses, profile, now }: UndatedInput, added: readonly QuestionEntry[]): ReviewPart[] {
  const { histories } = profile.totals;
  const today = dayNumber(studyDay(now));
  const due = dueCards(deckOf(profile.cardStates, joinBanks(syllabuses)), now).map(({ questionId }) => questionId);
  const waiting = new Set([...due, ...added.map(({ id }) => id)]);
  const inMocks = new Set(examsOn(profile, today).flatMap(({ questionIds }) => questionIds));
  const wasReviewed = ({ id }: QuestionEntry): boolean =>
    [histories[id]].some((history) => history && history.days.length > 1 && lastDayOf(history) === today);
  return syllabuses.map(({ test, questions }, index) => {
    const own = index ? questions.filter(({ id }) => !syllabuses[0]?.byId.has(id)) : questions;
    const left = own.filter(({ id }) => waiting.has(id));
    return {
      test: test.id,
      questions: mostNeededFirst(left, histories, today),
      answered: own.filter((one) => wasReviewed(one) && !waiting.has(one.id) && !inMocks.has(one.id)).length,
    };
  });
}

/** The due cards, a mock once a week for whoever has an exam to sit, and stages until the allowance is spent. */
export function undatedSteps(input: UndatedInput, { fresh }: Work): Step[] {
  const { syllabuses, profile, now } = input;
  const today = dayNumber(studyDay(now));
  const pace = paceOn(profile.totals.pace, today);
  const course = inTurns(syllabuses.map((syllabus) => courseOf(syllabus, profile)));
  const wasPending = new Set(
    syllabuses.flatMap((syllabus) => courseOf(syllabus, profile, today).filter(isPending)).map(({ stage }) => stage),
  );
  const added = [...new Map(addedQuestions(course).map((one) => [one.id, one])).values()].slice(0, fresh);
  const finished = course.filter((progress) => !isPending(progress) && wasPending.has(progress.stage));
  const pending = course.filter(isPending);

  const mocked = syllabuses.find(
    ({ test }) =>
      !sittingOf(profile.settings, test.id).isExempt && isMockDay(daysSinceMock(profile, test.id, today), Infinity),
  );
  const mocks = mocked ? [mockStep(mocked.test, satMockOn(profile, mocked.test.id, today), pace)] : [];
  // A mock's first sights spend the allowance too, so they are set aside from the start.
  const unseenShare = mocked?.questions.filter(({ id }) => !profile.totals.histories[id]).length;
  const inMock =
    mocked && !mocks[0]?.isDone ? (mocked.test.questions * (unseenShare ?? 0)) / mocked.questions.length : 0;
  const next = pending.slice(0, stagesToSpend(fresh - added.length - inMock, pending));
  return inDayOrder(
    reviewSteps('review', reviewParts(input, added), { pace, histories: profile.totals.histories }),
    mocks,
    [...finished, ...next].map((stage) => stageStep(stage, pace)),
  );
}

/** The day on which the course ends at the learner's allowance. Null if it has ended. */
export function finishingDay(input: UndatedInput): Day | null {
  const { syllabuses, profile, now } = input;
  const stages = inTurns(syllabuses.map((syllabus) => courseOf(syllabus, profile))).filter(isPending);
  if (!stages.length) return null;
  const met = new Set<string>();
  stages.splice(0, stagesToSpend(undatedWork(input).fresh, stages, met));
  let days = 0;
  for (; stages.length; days++) stages.splice(0, stagesToSpend(profile.settings.newPerDay, stages, met));
  return dayAfter(studyDay(now), days);
}
