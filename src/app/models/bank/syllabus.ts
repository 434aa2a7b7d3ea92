import type { Stage, StageQuestion } from '../course/stage';
import type { TopicHeading } from '../lesson/topic';
import { TESTS, type TestId, type TheoryTest } from '../theory-test';
import { type Bank, indexBank } from './bank';
import type { OptionIndex } from './question';

/** A test's topics, stages and questions without their text: all that Home needs. */
export interface Syllabus extends Bank {
  readonly test: TheoryTest;
  readonly topics: readonly TopicHeading[];
  /** In the order of the course. */
  readonly stages: readonly Stage[];
}

/** `section` is an index into the stage's headings. */
export type PackedEntry = readonly [
  id: string,
  correctIndex: OptionIndex,
  key: number,
  section: number,
  frequent: number,
  serial: number,
];

/** A topic as `syllabus.json` holds it. Start-up waits for that file, so its questions are rows and not records. */
export interface PackedTopic extends TopicHeading {
  readonly stages: readonly (Pick<Stage, 'headings' | 'words'> & { readonly entries: readonly PackedEntry[] })[];
}

export type PackedSyllabuses = Readonly<Record<TestId, readonly PackedTopic[]>>;

function unpackStages(test: TestId, { id: topicId, stages }: PackedTopic): Stage[] {
  return stages.map(({ headings, words, entries }, index) => {
    const questions = entries.map(([id, correctIndex, key, section, frequent, serial]): StageQuestion => {
      return { id, topicId, correctIndex, key, lessonSection: headings[section] ?? '', frequent: !!frequent, serial };
    });
    const title = questions[0]?.lessonSection ?? '';
    return { id: `${topicId}/${headings[0]}`, test, topicId, number: index + 1, title, headings, words, questions };
  });
}

export function unpackSyllabus(test: TestId, topics: readonly PackedTopic[]): Syllabus {
  const stages = topics.flatMap((topic) => unpackStages(test, topic));
  return {
    ...indexBank(stages.flatMap(({ questions }) => questions)),
    test: TESTS[test],
    topics: topics.map(({ id, title, order }) => ({ id, title, order })),
    stages,
  };
}
