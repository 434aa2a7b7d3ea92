import { sectionsOf } from '../lesson/lesson-sections';
import { groupedBy } from '../ordering';
import type { Question } from '../bank/question';
import type { Sign } from '../signs/sign';
import { TEST_IDS, type TestId } from '../theory-test';
import type { Topic } from '../lesson/topic';
import type { Term } from './glossary';

export type EntryKind = 'term' | 'sign' | 'section' | 'question';

/** Something that search can find. */
export interface SearchEntry {
  readonly kind: EntryKind;
  /** A term's name, a sign's code, a question's id, or the id of a section's topic. */
  readonly id: string;
  readonly title: string;
  readonly body: string;
  /** The title of a section's topic. */
  readonly topic?: string;
  /** Other names that it goes by. */
  readonly aliases?: string;
  readonly imageAsset?: string;
  /** Empty for a sign or a term, which serve any test. */
  readonly tests: readonly TestId[];
}

/** What one test teaches and asks. */
export interface TestContent {
  readonly test: TestId;
  readonly lessons: readonly Topic[];
  readonly questions: readonly Question[];
}

export const termEntries = (terms: readonly Term[]): SearchEntry[] =>
  terms.map(({ name, meaning, wordings }) => ({
    kind: 'term',
    id: name,
    title: name,
    aliases: wordings.join(' '),
    body: meaning,
    tests: [],
  }));

export const signEntries = (signs: readonly Sign[]): SearchEntry[] =>
  signs.map(({ id, code, name, meaning, imageAsset }) => ({
    kind: 'sign',
    id,
    title: name,
    aliases: code ? `señal ${code} ${code.replace(/\D/g, '')}` : 'señal',
    body: meaning,
    imageAsset,
    tests: [],
  }));

/** A question is found by its wording and its right answer. One that two tests ask is one entry. */
export function questionEntries(contents: readonly TestContent[]): SearchEntry[] {
  const entries = new Map<string, SearchEntry>();
  for (const { test, questions } of contents) {
    for (const { id, text, options, correctIndex, imageAsset } of questions) {
      const tests = [...(entries.get(id)?.tests ?? []), test];
      const body = options[correctIndex];
      entries.set(id, { kind: 'question', id, title: text, body, imageAsset: imageAsset ?? undefined, tests });
    }
  }
  return [...entries.values()];
}

/** A lesson's words without its Markdown. A picture leaves its description, and a table's cells are set apart. */
const plainText = (markdown: string): string =>
  markdown
    .replace(/!\[([^\]]*)\]\([^)]*\)/g, '$1.')
    .replace(/^[|\-: ]+$|^(?:[->|]|#+|\d+\.) |\*/gm, '')
    .replace(/ *\|$/gm, ';')
    .replace(/ *\| */g, ' · ')
    .replace(/\s+/g, ' ')
    .trim();

interface TestSection {
  readonly test: TestId;
  readonly topic: Topic;
  readonly title: string;
  /** Without its heading. */
  readonly markdown: string;
}

const sectionsIn = ({ test, lessons }: TestContent): TestSection[] =>
  lessons.flatMap((topic) =>
    sectionsOf(topic.lessonMarkdown)
      .filter(({ heading }) => heading)
      .map(({ heading, markdown }) => ({ test, topic, title: heading, markdown: markdown.replace(/.*/, '').trim() })),
  );

/**
 * The lessons' `##` sections, worked out one at a time. The common test's lessons include some of the specific test's,
 * perhaps with a paragraph more: the section that includes another stands for both.
 */
export function* sectionEntries(contents: readonly TestContent[]): Generator<SearchEntry> {
  const sections = contents.flatMap(sectionsIn);
  const specific = sections.filter(({ test }) => test === 'specific');
  const byOpening = groupedBy(specific, ({ markdown }) => markdown.split('\n\n', 1)[0]);
  const includedIn = ({ test, markdown }: TestSection): TestSection[] =>
    (test === 'common' ? markdown.split('\n\n') : [])
      .flatMap((paragraph) => byOpening.get(paragraph) ?? [])
      .filter((other) => markdown.includes(other.markdown));
  const included = new Set(sections.flatMap(includedIn));
  for (const section of sections.filter((candidate) => !included.has(candidate))) {
    const { test, topic, title, markdown } = section;
    const tests = includedIn(section).length ? TEST_IDS : [test];
    yield { kind: 'section', id: topic.id, title, topic: topic.title, body: plainText(markdown), tests };
  }
}
