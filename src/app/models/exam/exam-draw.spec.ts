import * as fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { aBank, aCommonBank } from '../../../testing/builders';
import { seeded } from '../../../testing/seeded';
import { drawExam } from './exam-draw';

const fromTopic = (ids, bank, topic) => ids.filter((id) => bank.byId.get(id).topicId === `topic-${topic}`).length;

describe('drawing an exam', () => {
  it('gives 20 different questions, each topic within one of its share', async () => {
    const topicSizes = fc.array(fc.integer({ min: 1, max: 90 }), { minLength: 1, maxLength: 16 });
    await fc.assert(
      fc.property(topicSizes, fc.nat(), (sizes, seed) => {
        const bank = aBank(...sizes);
        const count = Math.min(20, bank.questions.length);
        const ids = drawExam(bank, [], seeded(seed));
        expect([ids.length, new Set(ids).size]).toEqual([count, count]);
        sizes.forEach((size, topic) => {
          expect(Math.abs(fromTopic(ids, bank, topic) - (count * size) / bank.questions.length)).toBeLessThan(1);
        });
      }),
    );
  });

  it.each([0, 1 - Number.EPSILON])('gives 20 when chance always says %d', (value) => {
    expect(new Set(drawExam(aBank(700, 72), [], () => value)).size).toBe(20);
  });

  it('over many exams asks every question, and small topics as often as their share', () => {
    const sizes = [150, 45, 4, 1];
    const [bank, random] = [aBank(...sizes), seeded(1)];
    const drawn = Array.from({ length: 2000 }, () => drawExam(bank, [], random)).flat();
    expect(new Set(drawn).size).toBe(200);
    sizes.forEach((size, topic) => expect(fromTopic(drawn, bank, topic) / 2000).toBeCloseTo(size / 10, 1));
  });

  it('gives 30 of the common test', () => {
    expect(new Set(drawExam(aCommonBank(90), [], seeded(1))).size).toBe(30);
  });

  it('repeats no question of a topic until the others have had their turn', () => {
    const [bank, random, papers] = [aBank(400, 300, 54, 18), seeded(1), []];
    const times = new Map(bank.questions.map(({ id }) => [id, 0]));
    while (papers.length < 100) {
      papers.push({ test: 'specific', questionIds: drawExam(bank, papers, random) });
      for (const id of papers.at(-1).questionIds) times.set(id, times.get(id) + 1);
      for (const topic of bank.byTopic.values()) {
        const counts = topic.map(({ id }) => times.get(id));
        expect(Math.max(...counts) - Math.min(...counts)).toBeLessThanOrEqual(1);
      }
    }
  });

  it("does not repeat a shared question from the other test's paper", () => {
    const bank = aBank(100);
    const paper = drawExam(bank, [], seeded(1));
    const next = drawExam(bank, [{ test: 'common', questionIds: paper }], seeded(1));
    expect(next.filter((id) => paper.includes(id))).toEqual([]);
  });

  it('mixes the topics', () => {
    const bank = aBank(100, 100);
    expect([0, 10]).not.toContain(fromTopic(drawExam(bank, [], seeded(1)).slice(0, 10), bank, 0));
  });
});
