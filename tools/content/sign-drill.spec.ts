import { mkdirSync, mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { describe, expect, it, onTestFinished } from 'vitest';
import { stringify } from 'yaml';
import { drillBank } from '../../src/app/models/signs/drill';
import { signsOf } from '../../src/app/models/signs/sign';
import { falseTricks, guessingScores } from './giveaways';
import { readSigns } from './read-signs';

const written = (code, like, changes = {}) => ({
  code,
  name: `Señal ${code}`,
  meaning: 'Lo que obliga a hacer la señal.',
  look: 'Un círculo de borde rojo.',
  answer: `Respuesta de ${code}.`,
  like,
  ...changes,
});

/** Three signs that are like each other, the first with `changes`. */
function read(changes = {}, neverTogether = []) {
  const root = mkdtempSync(join(tmpdir(), 'signs-'));
  onTestFinished(() => rmSync(root, { recursive: true }));
  const signs = [
    written('R-1', ['R-3', 'R-2'], changes),
    written('R-2', [changes.id ?? 'R-1', 'R-3']),
    written('R-3', [changes.id ?? 'R-1', 'R-2']),
  ];
  mkdirSync(join(root, 'signs'));
  writeFileSync(join(root, 'signs/prioridad.yaml'), stringify({ title: 'Prioridad', order: 1, signs }));
  writeFileSync(join(root, 'signs/never-together.yaml'), stringify(neverTogether));
  return readSigns(root, () => undefined);
}

describe('the build of the sign drill', () => {
  it('asks each sign among the answers of the two that it is like', () => {
    const options = ['Respuesta de R-1.', 'Respuesta de R-2.', 'Respuesta de R-3.'];
    expect(read().drill).toEqual([
      { signId: 'R-1', options, correctIndex: 0, source: 'Señal R-1' },
      { signId: 'R-2', options, correctIndex: 1, source: 'Señal R-2' },
      { signId: 'R-3', options, correctIndex: 2, source: 'Señal R-3' },
    ]);
  });

  it('gives no code to a sign that has none in law', () => {
    const { families } = read({ id: 'luz-roja', code: undefined, picture: 'light-red' });
    expect(families[0].signs[0]).toMatchObject({ id: 'luz-roja', code: null, imageAsset: 'img/light-red.svg' });
  });

  it.each([
    ['a sign that is like itself', { like: ['R-1', 'R-2'] }, [], 'sign R-1: "like" must name two other signs'],
    ['an unknown look-alike', { like: ['R-9', 'R-2'] }, [], 'sign R-1: "like" must name two other signs'],
    ['two equal options', { answer: 'Respuesta de R-2.' }, [], 'each with its own answer'],
    ['a repeated code', { code: 'R-2' }, [], 'sign R-2: this id is already in use'],
    ['an id that looks like a code', { id: 'L-1' }, [], 'signs.0.id'],
    ['a wrong option that means the same as the key', {}, [['R-1', 'R-2']], 'R-1 and R-2 must never be options'],
    ['two wrong options that mean the same', {}, [['R-2', 'R-3']], 'sign R-1: R-3 and R-2 must never be options'],
    ['a misspelt sign among those kept apart', {}, [['R-1', 'R-22']], 'there is no sign "R-22"'],
  ])('refuses %s', (_, changes, neverTogether, problem) => {
    expect(() => read(changes, neverTogether)).toThrow(problem);
  });
});

describe('the sign drill that ships', () => {
  const { families, drill } = readSigns('content', () => undefined);
  const { questions } = drillBank(families, drill);

  it('has a question for each of at least 400 signs, no two of which are drawn or described alike', () => {
    const signs = signsOf(families);
    expect(signs.length).toBeGreaterThanOrEqual(400);
    expect(questions.map(({ signId }) => signId)).toEqual(signs.map(({ id }) => id));
    expect(new Set(signs.map(({ imageAsset }) => imageAsset)).size).toBe(signs.length);
    expect(new Set(signs.map(({ look }) => look)).size).toBe(signs.length);
  });

  it('cannot be answered by the length or the wording of its options', () => {
    expect(guessingScores(questions).filter(([, score]) => score > 0.38)).toEqual([]);
    expect(falseTricks(questions)).toEqual([]);
  });
});
