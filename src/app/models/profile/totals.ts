import * as v from 'valibot';
import { type Answer, isDrill } from '../answer';
import type { CardStates } from '../card-state';
import { Count } from '../time/day';
import { addToDays, DayTotals } from '../figures/day-totals';
import { addToFirstBlanks, FirstBlanks } from '../history/first-blanks';
import { addToHistories, Histories, withUnloggedCards } from '../history/history';
import { addToPace, NO_PACE_RECORD, PaceRecord } from '../history/pace';
import { addToSignResults, SignResults } from '../signs/sign-results';

/** Raise this whenever the shape or the meaning of anything in `Totals` changes. Stored totals are then rebuilt. */
export const TOTALS_VERSION = 6;

/** What the screens need from the answer log, kept up as answers arrive so that no screen reads the log. */
export const Totals = v.object({
  answerCount: Count,
  days: DayTotals,
  histories: Histories,
  firstBlanks: FirstBlanks,
  pace: PaceRecord,
  signs: SignResults,
});
export type Totals = Readonly<v.InferOutput<typeof Totals>>;

export const NO_TOTALS: Totals = {
  answerCount: 0,
  days: {},
  histories: {},
  firstBlanks: {},
  pace: NO_PACE_RECORD,
  signs: {},
};

/** `cards` are the card states from before these answers. */
export function addToTotals(totals: Totals, answers: readonly Answer[], cards: CardStates): Totals {
  const toQuestions = answers.filter((answer) => !isDrill(answer));
  let { pace } = totals;
  const histories = addToHistories(totals.histories, toQuestions, (answer, earlier) => {
    pace = addToPace(pace, answer, earlier);
  });
  return {
    answerCount: totals.answerCount + answers.length,
    days: addToDays(totals.days, answers, (id) => id in cards),
    histories,
    firstBlanks: addToFirstBlanks(totals.firstBlanks, toQuestions, totals.histories),
    pace,
    signs: addToSignResults(totals.signs, answers.filter(isDrill)),
  };
}

export function totalsOf(log: readonly Answer[], cards: CardStates = {}): Totals {
  const totals = addToTotals(NO_TOTALS, log, {});
  return { ...totals, histories: withUnloggedCards(totals.histories, cards) };
}
