import { existsSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { readLesson } from './lesson';

/** "Cómo es el examen", which is written as a lesson is and has no questions. */
export function readExamGuide(root: string, usePicture: (name: string, place: string) => void): string {
  const file = join(root, 'exam-guide', 'guide.md');
  if (!existsSync(file)) return '';
  const { markdown, pictures } = readLesson(readFileSync(file, 'utf8'), file);
  pictures.forEach((name) => usePicture(name, file));
  return markdown;
}
