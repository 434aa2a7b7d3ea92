import { expect, it } from 'vitest';
import { aBank } from '../../../testing/builders';
import { afterSitting, aLearner, planInput } from '../../../testing/plan-builders';
import { seeded } from '../../../testing/seeded';
import { bankWithout } from '../../models/bank/bank';
import { deckOf } from '../../models/card-state';
import { todaysPlan } from '../../models/plan/todays-plan';
import { PRACTICE_KINDS, sizeOf } from './practice-kinds';

it.each(['plan', 'mistakes'])('%s counts what a mock holds back, though that makes its round longer', (kind) => {
  const whole = aBank(40);
  const profile = afterSitting(aLearner(), whole.questions.slice(0, 16), '2027-01-04T09:00', { isRight: () => false });
  const sources = [whole, bankWithout(whole, ['q0', 'q1'])].map((bank) =>
    PRACTICE_KINDS[kind].open({
      params: new Map([['step', 'review']]),
      bank,
      scope: bank.questions,
      state: () => ({ deck: deckOf(profile.cardStates, bank) }),
      plan: () => todaysPlan(planInput(whole, profile, '2027-01-05T09:00')),
      random: seeded(1),
    }),
  );
  expect(sources.map((source) => source.remaining([]))).toEqual([8, 14]);
  expect(sources.map(sizeOf)).toEqual([16, 14]);
});
