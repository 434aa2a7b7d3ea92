import { TEST_IDS } from '../../src/app/models/theory-test';
import { falseTricks, guessingScores, nearRepeats } from './giveaways';
import { lessonFaults } from './lesson-faults';
import { type Content, questionsAsked, questionsWritten, type TopicSource } from './read-content';
import { examGuideProse, glossaryProse, misspellings, signsProse, topicProse } from './spelling';

const BEST_GUESS = 0.41;
const POSITION =
  /\b(opción|respuesta) [ABC]\b|\b(primera|segunda|tercera|última) (opción|respuesta)\b|([Tt]odas|[Nn]inguna de) las anteriores/;

/** What lets a learner answer one test's questions by their form. */
function giveaways(topics: readonly TopicSource[]): string[] {
  const questions = questionsAsked(topics);
  return [
    ...guessingScores(questions)
      .filter(([, score]) => score > BEST_GUESS)
      .map(([name, score]) => `guessing "${name}" scores ${Math.round(100 * score)}%`),
    ...falseTricks(questions),
  ];
}

/** What is wrong with some topics of well-formed content: repeats, giveaways, letters, addresses, lessons and spelling. */
export function contentFaults(content: Content, topics = content.topics): string[] {
  const questions = questionsWritten(topics);
  const matching = (pattern: RegExp): string[] =>
    questions.filter((q) => pattern.test([q.text, ...q.options, q.explanation].join(' '))).map(({ id }) => id);
  return [
    ...nearRepeats(questionsWritten(content.topics)).filter((pair) => questions.some(({ id }) => pair.includes(id))),
    ...TEST_IDS.flatMap((test) =>
      giveaways(topics.filter((source) => source.test === test)).map((fault) => `${test} test: ${fault}`),
    ),
    ...matching(POSITION).map((id) => `${id} refers to an option's letter or position`),
    ...matching(/https?:|www\./).map((id) => `${id} has a web address`),
    ...topics.flatMap(({ topic }) => lessonFaults(topic)),
    ...misspellings([
      ...topics.map(topicProse),
      signsProse(content),
      glossaryProse(content),
      examGuideProse(content),
    ]).map((word) => `unknown word in ${word}`),
  ];
}
