import { expect, it } from 'vitest';
import { aBank, anAnswer, profileWith } from '../../../testing/builders';
import { deckOf } from '../card-state';
import { mistakesFixedOn, weekOf } from './small-wins';

const { cardStates, totals } = profileWith([
  ...['q0', 'q1', 'q2'].map((id) => anAnswer(id, false, '2027-01-03T10:00')),
  anAnswer('q0', true, '2027-01-05T03:00'),
  anAnswer('q1', true, '2027-01-05T10:00'),
  anAnswer('q3', true, '2027-01-05T10:00'),
  anAnswer('q4', false, '2027-01-05T10:01'),
  anAnswer('q4', true, '2027-01-05T10:02'),
]);

it.each(['2027-01-04', '2027-01-10'])('the week of %s runs from Monday, with its study days', (today) => {
  const week = weekOf(totals.days, today);
  expect([week[0].day, week.map(({ studied }) => Number(studied)).join('')]).toEqual(['2027-01-04', '1100000']);
});

it('counts the mistakes put right on this study day, whenever they were made', () => {
  expect(mistakesFixedOn('2027-01-05', deckOf(cardStates, aBank(5)))).toBe(2);
});

it('does not count a mistake put right with the clock years ahead', () => {
  const ahead = profileWith([anAnswer('q0', false, '2027-01-03T10:00'), anAnswer('q0', true, '2031-01-05T10:00')]);
  expect(mistakesFixedOn('2027-01-05', deckOf(ahead.cardStates, aBank(5)))).toBe(0);
});
