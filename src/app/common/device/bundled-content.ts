import type { Term } from '../../models/lookup/glossary';
import type { Synonyms } from '../../models/lookup/query';
import type { Placement, Question } from '../../models/bank/question';
import type { DrillEntry } from '../../models/signs/drill';
import type { Scenes } from '../../models/bank/scene';
import type { SignFamily } from '../../models/signs/sign';
import type { PackedSyllabuses } from '../../models/bank/syllabus';
import type { TestId } from '../../models/theory-test';
import type { Topic } from '../../models/lesson/topic';

const FOLDERS: Readonly<Record<TestId, string>> = { specific: '', common: 'common/' };

/** The content build has checked these files, so they are not checked again on a phone. */
async function bundled<T>(name: string): Promise<T> {
  const response = await fetch(`assets/content/${name}.json`);
  if (!response.ok) throw new Error(`${name}.json: ${response.status}`);
  return (await response.json()) as T;
}

export const readSyllabuses = (): Promise<PackedSyllabuses> => bundled('syllabus');
/** Those written for this test. */
export const readQuestions = (test: TestId): Promise<Question[]> => bundled(`${FOLDERS[test]}questions`);
/** Where the common test puts the specific test's questions that it asks too. */
export const readSharedPlacements = (): Promise<Placement[]> => bundled('common/shared');
export const readTopics = (test: TestId): Promise<Topic[]> => bundled(`${FOLDERS[test]}topics`);
/** In Markdown. */
export const readExamGuide = (): Promise<string> => bundled('exam-guide');
export const readScenes = (): Promise<Scenes> => bundled('scenes');
export const readSigns = (): Promise<SignFamily[]> => bundled('signs');
export const readSignDrill = (): Promise<DrillEntry[]> => bundled('sign-drill');
/** In alphabetical order. */
export const readTerms = (): Promise<Term[]> => bundled('glossary');
export const readSynonyms = (): Promise<Synonyms> => bundled('synonyms');
