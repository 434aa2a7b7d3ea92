/** A word of a text, and where it is. */
export interface Word {
  readonly spelling: string;
  readonly start: number;
  readonly end: number;
}

/**
 * A code (`R-104`, `r 104`, `M-4.3`), a figure (`0,25`, `1.000`), `km/h`, or a plain word. A figure ends at its last digit,
 * so "125cc" is two words.
 */
const WORD =
  /(?:\p{L}-?|[prsv] )\d+(?:\.\d+)*\p{L}?(?![\p{L}\d])|\d+(?:[,.]\d+)*|km\/h|[\p{L}\p{M}][\p{L}\p{M}\p{N}]*/giu;

/** Without capitals or accents. */
export const folded = (text: string): string => text.normalize('NFKD').replace(/\p{M}/gu, '').toLowerCase();

/** The same few thousand words come up again and again, and working on each anew would be most of a search's cost. */
export function remembered(work: (word: string) => string): (word: string) => string {
  const results = new Map<string, string>();
  return (word) => {
    let result = results.get(word);
    if (result === undefined) results.set(word, (result = work(word)));
    return result;
  };
}

/** One spelling for all the ways to type a word: "R-104" gives `r104`, "1.000" gives `1000` and "0.25" gives `0,25`. */
const spellingOf = remembered((word) =>
  folded(word)
    .replace(/[- /]/, '')
    .replace(/^[1-9]\d*(\.\d{3})+$/, (figure) => figure.replaceAll('.', ''))
    .replaceAll('.', ','),
);

export const spellingsIn = (text: string): string[] => (text.match(WORD) ?? []).map(spellingOf);

export const wordsIn = (text: string): Word[] =>
  [...text.matchAll(WORD)].map(({ 0: word, index }) => ({
    spelling: spellingOf(word),
    start: index,
    end: index + word.length,
  }));

/** What a spelling shares with its plural: "arcen" and "arcenes" give `arcen`, and "luz" and "luces" give `luc`. */
export const singularOf = (spelling: string): string => spelling.replace(/^(\D{3,}?)[es]+$/, '$1').replace(/z$/, 'c');

export const singularsIn = (text: string): string[] => spellingsIn(text).map(singularOf);

/** Words that say nothing of what is sought, with the shorthand of text messages. */
export const FILLERS: ReadonlySet<string> = new Set(
  spellingsIn(`a al algo algun alguna alguno aqui asi aunque bien con cosa cosas cual cuales
    d de debe deben deberia debes debo decir del e el ella ello en entonces era eres es esa esas ese eso esos esta
    estan estar estas este esto estos estoy exactamente favor ha hace hacen han has hay he hola ir k
    la las le les lo los me mi mis mio muy nos o os para pa pero poder podria por porque pq pueda puede pueden puedes puedo
    pues q que quiere quiero saber se sea ser si significa significan significado sirve sirven son soy su sus tal tambien
    tb te tener tenga tengo tiene tienen tienes tu tus un una unas uno unos va vas van voy xq y ya yo`),
);
