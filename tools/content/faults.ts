import { guessingScores, nearRepeats } from './giveaways';
import type { WrittenBank } from './read-bank';
import { misspellings } from './spelling';

const BEST_GUESS = 0.41;
const POSITION =
  /\b(opción|respuesta) [ABC]\b|\b(primera|segunda|tercera|última) (opción|respuesta)\b|([Tt]odas|[Nn]inguna de) las anteriores/;

/** What is wrong with a well-formed bank: repeats, giveaways, letters, addresses and spelling. */
export function bankFaults(bank: WrittenBank): string[] {
  const matching = (pattern: RegExp): string[] =>
    bank.questions.filter((q) => pattern.test([q.text, ...q.options, q.explanation].join(' '))).map(({ id }) => id);
  return [
    ...nearRepeats(bank.questions),
    ...guessingScores(bank.questions)
      .filter(([, score]) => score > BEST_GUESS)
      .map(([name, score]) => `guessing "${name}" scores ${Math.round(100 * score)}%`),
    ...matching(POSITION).map((id) => `${id} refers to an option's letter or position`),
    ...matching(/https?:|www\./).map((id) => `${id} has a web address`),
    ...misspellings(bank).map((word) => `unknown word in ${word}`),
  ];
}
