import * as fc from 'fast-check';
import * as v from 'valibot';
import { describe, expect, it } from 'vitest';
import { aBank, anAnswer, aQuestion } from '../../../testing/builders';
import { indexBank } from '../bank/bank';
import { historiesOf } from './question-history';
import { addToRecall, NO_RECALL, Recall, traceAt, TRIALS_KEPT, trialsOf } from './recall';
import { dayNumber, NO_PAST, pastOn } from './trace';

const recallOf = (...answers) => addToRecall(NO_RECALL, answers);
const historyOn = (day, recall, bank = aBank(1)) => historiesOf(bank.questions, recall, day)[0];
const START = Date.parse('2027-03-25T00:00');

/** In any order of time, as a clock that is set back gives. */
const logs = fc.array(
  fc
    .tuple(fc.nat(5), fc.constantFrom(true, false, null), fc.nat(6 * 24 * 60), fc.constantFrom('smart', 'exam'))
    .map(([question, correct, minute, mode]) => anAnswer(`q${question}`, correct, START + minute * 60_000, mode)),
  { maxLength: 60, size: 'max' },
);

describe('the fold', () => {
  it('gives the same valid summary in one batch as answer by answer', () => {
    fc.assert(
      fc.property(logs, (log) => {
        const whole = recallOf(...log);
        expect(log.reduce((recall, answer) => addToRecall(recall, [answer]), NO_RECALL)).toEqual(whole);
        expect(v.is(Recall, whole)).toBe(true);
      }),
    );
  });

  it('ignores blanks', () => {
    expect(recallOf(anAnswer('q0', null, '2027-01-05T10:00', 'exam'))).toEqual(NO_RECALL);
  });

  it('stops growing, and keeps the latest trials', () => {
    const log = Array.from({ length: TRIALS_KEPT.inAll + 500 }, (_, index) =>
      anAnswer(`q-${index % 50}`, index >= 500, START + Math.floor(index / 50) * 86_400_000),
    );
    const recall = recallOf(...log);
    expect(recall.ids).toHaveLength(50);
    expect(trialsOf(recall).map(({ correct }) => correct)).toEqual(Array(TRIALS_KEPT.inAll).fill(true));
  });

  it('keeps the latest trials of a topic that was left, in one batch as bit by bit', () => {
    const trials = (topic, count, from) =>
      Array.from({ length: count }, (_, index) =>
        anAnswer(`${topic}-${index % 50}`, index % 7 > 0, START + (from + Math.floor(index / 50)) * 86_400_000),
      );
    const log = [...trials('left', 150, 0), ...trials('busy', TRIALS_KEPT.inAll + 100, 3)];
    const whole = recallOf(...log);
    const kept = [...log.slice(50, 150), ...log.slice(-TRIALS_KEPT.inAll)];
    expect(trialsOf(whole).map(({ place, correct }) => [whole.ids[place], correct])).toEqual(
      kept.map(({ questionId, correct }) => [questionId, correct]),
    );
    const last = log.splice(-120);
    expect(last.reduce((recall, answer) => addToRecall(recall, [answer]), recallOf(...log))).toEqual(whole);
  });

  it.each([
    ['a cut trace', ({ traces }) => ({ traces: traces.slice(1) })],
    ['a cut trial', ({ trials }) => ({ trials: trials.slice(1) })],
    ['something other than a number', ({ traces }) => ({ traces: traces.with(0, null) })],
  ])('rejects a stored summary with %s', (_, damage) => {
    const recall = recallOf(anAnswer('q0', true, '2027-01-05T10:00'));
    expect(v.is(Recall, { ...recall, ...damage(recall) })).toBe(false);
  });
});

describe("a question's history", () => {
  it('has one result for each study day, and remembers how the day began', () => {
    const recall = recallOf(
      anAnswer('q0', false, '2027-01-02T10:00'),
      anAnswer('q0', true, '2027-01-02T22:00'),
      anAnswer('q0', true, '2027-01-05T10:00', 'exam'),
    );
    expect(historyOn('2027-01-05', recall)).toMatchObject({
      atDawn: { record: 0b10, daysSince: 3 },
      now: { record: 0b101, daysSince: 0 },
      today: 'exam',
    });
    expect(historyOn('2027-01-07', recall)).toMatchObject({ atDawn: { record: 0b101, daysSince: 2 }, today: null });
  });

  it.each([
    ['2026-12-19', NO_PAST],
    ['2026-12-20', { record: 0b10, daysSince: 0 }],
    ['2026-12-29', { record: 0b10, daysSince: 9 }],
    ['2027-01-04', { record: 0b101, daysSince: 2 }],
    ['2027-01-09', { record: 0b1011, daysSince: 4 }],
  ])('can be read as it stood on %s', (day, past) => {
    const days = ['2026-12-20', '2027-01-02', '2027-01-05'];
    const { traces } = recallOf(...days.map((on, index) => anAnswer('q0', index > 0, `${on}T10:00`)));
    expect(pastOn(traceAt(traces, 0), dayNumber(day))).toEqual(past);
  });

  it('counts the day as missed when a right answer is followed by a wrong one', () => {
    const recall = recallOf(anAnswer('q0', true, '2027-01-05T10:00'), anAnswer('q0', false, '2027-01-05T10:30'));
    expect(historyOn('2027-01-06', recall).now.record).toBe(0b10);
  });

  it('takes a sitting that crosses 04:00 as one trial, though the repeat is work of the new day', () => {
    const recall = recallOf(anAnswer('q0', true, '2027-01-05T03:50'), anAnswer('q0', true, '2027-01-05T04:10'));
    expect(trialsOf(recall)).toHaveLength(1);
    expect(historyOn('2027-01-05', recall)).toMatchObject({ now: { record: 0b11 }, today: 'practice' });
  });

  it('notices an answer given after the clock was set back, but takes no evidence from it', () => {
    const recall = recallOf(anAnswer('q0', true, '2028-01-05T10:00'), anAnswer('q0', true, '2027-01-05T10:00'));
    expect(trialsOf(recall)).toHaveLength(1);
    expect(historyOn('2027-01-05', recall)).toMatchObject({ atDawn: { daysSince: 30 }, today: 'practice' });
  });

  it('starts again from a miss when the right answer has been corrected', () => {
    const recall = recallOf(anAnswer('q0', true, '2027-01-02T10:00'), anAnswer('q0', true, '2027-01-03T10:00'));
    const corrected = indexBank([aQuestion('q0', { correctIndex: 1 })]);
    expect(historyOn('2027-01-05', recall, corrected).now).toEqual({ record: 0b10, daysSince: 2 });
  });
});
