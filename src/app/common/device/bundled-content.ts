import type { Question } from '../../models/question';
import type { Topic } from '../../models/topic';

/** The content build has checked these files, so they are not checked again on a phone. */
async function bundled<T>(name: string): Promise<T> {
  const response = await fetch(`assets/content/${name}.json`);
  if (!response.ok) throw new Error(`${name}.json: ${response.status}`);
  return (await response.json()) as T;
}

export const readQuestions = (): Promise<Question[]> => bundled('questions');
export const readTopics = (): Promise<Topic[]> => bundled('topics');
