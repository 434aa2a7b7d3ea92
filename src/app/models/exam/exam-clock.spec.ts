import { describe, expect, it } from 'vitest';
import { createAttempt, noteTime } from './exam';
import { clockAction } from './exam-clock';

const at = (time) => new Date(`2027-01-05T${time}`);
const started = createAttempt('e', 'specific', ['q0'], at('10:00'));
const attempt = noteTime(started, at('10:05'), 0);
const reading = (time, seconds = 0, of = attempt) => ({ attempt: of, now: at(time), steadyMs: seconds * 1000 });
const note = (seconds) => ({ kind: 'note-time', setBackMs: seconds * 1000 });

describe('the first reading after a kill, with 10:05 noted', () => {
  it.each([
    ['10:05:29', { kind: 'none' }],
    ['10:05:30', note(0)],
    ['10:04:58', { kind: 'none' }],
    ['10:04:57', note(3)],
    ['10:19:59', note(0)],
    ['10:20:00', { kind: 'expire' }],
  ])('at %s', (time, action) => {
    expect(clockAction(reading(time))).toEqual(action);
  });

  it('gives the common test its thirty minutes', () => {
    const common = createAttempt('c', 'common', ['q0'], at('10:00'));
    expect(['10:29:59', '10:30'].map((time) => clockAction(reading(time, 0, common)).kind)).toEqual([
      'note-time',
      'expire',
    ]);
  });
});

describe('a later reading', () => {
  const previous = reading('10:05:20', 100);

  it('counts the steady time that has passed into how far the clock was set back', () => {
    expect(clockAction(reading('10:05:10', 160), previous)).toEqual(note(70));
  });

  it('takes a steady counter that stood still during sleep for no fault', () => {
    expect(clockAction(reading('10:15', 101), previous)).toEqual(note(0));
  });

  it('does not count the same step back twice, once the deadline has moved', () => {
    const moved = noteTime(attempt, at('10:01'), 260_000);
    expect(clockAction(reading('10:01:01', 101, moved), previous)).toEqual({ kind: 'none' });
  });

  it('ignores a reading of another attempt', () => {
    expect(clockAction(reading('10:05:10', 160, { ...attempt, id: 'other' }), previous)).toEqual({ kind: 'none' });
  });
});
