// Builds the bundled content: npm run content [-- --out FOLDER TOPIC...]
import { mkdirSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { parseArgs } from 'node:util';
import { pictureAsset } from './schema';
import { drawingBuilder } from './drawings';
import { checkOptionOrder, OPTION_ORDER_FILE } from './option-order';
import { readBank } from './read-bank';

const { values, positionals } = parseArgs({
  allowPositionals: true,
  options: { out: { type: 'string', default: 'src/assets/content' } },
});
const { topics, questions, pictures } = readBank('content', positionals);
writeFileSync(
  OPTION_ORDER_FILE,
  checkOptionOrder(readFileSync(OPTION_ORDER_FILE, { encoding: 'utf8', flag: 'a+' }), questions),
);
const draw = drawingBuilder('content');
const files: [string, string][] = [
  ['questions.json', JSON.stringify(questions)],
  ['topics.json', JSON.stringify(topics)],
  ...[...pictures].map((name): [string, string] => [pictureAsset(name), draw(name)]),
];

rmSync(join(values.out, 'img'), { recursive: true, force: true });
mkdirSync(join(values.out, 'img'), { recursive: true });
for (const [name, text] of files) writeFileSync(join(values.out, name), text);
console.log(`${questions.length} questions, ${topics.length} lessons and ${pictures.size} pictures in ${values.out}`);
