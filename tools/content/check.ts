// Reports on the bank, or on some topics: npm run content:check [-- TOPIC...]
import { bankFaults } from './faults';
import { guessingScores } from './giveaways';
import { readBank } from './read-bank';

const bank = readBank('content', process.argv.slice(2));
const { questions, reforms, pictures } = bank;
const faults = bankFaults(bank);
console.log(
  `${questions.length} questions: ${questions.filter((q) => q.imageAsset).length} with a picture, ` +
    `${questions.filter((q) => q.sources.length).length} with sources, ${reforms.length} on reforms; ${pictures.size} pictures`,
);
console.log(
  `Guessing: ${guessingScores(questions)
    .map(([name, score]) => `${name} ${Math.round(100 * score)}%`)
    .join(', ')}`,
);
console.log([...faults, `${faults.length} faults`].join('\n'));
process.exitCode = faults.length ? 1 : 0;
