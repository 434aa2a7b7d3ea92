// The blind check of a topic: npm run content:blind -- TOPIC --sheets OUTPUT_PREFIX   prints its questions with no key
//                             npm run content:blind -- TOPIC --answers FILE           compares lines of "id letter"
import { readFileSync } from 'node:fs';
import { basename } from 'node:path';
import { parseArgs } from 'node:util';
import { drawingBuilder } from './drawings';
import { questionsWritten, readContent, topicsNamed } from './read-content';
import { writeSheets } from './render';

const { values, positionals } = parseArgs({
  allowPositionals: true,
  options: { sheets: { type: 'string', default: 'blind' }, answers: { type: 'string' } },
});
const questions = questionsWritten(topicsNamed(readContent(), positionals));
const letter = (index: number): string => 'ABC'.charAt(index);

if (values.answers) {
  const given = new Map(
    [...readFileSync(values.answers, 'utf8').matchAll(/^(\S+) ([ABC])\b/gm)].map(([, id, pick]) => [id, pick]),
  );
  const disputed = questions.filter((question) => given.get(question.id) !== letter(question.correctIndex));
  for (const { id, correctIndex } of disputed)
    console.log(`${id}: key ${letter(correctIndex)}, answered ${given.get(id) ?? 'nothing'}`);
  console.log(`${questions.length - disputed.length} of ${questions.length} agree with the key`);
} else {
  for (const { id, text, options, imageAsset } of questions) {
    console.log(`${id}${imageAsset ? ' [picture]' : ''} ${text}`);
    options.forEach((option, index) => console.log(`  ${letter(index)}) ${option}`));
  }
  const draw = drawingBuilder('content');
  const tiles = questions.flatMap(({ id, imageAsset }) =>
    imageAsset ? [{ label: id, svg: draw(basename(imageAsset, '.svg')) }] : [],
  );
  await writeSheets(tiles, values.sheets);
}
