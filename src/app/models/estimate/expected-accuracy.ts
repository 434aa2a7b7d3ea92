import type { Syllabus } from '../bank/syllabus';
import { daysSince, type Histories, type History, historyOf } from '../history/history';
import { sum } from '../ordering';
import { levelOf, logit, sigmoid } from './level';
import type { Result } from './results';
import { usualRecall } from './usual-recall';

// Every level, weight and spread here is in log odds.

/** The stated prior: until their own first sights say otherwise, a learner gets three new questions in four right. */
const USUAL_FIRST_SIGHT = logit(0.75);
/** What a reading is taken to add to the answers that follow it, and the most knack that those answers can show. */
const READING = { help: 1.05, mostKnack: 0.7 } as const;
/** The share of a good or bad level in reviews that is expected at first sight too. */
const REVIEWS_TO_FIRST_SIGHT = 0.5;
/** How far each level is expected to stray from its prior. Mocks stray further when their misses are blanks. */
const SPREAD = { knack: 0.5, reviews: 0.2, slump: 0.5, firstSight: 0.12, mocks: 0.12, blanks: 0.5 } as const;
/** How many of the latest results of each kind are read. */
const LATEST = { firstAnswers: 500, reviews: 800, slump: 150, inMocks: 200 } as const;
/** Mocks from more than this many days before the last answer no longer correct the estimate. */
const MOCK_DAYS = 14;
/** A question left for longer than was simulated is assumed to slide back to where an unseen one stands. */
const ABSENCE = { afterDays: 21, halfLifeDays: 45 } as const;

/** The shares right to expect today. */
export interface ExpectedAccuracy {
  readonly bank: number;
  /** Of questions that the bank does not teach. */
  readonly firstSight: number;
}

/** How much better than usual new questions go. Answers that follow a reading can show it only up to a point. */
function knackOf(firstAnswers: readonly Result[], firstSights: readonly Result[]): number {
  const expected = ({ afterReading }: Result): number => USUAL_FIRST_SIGHT + (afterReading ? READING.help : 0);
  const prior = { mean: 0, spread: SPREAD.knack };
  const knack = levelOf(firstAnswers, expected, prior);
  return knack < READING.mostKnack ? knack : Math.max(READING.mostKnack, levelOf(firstSights, expected, prior));
}

/** A slump in the latest reviews counts at once and a good spell does not, as a false "Listo" is the worse mistake. */
function reviewLevel(reviews: readonly Result[], expected: (result: Result) => number): number {
  const level = levelOf(reviews, expected, { mean: 0, spread: SPREAD.reviews });
  return Math.min(level, levelOf(reviews.slice(-LATEST.slump), expected, { mean: level, spread: SPREAD.slump }));
}

/** The results of the latest mocks, and the share of their misses that were blanks. */
function latestInMocks(results: readonly Result[]): { inMocks: Result[]; blankShare: number } {
  const since = (results.at(-1)?.day ?? 0) - MOCK_DAYS;
  const inMocks = results.filter(({ isInMock, day }) => isInMock && day >= since).slice(-LATEST.inMocks);
  const misses = inMocks.filter(({ isRight }) => !isRight);
  return { inMocks, blankShare: misses.filter(({ isBlank }) => isBlank).length / (misses.length + 1) };
}

/** Whoever leaves blanks forgoes the lucky guess that, with three options, comes with every two misses. */
const withBlanks = (logOdds: number, blankShare: number): number =>
  logit(Math.max(0.05, 1 - sigmoid(-logOdds) * (1 + blankShare / 2)));

/** `results` are oldest first. */
export function expectedAccuracy(
  { questions }: Syllabus,
  histories: Histories,
  results: readonly Result[],
  today: number,
): ExpectedAccuracy {
  const firstAnswers = results.filter(({ before }) => !before);
  const firstSights = firstAnswers.filter(({ afterReading }) => !afterReading).slice(-LATEST.firstAnswers);
  const reviews = results.filter(({ before }) => before).slice(-LATEST.reviews);

  const { inMocks, blankShare } = latestInMocks(results);
  const knack = knackOf(firstAnswers.slice(-LATEST.firstAnswers), firstSights);
  const inReviews = reviewLevel(reviews, ({ before, day }) => (before ? usualRecall(before, day, knack) : 0));
  // Answers that follow a reading can lower this prior, and never raise it.
  const mean = withBlanks(USUAL_FIRST_SIGHT + Math.min(0, knack) + REVIEWS_TO_FIRST_SIGHT * inReviews, blankShare);
  const atFirstSight = levelOf(firstSights, () => 0, { mean, spread: SPREAD.firstSight });
  const expected = (history: History | undefined, day: number): number => {
    if (!history) return atFirstSight;
    const gain = usualRecall(history, day, knack) + inReviews - atFirstSight;
    const halvings = Math.max(0, daysSince(history, day) - ABSENCE.afterDays) / ABSENCE.halfLifeDays;
    return atFirstSight + Math.min(gain, gain / 2 ** halvings);
  };

  // A mock is a fair sample of the bank, so whatever the mocks differ from what was expected applies to all of it.
  const spread = SPREAD.mocks + SPREAD.blanks * blankShare;
  const correction = levelOf(inMocks, ({ before, day }) => expected(before, day), { mean: 0, spread });
  const right = sum(questions, (question) => sigmoid(expected(historyOf(histories, question), today) + correction));
  const bank = right / questions.length;

  return { bank, firstSight: Math.min(bank, sigmoid(atFirstSight + Math.min(0, correction))) };
}
