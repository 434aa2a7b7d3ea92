import { describe, expect, it } from 'vitest';
import { keyOf } from '../../src/app/models/question';
import { drawingBuilder, drawingNames } from './drawings';
import { bankFaults } from './faults';
import { readBank } from './read-bank';

const bank = readBank();
const { questions, topics, reforms } = bank;

describe('the bank that ships', () => {
  it('has 772 questions', () => {
    expect(questions.length).toBe(772);
  });

  it('has 16 lessons, each with its own place and with questions', () => {
    expect(topics).toHaveLength(16);
    expect(new Set(topics.map(({ order }) => order)).size).toBe(16);
    expect(new Set(questions.map(({ topicId }) => topicId)).size).toBe(16);
  });

  it('has no repeats, giveaways, letters, addresses or unknown words', () => {
    expect(bankFaults(bank)).toEqual([]);
  });

  it('teaches recent reforms in at least 75 questions', () => {
    expect(reforms.length).toBeGreaterThanOrEqual(75);
  });

  it('shows at least 120 pictures in at least 150 questions', () => {
    const shown = questions.flatMap(({ imageAsset }) => imageAsset ?? []);
    expect(shown.length).toBeGreaterThanOrEqual(150);
    expect(new Set(shown).size).toBeGreaterThanOrEqual(120);
  });

  it('builds every drawing', () => {
    const draw = drawingBuilder('content');
    for (const name of drawingNames('content')) expect(draw(name), name).toMatch(/^<svg .+<\/svg>$/s);
  });

  it('would notice the correction of any key', () => {
    const keysOf = (question) => new Set([0, 1, 2].map((correctIndex) => keyOf({ ...question, correctIndex })));
    expect(questions.filter((question) => keysOf(question).size < 3)).toEqual([]);
  });
});
