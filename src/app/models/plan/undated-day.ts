import { joinBanks } from '../bank/bank';
import type { QuestionEntry } from '../bank/question';
import type { Syllabus } from '../bank/syllabus';
import { deckOf, dueCards } from '../card-state';
import { addedQuestions, coursesInTurn, isPending, type StageProgress } from '../course/course';
import { newAllowance } from '../figures/day-totals';
import { atDawn } from '../history/history';
import { paceOn } from '../history/pace';
import { mostNeededFirst } from '../practice/priority';
import type { Profile } from '../profile/profile';
import { sittingOf } from '../sitting';
import { type Day, dayAfter, dayNumber } from '../time/day';
import { studyDay } from '../time/study-day';
import { daysSinceMock, isMockDay, practisedOn, satMockOn } from './mock-days';
import type { PlanInput } from './plan-input';
import { inDayOrder, mockStep, type ReviewPart, reviewSteps, stageStep, type Step, type Work } from './step';

// A day with no exam date. The input's syllabuses are those of the tests that are still to come.

/** The spec's: the due cards, and what is left of the allowance of new questions. */
export function undatedWork({ syllabuses, profile, now }: PlanInput): Work {
  const bank = joinBanks(syllabuses);
  const deck = deckOf(profile.cardStates, bank);
  const unseen = bank.questions.length - deck.size;
  return {
    reviews: dueCards(deck, now).length,
    fresh: newAllowance(profile.totals.days, studyDay(now), profile.settings.newPerDay, unseen),
  };
}

/** How many of `stages` it takes to spend `allowance`. The last may overrun it. `met` gains their questions. */
function stagesToSpend(allowance: number, stages: readonly StageProgress[], met = new Set<string>()): number {
  const until = met.size + allowance;
  let count = 0;
  while (count < stages.length && met.size < until) for (const { id } of stages[count++]?.unseen ?? []) met.add(id);
  return count;
}

function reviewParts({ syllabuses, profile, now }: PlanInput, added: readonly string[], today: number): ReviewPart[] {
  const { histories } = profile.totals;
  const due = dueCards(deckOf(profile.cardStates, joinBanks(syllabuses)), now).map(({ questionId }) => questionId);
  const waiting = new Set([...due, ...added]);
  const wasPractised = practisedOn(profile, today);
  const wasReviewed = ({ id }: QuestionEntry): boolean =>
    wasPractised(id) && !waiting.has(id) && !!atDawn(histories[id], today);
  return syllabuses.map(({ test, questions }, index) => {
    const own = index ? questions.filter(({ id }) => !syllabuses[0]?.byId.has(id)) : questions;
    const left = own.filter(({ id }) => waiting.has(id));
    return {
      test: test.id,
      questions: mostNeededFirst(left, histories, today),
      answered: own.filter(wasReviewed).length,
    };
  });
}

/** The new questions to expect in a mock. They spend the allowance too, so they are set aside from the start. */
const unseenInMock = ({ test, questions }: Syllabus, { totals }: Profile): number =>
  (test.questions * questions.filter(({ id }) => !totals.histories[id]).length) / questions.length;

/** The due cards, a mock once a week for whoever has an exam to sit, and stages until the allowance is spent. */
export function undatedSteps(input: PlanInput, { fresh }: Work): Step[] {
  const { syllabuses, profile, now } = input;
  const today = dayNumber(studyDay(now));
  const pace = paceOn(profile.totals.pace, today);
  const course = coursesInTurn(syllabuses, profile);
  const atStart = coursesInTurn(syllabuses, profile, today);
  const finished = course.filter((progress, index) => !isPending(progress) && atStart[index]?.status !== 'done');
  const pending = course.filter(isPending);
  const added = [...new Set(addedQuestions(course).map(({ id }) => id))].slice(0, fresh);

  const mocked = syllabuses.find(
    ({ test }) =>
      !sittingOf(profile.settings, test.id).isExempt && isMockDay(daysSinceMock(profile, test.id, today), Infinity),
  );
  const mock = mocked && mockStep(mocked.test, satMockOn(profile, mocked.test.id, today), pace);
  const setAside = added.length + (mocked && !mock?.isDone ? unseenInMock(mocked, profile) : 0);
  const next = pending.slice(0, stagesToSpend(Math.round(fresh - setAside), pending));
  return inDayOrder(
    reviewSteps('review', reviewParts(input, added, today), { pace, histories: profile.totals.histories }),
    mock ? [mock] : [],
    [...finished, ...next].map((stage) => stageStep(stage, pace)),
  );
}

/** The day on which the course ends at the learner's allowance. Null if it has ended. */
export function finishingDay(input: PlanInput): Day | null {
  const { syllabuses, profile, now } = input;
  const stages = coursesInTurn(syllabuses, profile).filter(isPending);
  if (!stages.length) return null;
  const met = new Set<string>();
  stages.splice(0, stagesToSpend(undatedWork(input).fresh, stages, met));
  let days = 0;
  for (; stages.length; days++) stages.splice(0, stagesToSpend(profile.settings.newPerDay, stages, met));
  return dayAfter(studyDay(now), days);
}
