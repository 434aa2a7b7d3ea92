import { existsSync } from 'node:fs';
import { join } from 'node:path';
import * as v from 'valibot';
import type { Term } from '../../src/app/models/lookup/glossary';
import type { Synonyms } from '../../src/app/models/lookup/query';
import { singularsIn } from '../../src/app/models/lookup/words';
import { ContentError } from './content-error';
import { readYaml } from './read-yaml';
import { WrittenSynonyms, WrittenTerm } from './schema';

export interface GlossarySource {
  /** In alphabetical order. */
  readonly terms: readonly Term[];
  readonly synonyms: Synonyms;
}

/** A wording in two places would lead to only one of them. */
function refuseRepeats(wordings: readonly string[], file: string): void {
  const stemmed = wordings.map((wording) => singularsIn(wording).join(' '));
  const repeat = stemmed.findIndex((stems, position) => stemmed.indexOf(stems) < position);
  if (repeat >= 0) throw new ContentError(file, `"${wordings[repeat]}" is listed twice`);
}

export function readGlossary(root: string): GlossarySource {
  const folder = join(root, 'glossary');
  if (!existsSync(folder)) return { terms: [], synonyms: [] };
  const [termsFile, synonymsFile] = [join(folder, 'terms.yaml'), join(folder, 'synonyms.yaml')];
  const terms = readYaml(v.array(WrittenTerm), termsFile)
    .map(({ name, meaning, wordings = [name], except }): Term => ({ name, meaning, wordings, except }))
    .sort((a, b) => a.name.localeCompare(b.name, 'es'));
  const synonyms = readYaml(WrittenSynonyms, synonymsFile).map((line) =>
    Array.isArray(line) ? { typed: line, finds: line } : line,
  );
  refuseRepeats(
    terms.map(({ name }) => name),
    termsFile,
  );
  refuseRepeats(
    terms.flatMap(({ wordings, except }) => [...wordings, ...except]),
    termsFile,
  );
  for (const { typed } of synonyms) refuseRepeats(typed, synonymsFile);
  return { terms, synonyms };
}
