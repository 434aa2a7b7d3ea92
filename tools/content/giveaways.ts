import type { Question } from '../../src/app/models/question';

const wordsOf = (text: string): Set<string> => new Set(text.toLowerCase().match(/[\p{L}\d]+/gu));

function likeness(a: Set<string>, b: Set<string>): number {
  let shared = 0;
  for (const word of a) if (b.has(word)) shared++;
  return shared / (a.size + b.size - shared);
}

/** Ways to pick an option without knowing the subject. Each rates an option; the highest is picked. */
const GUESSES: Readonly<Record<string, (option: string, question: Question) => number>> = {
  first: (option, { options }) => Number(option === options[0]),
  second: (option, { options }) => Number(option === options[1]),
  third: (option, { options }) => Number(option === options[2]),
  longest: (option) => option.length,
  shortest: (option) => -option.length,
  'without absolutes': (option) =>
    -Number(/\b(siempre|nunca|solo|exclusivamente|ningún|ninguna|cualquier)\b|únicamente/i.test(option)),
  hedged: (option) => Number(/\b(salvo|excepto|norma general|pueden?)\b/i.test(option)),
  'echoing the question': (option, { text }) => likeness(wordsOf(option), wordsOf(text)),
};

/** The share of questions that each way of guessing gets right. Chance is a third. */
export function guessingScores(questions: readonly Question[]): [string, number][] {
  return Object.entries(GUESSES).map(([name, rate]) => {
    let score = 0;
    for (const question of questions) {
      const ratings = question.options.map((option) => rate(option, question));
      const picks = [0, 1, 2].filter((index) => ratings[index] === Math.max(...ratings));
      if (picks.includes(question.correctIndex)) score += 1 / picks.length;
    }
    return [name, score / questions.length];
  });
}

/** Pairs that ask and answer in nearly the same words, unless each shows its own picture. */
export function nearRepeats(questions: readonly Question[], threshold = 0.8): string[] {
  const entries = questions.map((q) => ({ ...q, words: wordsOf(`${q.text} ${q.options[q.correctIndex]}`) }));
  return entries.flatMap((a, index) =>
    entries
      .slice(0, index)
      .filter((b) => !(a.imageAsset && b.imageAsset && a.imageAsset !== b.imageAsset))
      .filter((b) => a.explanation === b.explanation || likeness(a.words, b.words) >= threshold)
      .map((b) => `${a.id} repeats ${b.id}`),
  );
}
