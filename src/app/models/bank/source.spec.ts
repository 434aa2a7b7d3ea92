import { describe, expect, it } from 'vitest';
import { citations, fallsUnder, SOURCE_PATTERN } from './source';

describe('sources', () => {
  it.each(['RGC art. 118.1.b', 'RGVeh art. 22 bis', 'LSV anexo II', 'LSV anexo II.15', 'Señal R-104'])(
    '"%s" is well written',
    (source) => expect(source).toMatch(SOURCE_PATTERN),
  );

  it.each([
    'RGC 118',
    'RGC art.118',
    'DGT art. 1',
    'LSV anexo 2',
    'Señal 104',
    'RGC art. 1, RGC art. 2',
    'RGC anexo I.5.4.1',
  ])('"%s" is not', (source) => expect(source).not.toMatch(SOURCE_PATTERN));

  it('are grouped under the full name of each norm', () => {
    expect(citations(['RGC art. 48', 'Señal R-301', 'RGC art. 50.1'])).toEqual([
      { norm: 'Reglamento General de Circulación', provisions: ['art. 48', 'art. 50.1'] },
      { norm: 'Catálogo oficial de señales de circulación', provisions: ['señal R-301'] },
    ]);
    expect(citations([])).toEqual([]);
  });

  it('name the catalogue of a road marking', () => {
    expect(citations(['RGC anexo I.M-4.3'])[0].provisions).toEqual(['anexo I, catálogo de marcas viales, M-4.3']);
  });

  it.each(['RGC', 'LSV', 'RGCond', 'RGVeh', 'ITV', 'Seguro', 'RSeguro', 'CP', 'V16'])('spell out %s', (norm) => {
    expect(`${norm} art. 1`).toMatch(SOURCE_PATTERN);
    expect(citations([`${norm} art. 1`])[0].norm).toMatch(/^(Reglamento|Ley|Real Decreto|Código) /);
  });

  it.each([
    ['RGC art. 11', 'RGC art. 11', true],
    ['RGC art. 11.2', 'RGC art. 11', true],
    ['RGC art. 118', 'RGC art. 11', false],
    ['RGC art. 11', 'RGC', true],
    ['RGCond art. 11', 'RGC', false],
  ])('%s falls under %s: %s', (source, provision, falls) => expect(fallsUnder(source, provision)).toBe(falls));
});
