import * as v from 'valibot';
import { describe, expect, it } from 'vitest';
import { aBank, anAnswer, profileWith } from '../../../testing/builders';
import { recordsOf } from '../../../testing/tab';
import { deckOf, dueCards } from '../card-state';
import { forecast } from '../figures/forecast';
import { Records } from '../profile/records';
import { daysSince } from '../history/history';
import { dayNumber } from './day';
import { streak } from '../figures/streak';
import { storableTime } from './wrong-clock';

const bank = aBank(30);
const answering = (count, at) => Array.from({ length: count }, (_, index) => anAnswer(`q${index}`, true, at));
const dueAt = (profile, at) => dueCards(deckOf(profile.cardStates, bank), new Date(at)).length;

describe('30 cards are due, and 10 are answered with the clock in 2031', () => {
  const log = [...answering(30, '2027-01-04T12:00'), ...answering(10, '2031-01-05T12:00')];

  it('two months after it is put right, all are due and there is no streak', () => {
    const profile = profileWith(log);
    expect(dueAt(profile, '2027-03-05T12:00')).toBe(30);
    expect(forecast(deckOf(profile.cardStates, bank), '2027-03-05')[0].due).toBe(30);
    expect(streak(profile.totals.days, new Date('2027-03-05T12:00'))).toBe(0);
  });

  it('the plan does not take them for just answered', () => {
    const { q0, q29 } = profileWith(log).totals.histories;
    expect([q0, q29].map((history) => daysSince(history, dayNumber('2027-03-05')))).toEqual([30, 60]);
  });

  it('answering them again gives them an ordinary schedule', () => {
    const profile = profileWith([...log, ...answering(30, '2027-01-05T12:00')]);
    expect([dueAt(profile, '2027-01-05T13:00'), dueAt(profile, '2027-01-20T12:00')]).toEqual([0, 30]);
    expect(streak(profile.totals.days, new Date('2027-01-05T13:00'))).toBe(2);
  });
});

it('a flight west does not make what was just answered due', () => {
  expect(dueAt(profileWith(answering(30, '2027-01-06T12:00')), '2027-01-05T10:00')).toBe(0);
});

it.each(['0001-01-01', '1899-12-31', '2199-12-31', '9999-12-31'])('a clock at %s saves what can be read', (day) => {
  const daily = Array.from({ length: 12 }, (_, index) => anAnswer('q0', true, `2027-01-${10 + index}T12:00`));
  const profile = profileWith([...daily, anAnswer('q0', true, storableTime(Date.parse(day)))]);
  expect(profile.cardStates.q0.intervalDays).toBe(365);
  expect(v.safeParse(Records, recordsOf(profile)).issues).toBeUndefined();
});
