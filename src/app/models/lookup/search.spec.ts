import * as fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { aQuestion } from '../../../testing/builders';
import { excerpt, highlighted } from './excerpt';
import { questionEntries, sectionEntries, signEntries, termEntries } from './search-entries';
import { SearchIndex } from './search-index';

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
  questions: [shared, aQuestion('via-001', { text: 'En ese caso, ¿qué velocidad se permite en el arcén?' })],
};
const common = {
  test: 'common',
  lessons: [lesson('fatiga', `## El sueño\n\nAtención.\n\n${SLEEP}\n\nNunca en marcha.\n\n## Glorietas\n\nCede.\n`)],
  questions: [shared],
};
const aSign = (code, name) => ({ id: code, code, name, meaning: 'Un aviso.', imageAsset: '' });

const index = new SearchIndex([
  ['rotonda', 'glorieta'],
  ['luces cortas', 'luz de cruce'],
]);
for (const entry of [
  ...questionEntries([specific, common]),
  ...sectionEntries([specific, common]),
  ...signEntries([aSign('R-104', 'Entrada prohibida'), aSign('P-1a', 'Por la derecha'), aSign('P-1', 'Prioridad')]),
  ...termEntries([{ name: 'Arcén', meaning: 'Franja lateral.', wordings: [], except: [] }]),
]) {
  index.add(entry);
}
const found = (typed, heldBack) =>
  index.find(typed, heldBack).groups.flatMap(({ hits }) => hits.map(({ entry }) => entry.id));

describe('search', () => {
  it.each([
    ['ARCEN', ['Arcén', 'via-001']],
    ['arcenes', ['Arcén', 'via-001']],
    ['¿qué es el arcén?', ['Arcén', 'via-001']],
    ['r104', ['R-104']],
    ['señal R 104', ['R-104']],
    ['r105', []],
    ['p-1', ['P-1', 'P-1a']],
    ['veloc', ['via-001']],
    ['belozidad', ['via-001']],
    ['csaco', ['casco-001']],
    ['casco', ['casco-001']],
    ['rotonda', ['fatiga']],
    ['roton', ['fatiga']],
    ['rotnda', ['fatiga']],
    ['luces cortas', ['luces']],
    ['velocidad en el arcén', ['via-001']],
    ['de la', []],
    ['', []],
  ])('for "%s" finds %j', (typed, ids) => {
    expect(found(typed)).toEqual(ids);
  });

  it('falls back on some of the words, and says so', () => {
    expect(found('casco espacial')).toEqual(['casco-001']);
    expect(['casco espacial', 'abrochar casco', 'nave espacial'].map((typed) => index.find(typed).isPartial)).toEqual([
      true,
      false,
      false,
    ]);
  });

  it('leaves out the questions that are held back', () => {
    expect(found('arcén', ['via-001'])).toEqual(['Arcén']);
  });

  it('takes any text, and highlights without changing it', () => {
    const anyText = fc.oneof(fc.string({ unit: 'binary' }), fc.constantFrom('constructor', '__proto__', '(.*', 'r-'));
    const holds = (typed) => {
      index.find(typed);
      expect(
        highlighted(`${typed} arcén`, ['arcen'])
          .map(({ text }) => text)
          .join(''),
      ).toBe(`${typed} arcén`);
    };
    fc.assert(fc.property(anyText, holds), { seed: 1 });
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
    expect(questionEntries([specific, common]).map(({ tests }) => tests)).toEqual([
      ['specific', 'common'],
      ['specific'],
    ]);
  });

  it('has no Markdown', () => {
    expect([...sectionEntries([specific])].map(({ body }) => body)).toEqual([
      'Descansa cada dos horas. El café no basta.',
      'Luz · Uso; Luz de cruce · Siempre; Un faro.',
    ]);
  });
});

describe('an excerpt', () => {
  it('comes from where the sought words are together, in whole words', () => {
    const padding = 'palabra '.repeat(30);
    expect(excerpt(`casco ${padding}casco abrochado ${padding}`, ['casco', 'abrochado'])).toMatch(
      /^…(palabra )+casco abrochado( palabra)+…$/,
    );
    expect(excerpt('Un texto corto.', ['casco'])).toBe('Un texto corto.');
  });
});
