import { type Bank, indexBank } from './bank';
import type { OptionIndex, QuestionEntry } from './question';
import { TESTS, type TestId, type TheoryTest } from '../theory-test';
import type { TopicHeading } from '../lesson/topic';

/** A test's topics and questions without their text: all that Home's figures need. */
export interface Syllabus extends Bank {
  readonly test: TheoryTest;
  readonly topics: readonly TopicHeading[];
}

type PackedEntry = readonly [id: string, correctIndex: OptionIndex, key: number, section: number, frequent: number];

/** A topic as `syllabus.json` holds it. Start-up waits for that file, so it is kept small. */
export interface PackedTopic extends TopicHeading {
  readonly sections: readonly string[];
  readonly entries: readonly PackedEntry[];
}

export type PackedSyllabuses = Readonly<Record<TestId, readonly PackedTopic[]>>;

export function packTopic({ id, title, order }: TopicHeading, questions: readonly QuestionEntry[]): PackedTopic {
  const sections = [...new Set(questions.map(({ lessonSection }) => lessonSection))];
  const entries = questions.map((q): PackedEntry => [
    q.id,
    q.correctIndex,
    q.key,
    sections.indexOf(q.lessonSection),
    Number(q.frequent),
  ]);
  return { id, title, order, sections, entries };
}

export function unpackSyllabus(test: TestId, topics: readonly PackedTopic[]): Syllabus {
  const questions = topics.flatMap(({ id: topicId, sections, entries }) =>
    entries.map(([id, correctIndex, key, section, frequent]) => ({
      id,
      topicId,
      correctIndex,
      key,
      lessonSection: sections[section] ?? '',
      frequent: frequent === 1,
    })),
  );
  return {
    ...indexBank(questions),
    test: TESTS[test],
    topics: topics.map(({ id, title, order }) => ({ id, title, order })),
  };
}
