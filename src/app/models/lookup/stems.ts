import { stemmer } from '@orama/stemmers/spanish';
import { FILLERS, remembered, singularOf, spellingsIn } from './words';

/** The stemmer would join each of these to an unrelated word: "círculo" to "circular", "seguro" to "seguridad". */
const KEPT_APART: ReadonlySet<string> = new Set(
  spellingsIn(`adelante barro calzado cámara casa círculo como copo cruz cuadro larga libro mando marco mediana modo pared
    partido paso plazo puerto punta rayo seguro sentido sueño tarde`),
);

/** From two up: "uno" is more often an article. */
const NUMBERS = spellingsIn(
  'dos tres cuatro cinco seis siete ocho nueve diez once doce trece catorce quince dieciséis diecisiete dieciocho',
);

/** Too short for the stemmer to take an ending from: "vías", "años". */
const SHORT_WORD = 4;

/**
 * What the forms of a word have in common: "frenar", "frenada" and "frenos" give `fren`. Learners leave accents out, so it
 * works on spellings without them, and puts back the one that the stemmer needs.
 */
export const stemOf = remembered((spelling) => {
  if (FILLERS.has(spelling)) return `(${spelling})`;
  if (/\d/.test(spelling)) return spelling;
  if (NUMBERS.includes(spelling)) return String(NUMBERS.indexOf(spelling) + 2);
  const apart = [spelling, spelling.replace(/s$/, '')].find((word) => KEPT_APART.has(word));
  if (apart) return `=${apart}`;
  const word = spelling.length > SHORT_WORD ? spelling.replace(/cion$/, 'ción') : singularOf(spelling);
  return stemmer(word).replace(/z$/, 'c');
});

export const stemsIn = (text: string): string[] => spellingsIn(text).map(stemOf);

/** False for a filler's. */
export const isTelling = (stem: string): boolean => !stem.startsWith('(');

/** Words that most questions are put in. They only choose between results that the other words have found. */
const WEAK: ReadonlySet<string> = new Set(
  stemsIn(`cómo cuándo cuánto dónde quién hacer hago llevar poner pongo dar usar ver mucho más menos poco no ni todo otro mismo
    solo siempre bueno malo mejor normal dentro encima medio conducir conduzco pasar venir viene señal color forma`),
);
export const isWeak = (stem: string): boolean => WEAK.has(stem);

export const tellingStemsIn = (text: string): string[] => stemsIn(text).filter(isTelling);
