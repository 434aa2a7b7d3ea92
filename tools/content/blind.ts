// The blind check of a topic: npm run content:blind -- TOPIC --sheets OUTPUT_PREFIX   prints its questions with no key
//                             npm run content:blind -- TOPIC --answers FILE           compares lines of "id letter"
// With --unlike FOLDER, a built content folder, it leaves out the questions that are the same there.
import { existsSync, readFileSync } from 'node:fs';
import { basename, join } from 'node:path';
import { parseArgs } from 'node:util';
import { fingerprint, type Question } from '../../src/app/models/bank/question';
import { drawingBuilder } from './drawings';
import { questionsWritten, readContent, topicsNamed } from './read-content';
import { writeSheets } from './render';

const { values, positionals } = parseArgs({
  allowPositionals: true,
  options: { sheets: { type: 'string', default: 'blind' }, answers: { type: 'string' }, unlike: { type: 'string' } },
});
const draw = drawingBuilder('content');
const drawingOf = (asset: string): string => draw(basename(asset, '.svg'));

/** All that bears on a question's answer. */
const substance = (q: Question, picture: (asset: string) => string): string =>
  JSON.stringify([q.id, q.text, q.options, q.correctIndex, q.sources, q.imageAsset && picture(q.imageAsset)]);

function substancesIn(folder: string): Set<string> {
  const read = (name: string): string => readFileSync(join(folder, name), 'utf8');
  const built = ['questions.json', 'common/questions.json']
    .filter((name) => existsSync(join(folder, name)))
    .flatMap((name) => JSON.parse(read(name)) as Question[]);
  return new Set(built.map((question) => substance(question, read)));
}

const unchanged = values.unlike ? substancesIn(values.unlike) : new Set();
const questions = questionsWritten(topicsNamed(readContent(), positionals)).filter(
  (question) => !unchanged.has(substance(question, drawingOf)),
);
/** The options are turned by the id, so that a writer's habits do not give the key away. */
const letter = ({ id }: Question, index: number): string => 'ABC'.charAt((index + (fingerprint(id + id) >> 3)) % 3);
const keyLetter = (question: Question): string => letter(question, question.correctIndex);

if (values.answers) {
  const given = new Map(
    [...readFileSync(values.answers, 'utf8').matchAll(/^(\S+) ([ABC])\b/gm)].map(([, id, pick]) => [id, pick]),
  );
  const disputed = questions.filter((question) => given.get(question.id) !== keyLetter(question));
  for (const question of disputed)
    console.log(`${question.id}: key ${keyLetter(question)}, answered ${given.get(question.id) ?? 'nothing'}`);
  console.log(`${questions.length - disputed.length} of ${questions.length} agree with the key`);
} else {
  for (const question of questions) {
    console.log(`${question.id}${question.imageAsset ? ' [picture]' : ''} ${question.text}`);
    const options = question.options.map((option, index) => `  ${letter(question, index)}) ${option}`);
    console.log(options.sort().join('\n'));
  }
  const tiles = questions.flatMap(({ id, imageAsset }) =>
    imageAsset ? [{ label: id, svg: drawingOf(imageAsset) }] : [],
  );
  await writeSheets(tiles, values.sheets);
}
