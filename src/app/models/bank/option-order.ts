import { sortedBy } from '../ordering';
import { fingerprint, type OptionIndex, type Question } from './question';

const ORDERS: readonly (readonly OptionIndex[])[] = [
  [0, 1, 2],
  [0, 2, 1],
  [1, 0, 2],
  [1, 2, 0],
  [2, 0, 1],
  [2, 1, 0],
];

/** Each stands at the place of its value. */
const NUMBER_WORDS =
  'cero un dos tres cuatro cinco seis siete ocho nueve diez once doce trece catorce quince dieciséis diecisiete dieciocho diecinueve veinte'.split(
    ' ',
  );
/** "1.000", "0,25" or "quince". */
const FIGURE = new RegExp(`\\d+(?:[.,]\\d+)*|\\b(?:${NUMBER_WORDS.join('|')})\\b`, 'g');
/** The number of something in the picture: "La 1", "En la posición 3". */
const LABEL = /\b(?:el|la|al|del)(?: \p{L}+)? (\d)(?![.,]?\d)/iu;

const valueOf = (figure: string): number =>
  NUMBER_WORDS.includes(figure) ? NUMBER_WORDS.indexOf(figure) : Number(figure.replaceAll('.', '').replace(',', '.'));

/** The first figure of each option, if the options are the same words but for their figures and plurals. */
function plainFigures({ options }: Question): number[] | undefined {
  const texts = options.map((option) => option.toLowerCase());
  const wordings = new Set(texts.map((text) => text.replace(FIGURE, '#').replace(/(?:e?s)+\b/g, '')));
  return wordings.size === 1 ? texts.map((text) => valueOf(text.match(FIGURE)?.[0] ?? '')) : undefined;
}

/** The number that each option points to in the picture. One that points to none ("Cualquiera") goes last. */
function pictureLabels({ options, imageAsset }: Question): number[] | undefined {
  const labels = options.map((option) => Number(LABEL.exec(option)?.[1] ?? Infinity));
  return imageAsset && labels.filter(Number.isFinite).length > 1 ? labels : undefined;
}

/**
 * The bank's indices of a question's options, in the order in which to show them. The same seed gives the same order.
 * They are shuffled, so that an answer is not learnt by its place, but numbered options and plain figures ascend.
 */
export function optionOrder(question: Question, seed: string): readonly OptionIndex[] {
  const order = ORDERS[fingerprint(seed + question.id) % ORDERS.length] ?? [];
  const ranks = plainFigures(question) ?? pictureLabels(question);
  return ranks ? sortedBy(order, (index) => ranks[index] ?? 0) : order;
}
