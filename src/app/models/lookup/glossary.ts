import { groupedBy } from '../ordering';
import type { Question } from '../bank/question';
import { PhraseBook } from './phrase-book';
import { isWeak, tellingStemsIn } from './stems';
import { folded, singularOf, singularsIn, wordsIn } from './words';

export interface Term {
  readonly name: string;
  readonly meaning: string;
  /** The wordings that stand for it in a text, in the singular. Empty for a word too common to be worth marking. */
  readonly wordings: readonly string[];
  /** Longer wordings in which one of those has another sense, as in "la parada del autobús". */
  readonly except: readonly string[];
}

/** Where a text uses a term. */
export interface Mention {
  readonly term: Term;
  readonly start: number;
  readonly end: number;
}

/** More marks than this in a paragraph make it hard to read. */
export const MARKS_IN_A_PARAGRAPH = 3;

const ASKS_FOR_A_DEFINITION = /qué (es|son) (?!lo )|se (llama|denomina|entiende por)|en qué consiste/i;

const keyStemsIn = (text: string): Set<string> => new Set(tellingStemsIn(text).filter((stem) => !isWeak(stem)));

/** How many words a text takes from what a term means, if that is much: at least two, and a third of them. Otherwise 0. */
function echo(text: string, { meaning }: Term): number {
  const [said, meant] = [keyStemsIn(text), keyStemsIn(meaning)];
  const shared = [...said].filter((stem) => meant.has(stem)).length;
  return shared >= 2 && shared * 3 >= Math.min(said.size, meant.size) ? shared : 0;
}

/** It matches a wording and its plural, and not its stem: "calzado" is no mention of the calzada. */
export class Glossary {
  private readonly phrases: PhraseBook<Term | null>;

  constructor(readonly terms: readonly Term[]) {
    this.phrases = new PhraseBook(
      terms.flatMap((term) => [
        ...term.wordings.map((wording) => [singularsIn(wording), term] as const),
        ...term.except.map((wording) => [singularsIn(wording), null] as const),
      ]),
    );
  }

  named(name: string | undefined): Term | undefined {
    return this.terms.find((term) => term.name === name);
  }

  /** The first mention of each term in a text. */
  mentionsIn(text: string): Mention[] {
    const words = wordsIn(text);
    const mentions: Mention[] = [];
    for (const { from, to, values } of this.phrases.split(words.map(({ spelling }) => singularOf(spelling)))) {
      const [term] = values;
      if (!term || mentions.some((earlier) => earlier.term === term)) continue;
      mentions.push({ term, start: words[from]?.start ?? 0, end: words[to - 1]?.end ?? 0 });
    }
    return mentions;
  }

  /** Those of the stem first, and the rest by name, so that their order says nothing about the options. */
  termsOf({ text, options }: Pick<Question, 'text' | 'options'>): Term[] {
    const termsIn = (wording: string): Term[] => this.mentionsIn(wording).map(({ term }) => term);
    const inOptions = new Set(options.flatMap(termsIn));
    return [...new Set([...termsIn(text), ...this.terms.filter((term) => inOptions.has(term))])];
  }

  /**
   * Those that can be read before answering: none, if the question asks what something is or is called. Otherwise a
   * term of the stem is left out if the right option echoes its meaning more than the wrong ones. If the stem echoes the meaning of an option's
   * term, all the options' terms go, as the one missing would be a hint.
   */
  termsBeforeAnswer(question: Pick<Question, 'text' | 'options' | 'correctIndex'>): Term[] {
    const { text, options, correctIndex } = question;
    if (ASKS_FOR_A_DEFINITION.test(text)) return [];
    const inStem = this.mentionsIn(text).map(({ term }) => term);
    const inOptions = this.termsOf(question).filter((term) => !inStem.includes(term));
    const pointsAtTheAnswer = (term: Term): boolean =>
      options.every(
        (option, index) => index === correctIndex || echo(option, term) < echo(options[correctIndex], term),
      );
    return [
      ...inStem.filter((term) => !pointsAtTheAnswer(term)),
      ...(inOptions.some((term) => echo(text, term) > 0) ? [] : inOptions),
    ];
  }

  byInitial(): { readonly initial: string; readonly terms: readonly Term[] }[] {
    const groups = groupedBy(this.terms, ({ name }) => folded(name).charAt(0).toUpperCase());
    return [...groups].map(([initial, terms]) => ({ initial, terms }));
  }
}
