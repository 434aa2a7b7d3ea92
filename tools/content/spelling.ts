import { existsSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import spanish from 'dictionary-es';
import nspell from 'nspell';
import type { WrittenBank } from './read-bank';

/** Words that neither the Spanish dictionary nor the topic's own `words.txt` knows, as `topic: word`. */
export function misspellings({ topics, questions }: WrittenBank, root = 'content'): string[] {
  const dictionary = nspell(Buffer.from(spanish.aff), Buffer.from(spanish.dic));
  return topics.flatMap((topic) => {
    const list = join(root, 'topics', topic.id, 'words.txt');
    const known = new Set(existsSync(list) ? readFileSync(list, 'utf8').toLowerCase().split(/\s+/) : []);
    const prose = [
      topic.title,
      topic.lessonMarkdown.replace(/\]\([^)]*\)/g, ' '),
      ...questions
        .filter(({ topicId }) => topicId === topic.id)
        .flatMap((q) => [q.text, ...q.options, q.explanation, q.imageAlt]),
    ].join(' ');
    // Codes and units (R-407a, km/h, ITV) are not words.
    const words = new Set(prose.match(/(?<![\p{L}\d/])\p{L}\p{Ll}{2,}(?![\p{L}\d/])/gu));
    return [...words]
      .filter((word) => !known.has(word.toLowerCase()) && !dictionary.correct(word))
      .map((word) => `${topic.id}: ${word}`);
  });
}
