import type { Question } from '../bank/question';
import { sectionsOf } from '../lesson/lesson-sections';
import type { Topic } from '../lesson/topic';
import { groupedBy } from '../ordering';
import type { SignFamily } from '../signs/sign';
import { TEST_IDS, type TestId } from '../theory-test';
import type { Term } from './glossary';
import { lessonSentences, sentencesIn } from './sentences';

export type EntryKind = 'term' | 'sign' | 'section' | 'guide' | 'question';

/** Something that search can find. */
export interface SearchEntry {
  readonly kind: EntryKind;
  /** A term's name, a sign's or a question's id, or the id of a section's topic. */
  readonly id: string;
  readonly title: string;
  /** What it says. A result shows the one that answers best. */
  readonly sentences: readonly string[];
  /** Other names that it goes by. */
  readonly aliases?: readonly string[];
  /** A sign's, if the law gives it one. */
  readonly code?: string;
  /** What a sign looks like. */
  readonly look?: string;
  /** Words that help to find it, and are not shown. */
  readonly context?: readonly string[];
  /** The title of a section's topic. */
  readonly topic?: string;
  /** The sections that teach a question, or those that a section stands for, each as its `sectionKey`. */
  readonly sections?: readonly string[];
  readonly imageAsset?: string;
  /** Empty for what serves any test. */
  readonly tests: readonly TestId[];
}

/** What one test teaches and asks. */
export interface TestContent {
  readonly test: TestId;
  readonly lessons: readonly Topic[];
  readonly questions: readonly Question[];
}

const sectionKey = (topicId: string, heading: string): string => `${topicId}: ${heading}`;

/** Each `##` heading, and the text under it. */
const headedSections = (text: string): { title: string; markdown: string }[] =>
  sectionsOf(text)
    .filter(({ heading }) => heading)
    .map(({ heading, markdown }) => ({ title: heading, markdown: markdown.replace(/.*/, '').trim() }));

export const termEntries = (terms: readonly Term[]): SearchEntry[] =>
  terms.map(({ name, meaning, wordings }) => ({
    kind: 'term',
    id: name,
    title: name,
    aliases: wordings.filter((wording) => wording !== name),
    sentences: [meaning],
    tests: [],
  }));

export function* signEntries(families: readonly SignFamily[]): Generator<SearchEntry> {
  for (const family of families) {
    for (const { id, code, name, meaning, look, nicknames, imageAsset } of family.signs) {
      yield {
        kind: 'sign',
        id,
        code: code ?? undefined,
        title: name,
        aliases: code ? [code, ...nicknames] : nicknames,
        look,
        context: [family.title, `señal ${/\d+/.exec(code ?? '')?.[0] ?? ''}`],
        sentences: sentencesIn(meaning),
        imageAsset,
        tests: [],
      };
    }
  }
}

/** The sections of "Cómo es el examen". */
export const guideEntries = (examGuide: string): SearchEntry[] =>
  headedSections(examGuide).map(({ title, markdown }) => ({
    kind: 'guide',
    id: title,
    title,
    sentences: lessonSentences(markdown).sentences,
    context: ['examen teórico'],
    tests: [],
  }));

/** A question's first sentence is its right answer, and the rest are its explanation. One that two tests ask is one entry. */
export function* questionEntries(contents: readonly TestContent[]): Generator<SearchEntry> {
  const asked = contents.flatMap(({ test, questions }) => questions.map((question) => ({ test, question })));
  for (const [id, places] of groupedBy(asked, ({ question }) => question.id)) {
    if (!places[0]) continue;
    const { text, options, correctIndex, explanation, imageAsset } = places[0].question;
    yield {
      kind: 'question',
      id,
      title: text,
      sentences: [options[correctIndex], ...sentencesIn(explanation)],
      sections: places.map(({ question }) => sectionKey(question.topicId, question.lessonSection)),
      imageAsset: imageAsset ?? undefined,
      tests: places.map(({ test }) => test),
    };
  }
}

interface TestSection {
  readonly test: TestId;
  readonly topic: Topic;
  readonly title: string;
  /** Without its heading. */
  readonly markdown: string;
}

const sectionsIn = ({ test, lessons }: TestContent): TestSection[] =>
  lessons.flatMap((topic) => headedSections(topic.lessonMarkdown).map((section) => ({ test, topic, ...section })));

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
    const others = includedIn(section);
    const { sentences, captions } = lessonSentences(markdown);
    yield {
      kind: 'section',
      id: topic.id,
      title,
      topic: topic.title,
      aliases: others.map((other) => other.title).filter((other) => other !== title),
      sentences,
      context: [topic.title, ...captions],
      sections: [section, ...others].map((one) => sectionKey(one.topic.id, one.title)),
      tests: others.length ? TEST_IDS : [test],
    };
  }
}
