import { indexBank, type WordedBank } from '../bank/bank';
import { fingerprint, type Question } from '../bank/question';
import { type Random, shuffled } from '../random';
import { familiesListed, lookAlikesOf, type Sign, type SignFamily, signsOf } from './sign';
import type { SignResults } from './sign-results';

export const DRILL_ROUND = 10;

/** What a sign's question adds to its entry in the catalogue. */
export interface DrillEntry extends Pick<Question, 'options' | 'correctIndex'> {
  readonly signId: string;
  readonly source: string;
}

/** One sign with its look-alikes, a family, or every sign if it names neither. */
export interface DrillScope {
  readonly sign: string | null;
  readonly family: string | null;
}

/** No test's question has a colon in its id. */
export const drillId = (signId: string): string => `sign:${signId}`;

/** Whether the sign's question was last answered right. Undefined if it was never asked. */
export const isKnown = ({ id }: Sign, results: SignResults): boolean | undefined => results[drillId(id)];

export const knownAmong = (signs: readonly Sign[], results: SignResults): number =>
  signs.filter((sign) => isKnown(sign, results)).length;

export function drillBank(families: readonly SignFamily[], entries: readonly DrillEntry[]): WordedBank {
  const signs = new Map(signsOf(families).map((sign) => [sign.id, sign]));
  return indexBank(
    entries.flatMap(({ signId, options, correctIndex, source }): Question | [] => {
      const sign = signs.get(signId);
      if (!sign) return [];
      return {
        id: drillId(signId),
        signId,
        topicId: '',
        lessonSection: '',
        frequent: false,
        text: '¿Qué indica esta señal?',
        imageAsset: sign.imageAsset,
        imageAlt: sign.look,
        options,
        correctIndex,
        key: fingerprint(options[correctIndex]),
        explanation: `${sign.name}. ${sign.meaning}`,
        sources: [source],
      };
    }),
  );
}

/** The misses, then the unseen signs by chance, then the known ones. The longest unasked of each kind go first. */
function mostNeededFirst(signs: readonly Sign[], results: SignResults, random: Random): string[] {
  const ids = new Set(signs.map(({ id }) => drillId(id)));
  const asked = Object.keys(results).filter((id) => ids.has(id));
  const unseen = [...ids].filter((id) => !(id in results));
  return [...asked.filter((id) => !results[id]), ...shuffled(unseen, random), ...asked.filter((id) => results[id])];
}

/** The ids of a round's questions. A sign that is named opens it, whatever is known of it. */
export function drillRound(
  families: readonly SignFamily[],
  scope: DrillScope,
  results: SignResults,
  random: Random,
): string[] {
  const all = signsOf(families);
  const round = (signs: readonly Sign[], first: readonly string[] = []): string[] =>
    [...first, ...mostNeededFirst(signs, results, random)].slice(0, DRILL_ROUND);

  if (scope.sign !== null) {
    const sign = all.find(({ id }) => id === scope.sign);
    return sign ? round(lookAlikesOf(sign, all), [drillId(sign.id)]) : [];
  }
  if (scope.family === null) return round(all);
  return round(familiesListed(families).find(({ id }) => id === scope.family)?.signs ?? []);
}
