// Reports on the content, or on some topics: npm run content:check [-- TOPIC...]
import { contentFaults } from './faults';
import { guessingScores } from './giveaways';
import { checkOptionOrder, recordedOptionOrder } from './option-order';
import { questionsAsked, questionsWritten, readContent, topicsNamed } from './read-content';

const content = readContent();
const topics = topicsNamed(content, process.argv.slice(2));
checkOptionOrder(recordedOptionOrder(), questionsWritten(topics));

console.table(
  Object.fromEntries(
    topics.map((source) => {
      const questions = questionsAsked([source]);
      const row = {
        questions: questions.length,
        shared: source.shared.length,
        picture: questions.filter(({ imageAsset }) => imageAsset).length,
        sources: questions.filter(({ sources }) => sources.length).length,
        reform: questions.filter(({ id }) => content.reforms.includes(id)).length,
        frequent: questions.filter(({ frequent }) => frequent).length,
      };
      return [source.topic.id, row];
    }),
  ),
);
const scores = guessingScores(questionsWritten(topics)).map(([name, score]) => `${name} ${Math.round(100 * score)}%`);
console.log(`Guessing: ${scores.join(', ')}`);
const faults = contentFaults(content, topics);
console.log([...faults, `${faults.length} faults`].join('\n'));
process.exitCode = faults.length ? 1 : 0;
