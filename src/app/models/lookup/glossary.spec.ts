import { describe, expect, it } from 'vitest';
import { Glossary } from './glossary';

const aTerm = (name, wordings = [name], except = []) => ({ name, meaning: '', wordings, except });
const glossary = new Glossary([
  aTerm('Ángulo muerto'),
  aTerm('Arcén'),
  aTerm('Calzada'),
  aTerm('Carril', []),
  aTerm('Detención'),
  aTerm('Distancia de detención'),
  aTerm('Luz de cruce', ['luz de cruce', 'corto alcance']),
  aTerm('Parada', ['la parada'], ['la parada del']),
]);

describe('the glossary', () => {
  it.each([
    ['Los ARCENES y la calzada.', ['ARCENES', 'calzada']],
    ['El arcén es el arcén.', ['arcén']],
    ['Las luces de cruce, o de corto alcance.', ['luces de cruce']],
    ['La distancia de detención no es una detención.', ['distancia de detención', 'detención']],
    ['En la parada del autobús, con la moto parada.', []],
    ['Se prohíbe la parada en el carril.', ['la parada']],
    ['Descalzada.', []],
  ])('in "%s" marks %j', (text, marked) => {
    expect(glossary.mentionsIn(text).map(({ start, end }) => text.slice(start, end))).toEqual(marked);
  });

  it("lists a question's terms once each, in an order that does not follow its options", () => {
    const options = ['Una detención.', 'El arcén o la calzada.', 'Nada.'];
    const namesOf = (options) => glossary.termsOf({ text: '¿Y la calzada?', options }).map(({ name }) => name);
    expect(namesOf(options)).toEqual(['Calzada', 'Arcén', 'Detención']);
    expect(namesOf(options.toReversed())).toEqual(namesOf(options));
  });

  it.each([
    ['¿Qué es el arcén?', ['El borde.', 'Un carril.', 'La calzada.'], []],
    ['El arcén es...', ['La franja lateral de la vía.', 'Un carril.', 'La calzada.'], ['Calzada']],
    ['La franja lateral de la vía es...', ['Arcén.', 'Calzada.', 'Mediana.'], []],
    [
      '¿Cuándo hay arcén?',
      ['Si la vía tiene franja lateral.', 'Si la franja lateral es ancha en la vía.', 'Nunca.'],
      ['Arcén'],
    ],
    ['¿Puedes ir por el arcén?', ['Solo en una avería.', 'Sí.', 'No, por la calzada.'], ['Arcén', 'Calzada']],
  ])('before "%s" is answered, with %j, explains only %j', (text, options, names) => {
    const defining = new Glossary([{ ...aTerm('Arcén'), meaning: 'Franja lateral de la vía.' }, aTerm('Calzada')]);
    expect(defining.termsBeforeAnswer({ text, options, correctIndex: 0 }).map(({ name }) => name)).toEqual(names);
  });

  it('files an accented initial under its plain letter', () => {
    expect(glossary.byInitial().map(({ initial, terms }) => initial + terms.length)).toEqual([
      'A2',
      'C2',
      'D2',
      'L1',
      'P1',
    ]);
  });
});
