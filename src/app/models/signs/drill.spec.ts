import { describe, expect, it } from 'vitest';
import { DRILL_ROUND, drillBank, drillId, drillRound, knownAmong } from './drill';
import { addToSignResults } from './sign-results';

const aSign = (id, changes = {}) => ({ id, name: 'Nombre', meaning: 'Significado.', like: [], ...changes });
const many = Array.from({ length: 30 }, (_, index) => aSign(`P-${index}`));
const few = [
  aSign('R-1', { like: ['R-2', 'P-0'], look: 'Un triángulo.', imageAsset: 'img/sign-r-1.svg' }),
  aSign('R-2'),
  aSign('R-3', { like: ['R-1', 'R-2'], isNew: true }),
  aSign('R-4'),
];
const families = [
  { id: 'peligro', signs: many },
  { id: 'prioridad', signs: few },
];
/** The results of these answers, given in this order. */
const after = (...answers) =>
  addToSignResults(
    {},
    answers.map(([id, correct]) => ({ questionId: drillId(id), correct })),
  );
const round = (scope, results = {}, random = () => 0) =>
  drillRound(families, { sign: null, family: null, ...scope }, results, random).map((id) => id.split(':')[1]);

describe('a round of the sign drill', () => {
  it('asks misses, then unseen signs, then known ones', () => {
    const results = after(['R-1', true], ['R-4', false], ['R-2', false]);
    expect(round({ family: 'prioridad' }, results)).toEqual(['R-4', 'R-2', 'R-3', 'R-1']);
  });

  it('goes through every sign before it repeats one that is known, and then starts with the oldest', () => {
    const rounds = [];
    for (let count = 0; count < 4; count++) {
      rounds.push(round({ family: 'peligro' }, after(...rounds.flat().map((id) => [id, true]))));
    }
    expect(new Set(rounds.slice(0, 3).flat()).size).toBe(many.length);
    expect(rounds[3]).toEqual(rounds[0]);
  });

  it('draws unseen signs by chance from the whole catalogue', () => {
    let next = 1;
    const asked = round({}, {}, () => (next -= 0.01));
    expect([asked.length, asked[0], asked.at(-1)]).toEqual([DRILL_ROUND, 'R-4', 'P-24']);
  });

  it('opens with the sign that is named, even if known, and goes on to its look-alikes both ways', () => {
    expect(round({ sign: 'R-1' }, after(['R-1', true], ['R-3', false]))).toEqual(['R-1', 'R-3', 'P-0', 'R-2']);
  });

  it.each([
    [{ family: 'nuevas' }, ['R-3']],
    [{ family: 'ninguna' }, []],
    [{ sign: 'R-99' }, []],
  ])('of %j asks %j', (scope, asked) => {
    expect(round(scope)).toEqual(asked);
  });

  it('ignores the result of a sign that has left the catalogue', () => {
    expect(round({ family: 'prioridad' }, after(['R-99', false]))).toEqual(['R-1', 'R-2', 'R-3', 'R-4']);
  });
});

it('a sign is known while its last answer was right', () => {
  expect(knownAmong(few, after(['R-1', false], ['R-2', true], ['R-1', true], ['R-2', false], ['P-0', true]))).toBe(1);
});

it("a sign's question shows its picture, described by its look alone", () => {
  const entry = { signId: 'R-1', options: ['Uno.', 'Dos.', 'Tres.'], correctIndex: 2, source: 'Señal R-1' };
  expect(drillBank(families, [entry]).byId.get('sign:R-1')).toMatchObject({
    imageAsset: 'img/sign-r-1.svg',
    imageAlt: 'Un triángulo.',
    correctIndex: 2,
    explanation: 'Nombre. Significado.',
  });
});
