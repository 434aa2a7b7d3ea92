import { existsSync, readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import type { Question } from '../../src/app/models/bank/question';
import type { TestId } from '../../src/app/models/theory-test';
import type { Topic } from '../../src/app/models/lesson/topic';
import { ContentError } from './content-error';
import { drawingNames } from './drawings';
import { type GlossarySource, readGlossary } from './read-glossary';
import { readLesson, withIncludes } from './lesson';
import { readExamGuide } from './read-exam-guide';
import { readSigns, type SignsSource } from './read-signs';
import { readQuestionList, readYaml } from './read-yaml';
import { toQuestion, WrittenPlacement, WrittenQuestion, WrittenTopic } from './schema';

export interface TopicSource {
  readonly test: TestId;
  readonly folder: string;
  readonly topic: Topic;
  /** The questions written in this folder. */
  readonly own: readonly Question[];
  /** The specific test's questions that this topic asks too, with their place in it. */
  readonly shared: readonly Question[];
}

export interface Content {
  /** The specific test's first, each test's in order. */
  readonly topics: readonly TopicSource[];
  readonly signs: SignsSource;
  readonly glossary: GlossarySource;
  /** The Markdown of "Cómo es el examen". */
  readonly examGuide: string;
  /** Ids of the questions on recent reforms. */
  readonly reforms: readonly string[];
  /** Names of the drawings that questions, lessons and the catalogue show. */
  readonly pictures: ReadonlySet<string>;
}

const FOLDERS: Readonly<Record<TestId, string>> = { specific: 'topics', common: 'common' };

const namesIn = (folder: string): string[] =>
  existsSync(folder) ? readdirSync(folder).filter((name) => !name.startsWith('.')) : [];

export const questionsAsked = (topics: readonly TopicSource[]): Question[] =>
  topics.flatMap(({ own, shared }) => [...shared, ...own]);

export const questionsWritten = (topics: readonly TopicSource[]): Question[] => topics.flatMap(({ own }) => own);

export const topicsOf = ({ topics }: Content, test: TestId): TopicSource[] =>
  topics.filter((source) => source.test === test);

/** The topics with these ids, or every topic when there are none. */
export function topicsNamed({ topics }: Content, ids: readonly string[]): readonly TopicSource[] {
  const unknown = ids.find((id) => !topics.some(({ topic }) => topic.id === id));
  if (unknown) throw new ContentError(unknown, 'there is no such topic');
  return ids.length ? topics.filter(({ topic }) => ids.includes(topic.id)) : topics;
}

/** Reads and checks the sources under `root`. */
export function readContent(root = 'content'): Content {
  const drawings = drawingNames(root);
  const pictures = new Set<string>();
  const reforms: string[] = [];
  const topics: TopicSource[] = [];
  /** The ids that each test asks so far. A question of the common test may not take a specific one's id either. */
  const asked: Record<TestId, Map<string, Question>> = { specific: new Map(), common: new Map() };

  function usePicture(name: string, place: string): void {
    if (!drawings.includes(name)) throw new ContentError(place, `there is no drawing named "${name}"`);
    pictures.add(name);
  }

  function specificLesson(topicId: string): string | undefined {
    const file = join(root, FOLDERS.specific, topicId, 'lesson.md');
    return existsSync(file) ? readFileSync(file, 'utf8') : undefined;
  }

  function readTopic(test: TestId, id: string): TopicSource {
    const folder = join(root, FOLDERS[test], id);
    if (topics.some(({ topic }) => topic.id === id)) throw new ContentError(folder, 'this id is already in use');
    const lessonFile = join(folder, 'lesson.md');
    const lesson = readLesson(withIncludes(readFileSync(lessonFile, 'utf8'), lessonFile, specificLesson), lessonFile);
    lesson.pictures.forEach((name) => usePicture(name, lessonFile));

    function ask(question: Question, place: string): Question {
      if (asked[test].has(question.id)) throw new ContentError(place, 'this id is already in use');
      if (!lesson.sections.includes(question.lessonSection)) {
        throw new ContentError(place, `the lesson has no section "${question.lessonSection}"`);
      }
      asked[test].set(question.id, question);
      return question;
    }

    const own = readQuestionList(WrittenQuestion, join(folder, 'questions.yaml')).map(({ entry, place }) => {
      if (asked.specific.has(entry.id)) throw new ContentError(place, 'this id is already in use');
      if (entry.picture) usePicture(entry.picture.name, place);
      if (entry.reform) reforms.push(entry.id);
      return ask(toQuestion(entry, id), place);
    });
    const placements = test === 'common' ? readQuestionList(WrittenPlacement, join(folder, 'shared.yaml')) : [];
    const shared = placements.map(({ entry, place }) => {
      const question = asked.specific.get(entry.id);
      if (!question) throw new ContentError(place, 'the specific test has no such question');
      return ask({ ...question, topicId: id, lessonSection: entry.section, frequent: entry.frequent }, place);
    });
    const topic = { id, ...readYaml(WrittenTopic, join(folder, 'topic.yaml')), lessonMarkdown: lesson.markdown };
    return { test, folder, topic, own, shared };
  }

  for (const test of ['specific', 'common'] as const) {
    const sources = namesIn(join(root, FOLDERS[test])).map((id) => readTopic(test, id));
    topics.push(...sources.sort((a, b) => a.topic.order - b.topic.order));
  }
  const signs = readSigns(root, usePicture);
  return { topics, signs, glossary: readGlossary(root), examGuide: readExamGuide(root, usePicture), reforms, pictures };
}
