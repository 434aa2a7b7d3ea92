import { sortedBy } from '../ordering';
import { isForRiders, type Ranked } from './ranking';
import { stemsIn, tellingStemsIn } from './stems';

/** Besides having the words, a sentence gains by echoing the question that found its section, and by being for riders. */
const GAINS = { echo: 0.4, riders: 0.1 } as const;

/** The sentence or two of a result that answer best. */
export function answerOf({ entry: { kind, title, sentences }, shares, question }: Ranked): string[] {
  const shareByText = new Map([...shares].map(([{ text }, share]) => [text, share]));
  const shareIn = (text: string): number => shareByText.get(text) ?? 0;
  const asked = new Set(question ? tellingStemsIn(`${question.title} ${question.sentences[0]}`) : []);
  const echo = (sentence: string): number =>
    asked.size && new Set(stemsIn(sentence).filter((stem) => asked.has(stem))).size / asked.size;
  const worth = (sentence: string): number =>
    shareIn(sentence) + GAINS.echo * echo(sentence) + GAINS.riders * Number(isForRiders(sentence));
  const [first = ''] = sentences;
  const [best = first] = sortedBy(sentences, (sentence) => -worth(sentence));

  // A question gives its right answer, and some of its explanation if that is where the words are.
  if (kind === 'question') return best !== first && shareIn(best) > shareIn(title) ? [first, best] : [first];
  // A sentence that opens a list says nothing without an item.
  const place = sentences.indexOf(best);
  return sentences.slice(place, place + (best.endsWith(':') ? 2 : 1));
}
