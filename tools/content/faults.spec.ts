import { mkdirSync, mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { describe, expect, it, onTestFinished } from 'vitest';
import { aQuestion } from '../../src/testing/builders';
import { contentFaults } from './faults';
import { falseTricks, guessingScores, nearRepeats } from './giveaways';
import { misspellings, topicProse } from './spelling';

const COLOURS = ['Rojo.', 'Azul.', 'Gris.'];
/** Three questions that give nothing away, each changed by `plant`. */
const questionsWith = (plant = (_index) => ({})) =>
  ['casco', 'guante', 'chaleco'].map((thing, index) =>
    aQuestion(`q${index}`, {
      text: `¿Cómo es el ${thing}?`,
      options: COLOURS,
      correctIndex: index,
      explanation: `Así es el ${thing}.`,
      ...plant(index),
    }),
  );
const sourceOf = (own, lessonMarkdown = '## Trampas habituales', folder = 'topic-0') => ({
  test: 'specific',
  folder,
  topic: { id: 'topic-0', title: 'Colores', order: 1, lessonMarkdown },
  own,
  shared: [],
});
const bankOf = (questions, lesson) => ({
  topics: [sourceOf(questions, lesson)],
  signs: { families: [], drill: [] },
  glossary: { terms: [], synonyms: [] },
});

describe('the guessing check', () => {
  const worded = (right, wrong) => (key) => ({
    options: COLOURS.map((colour, index) => (index === key ? right : (wrong ?? colour))),
  });

  it('finds only chance in a fair bank', () => {
    for (const [, score] of guessingScores(questionsWith())) expect(score).toBeCloseTo(1 / 3);
  });

  it.each([
    ['longest', worded('Amarillo claro.')],
    ['shortest', worded('No.')],
    ['without absolutes', worded('Verde.', 'Únicamente rojo.')],
    ['hedged', worded('Rojo, salvo de noche.')],
    ['echoing the question', worded('Es el rojo.')],
  ])('catches a bank that "%s" always wins', (name, plant) => {
    expect(guessingScores(questionsWith(plant))).toContainEqual([name, 1]);
  });
});

describe('the check for false tricks', () => {
  const withOption = (option, timesRight) =>
    Array.from({ length: 40 }, (_, index) =>
      aQuestion(`q${index}`, {
        options: [option, `A${index}.`, `B${index}.`],
        correctIndex: index < timesRight ? 0 : 1,
      }),
    );

  it('names a word and an opening that are nearly always wrong', () => {
    expect(falseTricks(withOption('No, salvo de noche.', 4))).toEqual(
      expect.arrayContaining([
        'the opening "no salvo" is right 4 times in 40',
        'the word "salvo" is right 4 times in 40',
      ]),
    );
  });

  it("lets them pass once they are sometimes the key, and lets off the exam's own absolutes", () => {
    expect(falseTricks([...withOption('No, salvo de noche.', 5), ...withOption('Únicamente.', 0)])).toEqual([]);
  });
});

describe('the repeat check', () => {
  const original = aQuestion('q0', { text: '¿Qué indica esta señal al conductor de una moto?', imageAsset: 'a.svg' });

  it.each([
    ['nearly the same words', { text: '¿Qué indica la señal al conductor de una moto?' }, true],
    ['the options in another order', { options: ['No.', 'Sí.', 'A veces.'], correctIndex: 1 }, true],
    ['the same explanation', { text: '¿Dónde se aparca?', explanation: original.explanation }, true],
    ['the same words about another picture', { imageAsset: 'b.svg' }, false],
    ['another question about the same picture', { text: '¿Dónde se aparca?' }, false],
  ])('takes %s (%j) for a repeat: %s', (_, changes, repeats) => {
    const other = { ...original, id: 'q1', explanation: 'Otra.', ...changes };
    expect(nearRepeats([original, other])).toEqual(repeats ? ['q1 repeats q0'] : []);
  });
});

describe('the spelling check', () => {
  it("reads every text, and lets codes, units, picture names and the topic's own words pass", () => {
    const root = mkdtempSync(join(tmpdir(), 'spelling-'));
    onTestFinished(() => rmSync(root, { recursive: true }));
    mkdirSync(join(root, 'topics/topic-0'), { recursive: true });
    writeFileSync(join(root, 'topics/topic-0/words.txt'), 'aquaplaning\n');
    const question = aQuestion('q0', {
      text: '¿Qué vehiculo pasa la ITV?',
      options: ['A 50 km/h.', 'Con la R-407a.', 'Sin kasco.'],
      explanation: 'Aquaplaning en la calsada.',
      imageAlt: 'Un semaforo.',
    });
    expect(
      misspellings([
        topicProse(sourceOf([question], 'La belocidad. ![Moto](img/xyzw.svg)', join(root, 'topics/topic-0'))),
      ]),
    ).toEqual(['belocidad', 'vehiculo', 'kasco', 'calsada', 'semaforo'].map((word) => `topic-0: ${word}`));
  });
});

describe("a bank's faults", () => {
  it('are none in a fair bank', () => {
    expect(contentFaults(bankOf(questionsWith()))).toEqual([]);
  });

  it('include each kind that is planted', () => {
    const explanations = ['Es la opción B.', 'Vale la primera respuesta.', 'Vea www.example.com.'];
    const questions = questionsWith((index) => ({
      options: ['Rojo oscuro.', 'Azul.', 'Gris.'],
      correctIndex: 0,
      explanation: explanations[index],
    }));
    expect(contentFaults(bankOf([...questions, { ...questions[0], id: 'q3' }], 'El kasco.'))).toEqual(
      expect.arrayContaining([
        'q3 repeats q0',
        'specific test: guessing "longest" scores 100%',
        "q0 refers to an option's letter or position",
        "q1 refers to an option's letter or position",
        'q2 has a web address',
        'unknown word in topic-0: kasco',
      ]),
    );
  });
});
