import type { Question } from '../../src/app/models/bank/question';

const wordsOf = (text: string): Set<string> => new Set(text.toLowerCase().match(/[\p{L}\d]+/gu));

function likeness(a: Set<string>, b: Set<string>): number {
  let shared = 0;
  for (const word of a) if (b.has(word)) shared++;
  return shared / (a.size + b.size - shared);
}

/** Ways to pick an option without knowing the subject. Each rates an option; the highest is picked. */
const GUESSES: Readonly<Record<string, (option: string, question: Question) => number>> = {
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

/** The real exam's absolutes are mostly wrong too. */
const ABSOLUTE = /(?<!\p{L})(siempre|nunca|solo|únicamente)(?!\p{L})/u;
/** A word teaches a false trick when this many options have it, and it is in the key less often than this. */
const TRICK = { options: 40, rightShare: 1 / 8 } as const;

/** The words and openings that a learner could discard unread, because they are nearly always wrong. */
export function falseTricks(questions: readonly Question[]): string[] {
  const tallies = new Map<string, { right: number; all: number }>();
  for (const { options, correctIndex } of questions) {
    options.forEach((option, index) => {
      const words = [...wordsOf(option)];
      for (const mark of [
        `the opening "${words.slice(0, 2).join(' ')}"`,
        ...words.map((word) => `the word "${word}"`),
      ]) {
        const { right, all } = tallies.get(mark) ?? { right: 0, all: 0 };
        tallies.set(mark, { right: right + Number(index === correctIndex), all: all + 1 });
      }
    });
  }
  return [...tallies]
    .filter(([mark, { right, all }]) => !ABSOLUTE.test(mark) && all >= TRICK.options && right < all * TRICK.rightShare)
    .map(([mark, { right, all }]) => `${mark} is right ${right} times in ${all}`);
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
