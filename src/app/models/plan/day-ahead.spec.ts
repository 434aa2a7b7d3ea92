import { expect, it } from 'vitest';
import { NO_WORK } from './daily-work';
import { dayAhead } from './day-ahead';

const work = { reviews: 3, fresh: 2 };
const aPlan = (queue = [], mockExams = []) => ({ queue, mockExams });

it.each([
  ['work and no plan', { work }, 'Para hoy', 5, { kind: 'smart' }],
  ['questions and a mock', { work, plan: aPlan(['q0'], ['common']) }, 'Para hoy', 5, { kind: 'plan' }],
  ['only a mock', { work, plan: aPlan([], ['common']) }, 'Para hoy', 5, { kind: 'mock', test: 'common' }],
  ['a running exam', { work, isExamRunning: true }, 'Para hoy', 5, { kind: 'running-exam' }],
  ['the plan done', { work: NO_WORK, plan: aPlan() }, 'Hecho por hoy', 0, null],
  ['nothing due', { work: NO_WORK }, 'Todo al día', 0, null],
  ['no test to come', { work: null }, null, 0, null],
])('a day with %s', (_, day, heading, left, step) => expect(dayAhead(day)).toEqual({ heading, left, step }));
