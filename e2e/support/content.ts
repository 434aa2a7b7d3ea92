import { readFileSync } from 'node:fs';
import { indexBank, joinBanks } from '../../src/app/models/bank/bank';
import { placed } from '../../src/app/models/bank/question';
import { unpackSyllabus } from '../../src/app/models/bank/syllabus';
import { drillBank } from '../../src/app/models/signs/drill';

/** The built app under test. */
export const WWW = process.env.WWW ?? 'www';

const built = (name) => JSON.parse(readFileSync(`${WWW}/assets/content/${name}.json`, 'utf8'));

const syllabusOf = (test, questions) => ({ ...unpackSyllabus(test, built('syllabus')[test]), ...indexBank(questions) });

/** Each test's syllabus, with the text of its questions. */
export const bank = syllabusOf('specific', built('questions'));
export const commonBank = syllabusOf('common', [
  ...placed(bank.byId, built('common/shared')),
  ...built('common/questions'),
]);
export const allQuestions = joinBanks([bank, commonBank]);
export const topics = built('topics');
export const commonTopics = built('common/topics');
export const signs = built('signs');
/** Whatever a screen can ask. */
export const askable = joinBanks([allQuestions, drillBank(signs, built('sign-drill'))]);
export const scenes = built('scenes');
