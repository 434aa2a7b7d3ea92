/** About five minutes' worth, after which the learner may stop or go on. */
export const ROUND = 15;
/** How often a miss comes back within a round of new questions. */
const RETURNS = 2;

/** The first of the even rounds that these questions make, so that the last is not a stub. */
export const firstRound = <Q>(questions: readonly Q[]): Q[] =>
  questions.slice(0, Math.ceil(questions.length / Math.ceil(questions.length / ROUND)));

/** The whole of a round in which a miss comes back at the end, given whether each answer so far was right. */
export function withReturns<Q>(questions: readonly Q[], results: readonly boolean[]): Q[] {
  const round = [...questions];
  results.forEach((isRight, turn) => {
    const question = round[turn];
    if (question && !isRight && round.filter((other) => other === question).length <= RETURNS) round.push(question);
  });
  return round;
}
