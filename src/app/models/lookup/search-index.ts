import { answerOf } from './answer';
import { Passages, type Role } from './passages';
import { type Idea, QueryReader, type Synonyms } from './query';
import { ranked } from './ranking';
import { type Population, relevances } from './relevance';
import type { SearchEntry } from './search-entries';
import { isTelling, isWeak, stemsIn } from './stems';

export interface Hit {
  readonly entry: SearchEntry;
  /** The sentence or two of it that answer best. Worked out on demand, since few hits are shown. */
  readonly answer: () => readonly string[];
}

export interface Findings {
  /** The best first, whatever their kind. */
  readonly hits: readonly Hit[];
  /** Those that were sought, and all that stood for them. */
  readonly stems: readonly string[];
  /** Even the best hits lack much of what was typed. */
  readonly isPartial: boolean;
}

/** The share of a query below which an entry is only the nearest thing to an answer. */
const ENOUGH = 0.7;

const SIGN_WORDS: ReadonlySet<string> = new Set(
  stemsIn(`señal cartel símbolo triángulo triangular círculo redonda cuadrado rectángulo rombo octógono flecha tachado
    aspa azul`),
);
const ASKS_FOR_A_RULE: ReadonlySet<string> = new Set(stemsIn('cuándo cuánto quién'));

function describesASign(ideas: readonly Idea[]): boolean {
  const typed = ideas.flatMap(({ wordings }) => wordings[0]?.stems ?? []);
  return typed.some((stem) => SIGN_WORDS.has(stem)) && !typed.some((stem) => ASKS_FOR_A_RULE.has(stem));
}

/** Finds the entries that answer what a learner types. */
export class SearchIndex {
  private readonly reader = new QueryReader();
  private readonly passages = new Passages();
  private readonly sections = new Map<string, SearchEntry>();
  private readonly counts = { all: 0, signs: 0 };

  addSynonyms(line: Synonyms[number]): void {
    this.reader.addSynonyms(line);
  }

  add(entry: SearchEntry): void {
    const { kind, title, aliases = [], look, sentences, context = [], sections = [] } = entry;
    const addAll = (role: Role, texts: readonly string[]): void => {
      for (const text of texts)
        this.passages.add({ entry, role, text, stems: this.reader.learn(text).filter(isTelling) });
    };
    addAll('name', [title, ...aliases]);
    addAll('look', look ? [look] : []);
    addAll('sentence', sentences);
    addAll('context', context);
    if (kind === 'section') for (const key of sections) this.sections.set(key, entry);
    this.counts.all++;
    if (kind === 'sign') this.counts.signs++;
  }

  /** `heldBack` has the ids of questions to leave out. */
  find(typed: string, heldBack: readonly string[] = []): Findings {
    const ideas = this.reader.ideasIn(typed);
    const isForASign = describesASign(ideas);
    const population: Population = isForASign ? { size: this.counts.signs, kind: 'sign' } : { size: this.counts.all };
    const found = relevances(ideas, this.passages, population).filter(
      ({ entry }) => entry.kind !== 'question' || !heldBack.includes(entry.id),
    );
    return {
      hits: ranked(found, this.sections, isForASign).map((one) => ({
        entry: one.entry,
        answer: (): string[] => answerOf(one),
      })),
      stems: ideas.flatMap(({ wordings }) => wordings.flatMap(({ stems }) => stems)).filter((stem) => !isWeak(stem)),
      isPartial: found.length > 0 && found.every(({ coverage }) => coverage < ENOUGH),
    };
  }
}
