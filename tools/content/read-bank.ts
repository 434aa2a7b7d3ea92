import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import * as v from 'valibot';
import { parse } from 'yaml';
import { toQuestion, WrittenQuestion, WrittenTopic } from './schema';
import type { Question } from '../../src/app/models/question';
import type { Topic } from '../../src/app/models/topic';
import { ContentError } from './content-error';
import { drawingNames } from './drawings';
import { readLesson } from './lesson';

export interface WrittenBank {
  readonly topics: Topic[];
  readonly questions: Question[];
  /** Ids of the questions on recent reforms. */
  readonly reforms: string[];
  /** Names of the drawings that questions and lessons show. */
  readonly pictures: Set<string>;
}

function checked<T>(schema: v.GenericSchema<unknown, T>, value: unknown, place: string): T {
  const result = v.safeParse(schema, value);
  if (result.success) return result.output;
  throw new ContentError(
    place,
    result.issues.map((issue) => `${v.getDotPath(issue) ?? ''} ${issue.message}`).join('; '),
  );
}

function readYaml(file: string): unknown {
  try {
    return parse(readFileSync(file, 'utf8'));
  } catch (error) {
    throw new ContentError(file, (error as Error).message);
  }
}

/** Reads and checks the sources under `root`: every topic, or just those in `only`. */
export function readBank(root = 'content', only: readonly string[] = []): WrittenBank {
  const bank: WrittenBank = { topics: [], questions: [], reforms: [], pictures: new Set() };
  const drawings = drawingNames(root);
  const ids = new Set<string>();
  const usePicture = (name: string, place: string): void => {
    if (!drawings.includes(name)) throw new ContentError(place, `there is no drawing named "${name}"`);
    bank.pictures.add(name);
  };

  const folders = readdirSync(join(root, 'topics')).filter((name) => !name.startsWith('.'));
  const topics = (only.length ? only : folders).map((id) => {
    const file = join(root, 'topics', id, 'topic.yaml');
    return { id, ...checked(WrittenTopic, readYaml(file), file) };
  });

  for (const topic of topics.sort((a, b) => a.order - b.order)) {
    const lessonFile = join(root, 'topics', topic.id, 'lesson.md');
    const lesson = readLesson(readFileSync(lessonFile, 'utf8'), lessonFile);
    lesson.pictures.forEach((name) => usePicture(name, lessonFile));
    bank.topics.push({ ...topic, lessonMarkdown: lesson.markdown });

    const file = join(root, 'topics', topic.id, 'questions.yaml');
    checked(v.array(v.looseObject({ id: v.optional(v.string()) })), readYaml(file), file).forEach((entry, index) => {
      const place = `${file}, question ${entry.id ?? index + 1}`;
      const written = checked(WrittenQuestion, entry, place);
      if (ids.has(written.id)) throw new ContentError(place, 'this id is already in use');
      if (!lesson.sections.includes(written.section)) {
        throw new ContentError(place, `the lesson has no section "${written.section}"`);
      }
      if (written.picture) usePicture(written.picture.name, place);
      if (written.reform) bank.reforms.push(written.id);
      ids.add(written.id);
      bank.questions.push(toQuestion(written, topic.id));
    });
  }
  return bank;
}
