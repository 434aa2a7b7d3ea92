import * as v from 'valibot';
import type { Answer } from '../answer';

/** Seconds for a question and its explanation, until the learner's own answers say otherwise. */
const USUAL_SECONDS = 15;
/** A longer gap between two answers is a pause. A shorter one is tapping without reading. */
const GAP_SECONDS = { min: 2, max: 120 } as const;
/**
 * The mean is over about this many gaps: few at first, to find the learner's pace within a day, and then many, so that
 * the size of the day and the word on the time left do not swing with one slow evening.
 */
const GAPS_IN_MEAN = { atFirst: 10, atMost: 400 } as const;

const Seconds = v.pipe(v.number(), v.minValue(1), v.maxValue(GAP_SECONDS.max));

/** Seconds per practice answer. It is kept up as answers arrive, because older answers are not at hand to read. */
export const Pace = v.object({
  seconds: Seconds,
  /** `seconds` as it stood before the answers of `day`, the study day of the last answer. */
  secondsBefore: Seconds,
  day: v.string(),
  lastAt: v.number(),
});
export type Pace = Readonly<v.InferOutput<typeof Pace>>;

export const USUAL_PACE: Pace = { seconds: USUAL_SECONDS, secondsBefore: USUAL_SECONDS, day: '', lastAt: 0 };

/** Exam answers stay out: they come in the paper's order, and nobody reads an explanation between them. */
export function addToPace(pace: Pace, { mode, answeredAt, studyDay }: Answer, questionsSeen: number): Pace {
  if (mode === 'exam') return pace;
  const lastAt = Date.parse(answeredAt);
  const gap = (lastAt - pace.lastAt) / 1000;
  const isWork = gap >= GAP_SECONDS.min && gap <= GAP_SECONDS.max;
  const gaps = Math.min(GAPS_IN_MEAN.atFirst + questionsSeen, GAPS_IN_MEAN.atMost);
  return {
    seconds: isWork ? pace.seconds + (gap - pace.seconds) / gaps : pace.seconds,
    secondsBefore: studyDay === pace.day ? pace.secondsBefore : pace.seconds,
    day: studyDay,
    lastAt,
  };
}
