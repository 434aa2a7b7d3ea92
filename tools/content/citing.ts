// Lists the questions that rest on a provision: npm run content:citing -- "RGC art. 118"
import { fallsUnder } from '../../src/app/models/bank/source';
import { questionsWritten, readContent } from './read-content';

const provision = process.argv.slice(2).join(' ');
const found = questionsWritten(readContent().topics).filter(({ sources }) =>
  sources.some((source) => fallsUnder(source, provision)),
);
for (const { id, lessonSection, text } of found) console.log(`${id} (lesson: ${lessonSection}) ${text}`);
console.log(`${found.length} questions cite "${provision}"`);
