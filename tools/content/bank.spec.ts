import { describe, expect, it } from 'vitest';
import { fingerprint } from '../../src/app/models/bank/question';
import { drawingBuilder, drawingNames } from './drawings';
import { contentFaults } from './faults';
import { packTopic } from './pack-topic';
import { questionsAsked, questionsWritten, readContent, topicsOf } from './read-content';

const content = readContent();

describe.each([
  { test: 'specific', size: 772, lessons: 16, reforms: 75, pictured: 150, frequent: 300 },
  { test: 'common', size: 950, lessons: 18, reforms: 65, pictured: 220, frequent: 350 },
])('the $test test', ({ test, size, lessons, reforms, pictured, frequent }) => {
  const topics = topicsOf(content, test);
  const questions = questionsAsked(topics);
  const count = (holds) => questions.filter(holds).length;

  it(`has ${size} questions in ${lessons} lessons, each with its own place`, () => {
    expect(questions.length).toBe(size);
    expect(new Set(questions.map(({ topicId }) => topicId)).size).toBe(lessons);
    expect(topics.map(({ topic }) => topic.order)).toEqual(Array.from({ length: lessons }, (_, index) => index + 1));
  });

  it('is cut into stages of 5 to 20 questions, most of them 8 to 16, which ask each question once', () => {
    const stages = topics.flatMap((source) => packTopic(source.topic, questionsAsked([source]), () => 0).stages);
    const sizes = stages.map(({ entries }) => entries.length);
    expect(sizes.filter((each) => each < 5 || each > 20)).toEqual([]);
    expect(sizes.filter((each) => each >= 8 && each <= 16).length).toBeGreaterThan(0.9 * sizes.length);
    expect(stages.flatMap(({ entries }) => entries.map(([id]) => id)).sort()).toEqual(
      questions.map(({ id }) => id).sort(),
    );
  });

  it(`has at least ${reforms} questions on reforms and ${pictured} with a picture, and about ${frequent} frequent`, () => {
    expect(count(({ id }) => content.reforms.includes(id))).toBeGreaterThanOrEqual(reforms);
    expect(count(({ imageAsset }) => imageAsset)).toBeGreaterThanOrEqual(pictured);
    expect(Math.abs(count((question) => question.frequent) - frequent)).toBeLessThanOrEqual(20);
  });
});

describe('the content that ships', () => {
  it('has no repeats, giveaways, letters, addresses or unknown words', () => {
    expect(contentFaults(content)).toEqual([]);
  });

  it('builds every drawing', () => {
    const draw = drawingBuilder('content');
    for (const name of drawingNames('content')) expect(draw(name), name).toMatch(/^<svg .+<\/svg>$/s);
  });

  it('would notice the correction of any key', () => {
    const alike = questionsWritten(content.topics).filter(({ options }) => new Set(options.map(fingerprint)).size < 3);
    expect(alike).toEqual([]);
  });
});
