import * as fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { aQuestion } from '../../../testing/builders';
import { highlighted } from './highlight';
import { questionEntries, sectionEntries, signEntries, termEntries } from './search-entries';
import { SearchIndex } from './search-index';
import { lessonSentences } from './sentences';

const lesson = (id, lessonMarkdown) => ({ id, title: 'Tema', order: 1, lessonMarkdown });
const SLEEP = 'Descansa cada **dos horas**.\n\nEl café no basta.';
const shared = aQuestion('casco-001', { text: '¿Hay que abrochar el casco?' });
const specific = {
  test: 'specific',
  lessons: [
    lesson('estado', `Introducción.\n\n## Sueño\n\n${SLEEP}\n`),
    lesson(
      'luces',
      '## Alumbrado\n\n| Luz | Uso |\n| --- | --- |\n| Luz de cruce | Siempre |\n\n![Un faro](img/a.svg)\n',
    ),
  ],
  questions: [
    shared,
    aQuestion('via-001', { text: 'En ese caso, ¿qué velocidad se permite en el arcén?' }),
    aQuestion('luces-001', { topicId: 'luces', lessonSection: 'Alumbrado', explanation: 'Cambia la bombilla.' }),
  ],
};
const common = {
  test: 'common',
  lessons: [lesson('fatiga', `## El sueño\n\nAtención.\n\n${SLEEP}\n\nNunca en marcha.\n\n## Glorietas\n\nCede.\n`)],
  questions: [shared],
};
const aSign = (code, name, look = '') => ({ id: code, code, name, meaning: 'Un aviso.', look, nicknames: [] });
const alike = (...wordings) => ({ typed: wordings, finds: wordings });

const index = new SearchIndex();
for (const line of [
  alike('rotonda', 'glorieta'),
  alike('luces cortas', 'luz de cruce'),
  { typed: ['birra'], finds: ['café'] },
  { typed: ['arcén'], finds: ['cuneta'] },
]) {
  index.addSynonyms(line);
}
for (const entry of [
  ...questionEntries([specific, common]),
  ...sectionEntries([specific, common]),
  ...signEntries([
    {
      title: 'Otras',
      signs: [
        aSign('R-100', 'Circulación prohibida', 'Círculo blanco con borde rojo.'),
        aSign('R-101', 'Entrada prohibida', 'Círculo rojo con borde blanco.'),
        aSign('P-1a', 'Por la derecha'),
        aSign('P-1', 'Prioridad'),
      ],
    },
  ]),
  ...termEntries([{ name: 'Arcén', meaning: 'Franja lateral.', wordings: [], except: [] }]),
]) {
  index.add(entry);
}
const found = (typed, heldBack) => index.find(typed, heldBack).hits.map(({ entry }) => entry.id);

describe('search', () => {
  it.each([
    ['ARCEN', ['Arcén', 'via-001']],
    ['arcenes', ['Arcén', 'via-001']],
    ['¿qué es el arcén?', ['Arcén', 'via-001']],
    ['r101', ['R-101']],
    ['R 101', ['R-101']],
    ['r105', []],
    ['p-1', ['P-1']],
    ['veloc', ['via-001']],
    ['belozidad', ['via-001']],
    ['csaco', ['casco-001']],
    ['abrochado', ['casco-001']],
    ['rotonda', ['fatiga']],
    ['rotonda ve', ['fatiga']],
    ['roton', ['fatiga']],
    ['rotnda', ['fatiga']],
    ['luces cortas', ['luces']],
    ['birra', ['fatiga']],
    ['cuneta', []],
    ['circulo rojo', ['R-101', 'R-100']],
    ['circulo blanco', ['R-100', 'R-101']],
    ['circular', ['R-100']],
    ['q pasa si no me abrocho el casco', ['casco-001']],
    ['cuándo zzqx', []],
    ['de la', []],
    ['', []],
  ])('for "%s" finds %j', (typed, ids) => {
    expect(found(typed)).toEqual(ids);
  });

  it('needs only some of the words, and says when much is missing', () => {
    expect(found('casco espacial')).toEqual(['casco-001']);
    expect(['casco espacial', 'abrochar casco', 'nave espacial'].map((typed) => index.find(typed).isPartial)).toEqual([
      true,
      false,
      false,
    ]);
  });

  it('finds a section by the explanation of one of its questions, unless that is held back', () => {
    expect(found('bombilla').toSorted()).toEqual(['luces', 'luces-001']);
    expect(found('bombilla', ['luces-001'])).toEqual([]);
  });

  it.each([
    ['sueño cafe', ['El café no basta.']],
    ['cada cuantas horas descanso', ['Descansa cada dos horas.']],
    ['luces cortas', ['Luz de cruce · Uso: Siempre']],
  ])('answers "%s" with %j', (typed, sentences) => {
    expect(index.find(typed).hits[0].answer()).toEqual(sentences);
  });

  it('reads no more of a query than its limit', () => {
    expect(found(`casco ${'x'.repeat(17_000)} arcén`)).toEqual(['casco-001']);
  });

  it('leaves out the questions that are held back', () => {
    expect(found('arcén', ['via-001'])).toEqual(['Arcén']);
  });

  it('takes any text, and highlights without changing it', async () => {
    const anyText = fc.oneof(fc.string({ unit: 'binary' }), fc.constantFrom('constructor', '__proto__', '(.*', 'r-'));
    const holds = (typed) => {
      index.find(typed);
      expect(
        highlighted(`${typed} arcén`, ['arcen'])
          .map(({ text }) => text)
          .join(''),
      ).toBe(`${typed} arcén`);
    };
    await fc.assert(fc.property(anyText, holds), { seed: 1 });
  });
});

describe('what is searched', () => {
  const listed = (entries) => [...entries].map(({ id, title, tests }) => `${id}: ${title} (${tests})`);

  it('has an included section once, for both tests', () => {
    expect(listed(sectionEntries([specific, common]))).toEqual([
      'luces: Alumbrado (specific)',
      'fatiga: El sueño (specific,common)',
      'fatiga: Glorietas (common)',
    ]);
    expect(listed(sectionEntries([specific]))).toEqual(['estado: Sueño (specific)', 'luces: Alumbrado (specific)']);
  });

  it('has a shared question once, for both tests', () => {
    expect([...questionEntries([specific, common])].map(({ tests }) => tests)).toEqual([
      ['specific', 'common'],
      ['specific'],
      ['specific'],
    ]);
  });

  it('has no Markdown', () => {
    expect(
      lessonSentences('> **Ojo:** mira.\n\n- Uno\n- Dos\n\n| A | B |\n| - | - |\n| 1 | 2 |\n\n![Un faro](a)'),
    ).toEqual({
      sentences: ['Ojo: mira.', 'Uno', 'Dos', '1 · B: 2'],
      captions: ['Un faro'],
    });
  });
});
