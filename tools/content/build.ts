// Builds the bundled content: npm run content [-- --out FOLDER]
import { mkdirSync, rmSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { parseArgs } from 'node:util';
import type { Placement } from '../../src/app/models/bank/question';
import type { PackedTopic } from '../../src/app/models/bank/syllabus';
import { drawingBuilder } from './drawings';
import { checkOptionOrder, OPTION_ORDER_FILE, recordedOptionOrder, serialFinder } from './option-order';
import { packTopic } from './pack-topic';
import { questionsAsked, questionsWritten, readContent, topicsOf, type TopicSource } from './read-content';
import { readScenes } from './read-scenes';
import { pictureAsset } from './schema';

const { out } = parseArgs({ options: { out: { type: 'string', default: 'src/assets/content' } } }).values;
const content = readContent();
const { topics, signs, glossary, pictures } = content;
const { scenes, pictures: scenePictures } = readScenes(topics);
const drawings = new Set([...pictures, ...scenePictures]);
const questions = questionsWritten(topics);
const record = checkOptionOrder(recordedOptionOrder(), questions);
writeFileSync(OPTION_ORDER_FILE, record);
const serialOf = serialFinder(record);

const [specific, common] = [topicsOf(content, 'specific'), topicsOf(content, 'common')];
const packed = (sources: readonly TopicSource[]): PackedTopic[] =>
  sources.map((source) => packTopic(source.topic, questionsAsked([source]), (id) => serialOf(id, source.test)));
const data = {
  'syllabus.json': { specific: packed(specific), common: packed(common) },
  'questions.json': questionsWritten(specific),
  'topics.json': specific.map(({ topic }) => topic),
  'common/questions.json': questionsWritten(common),
  'common/shared.json': common
    .flatMap(({ shared }) => shared)
    .map(({ id, topicId, lessonSection, frequent }): Placement => ({ id, topicId, lessonSection, frequent })),
  'common/topics.json': common.map((source) => ({
    ...source.topic,
    questionIds: questionsAsked([source]).map(({ id }) => id),
  })),
  'signs.json': signs.families,
  'sign-drill.json': signs.drill,
  'scenes.json': scenes,
  'exam-guide.json': content.examGuide,
  'glossary.json': glossary.terms,
  'synonyms.json': glossary.synonyms,
};
const draw = drawingBuilder('content');
const files = [
  ...Object.entries(data).map(([name, value]) => ({ name, text: JSON.stringify(value) })),
  ...[...drawings].map((name) => ({ name: pictureAsset(name), text: draw(name) })),
];

rmSync(join(out, 'img'), { recursive: true, force: true });
for (const folder of ['img', 'common']) mkdirSync(join(out, folder), { recursive: true });
for (const { name, text } of files) writeFileSync(join(out, name), text);
console.log(`${questions.length} questions, ${topics.length} lessons and ${drawings.size} pictures in ${out}`);
