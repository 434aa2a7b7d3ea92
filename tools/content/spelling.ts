import { existsSync, readFileSync } from 'node:fs';
import { basename, join } from 'node:path';
import spanish from 'dictionary-es';
import nspell from 'nspell';
import { signsOf } from '../../src/app/models/signs/sign';
import type { Content, TopicSource } from './read-content';

/** The texts written in one folder, which may have a `words.txt`. */
export interface Prose {
  readonly folder: string;
  readonly texts: readonly (string | null)[];
}

export const topicProse = ({ folder, topic, own }: TopicSource): Prose => ({
  folder,
  texts: [
    topic.title,
    topic.lessonMarkdown.replace(/\]\([^)]*\)/g, ' '),
    ...own.flatMap((q) => [q.text, ...q.options, q.explanation, q.imageAlt]),
  ],
});

export const signsProse = ({ signs }: Content): Prose => ({
  folder: 'content/signs',
  texts: [
    ...signs.families.map(({ title }) => title),
    ...signsOf(signs.families).flatMap(({ name, meaning, look, nicknames }) => [name, meaning, look, ...nicknames]),
    ...signs.drill.flatMap(({ options }) => options),
  ],
});

export const glossaryProse = ({ glossary: { terms, synonyms } }: Content): Prose => ({
  folder: 'content/glossary',
  texts: [
    ...terms.flatMap(({ name, meaning, wordings }) => [name, meaning, ...wordings]),
    ...synonyms.flatMap(({ finds }) => finds),
  ],
});

export const examGuideProse = ({ examGuide }: Content): Prose => ({ folder: 'content/exam-guide', texts: [examGuide] });

/** Words that neither the Spanish dictionary nor their folder's `words.txt` knows, as `folder: word`. */
export function misspellings(folders: readonly Prose[]): string[] {
  const dictionary = nspell(Buffer.from(spanish.aff), Buffer.from(spanish.dic));
  return folders.flatMap(({ folder, texts }) => {
    const list = join(folder, 'words.txt');
    const known = new Set(existsSync(list) ? readFileSync(list, 'utf8').toLowerCase().split(/\s+/) : []);
    // Codes and units (R-407a, km/h, ITV) are not words.
    const words = new Set(texts.join(' ').match(/(?<![\p{L}\d/])\p{L}\p{Ll}{2,}(?![\p{L}\d/])/gu));
    return [...words]
      .filter((word) => !known.has(word.toLowerCase()) && !dictionary.correct(word))
      .map((word) => `${basename(folder)}: ${word}`);
  });
}
