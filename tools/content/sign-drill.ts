import type { OptionIndex } from '../../src/app/models/bank/question';
import type { DrillEntry } from '../../src/app/models/signs/drill';
import type { Sign } from '../../src/app/models/signs/sign';
import { ContentError } from './content-error';

export interface DrilledSign {
  readonly sign: Sign;
  readonly answer: string;
  readonly source: string;
  /** By which a fault in it is named. */
  readonly place: string;
}

/** A question for each sign: its own answer and those of the two signs that it is like, in the catalogue's order. */
export function drillOf(signs: readonly DrilledSign[], neverTogether: readonly (readonly string[])[]): DrillEntry[] {
  return signs.map(({ sign, answer, source, place }) => {
    const ids = [sign.id, ...sign.like];
    const options = signs.filter((other) => ids.includes(other.sign.id)).map((other) => other.answer);
    const [a, b, c] = new Set(options);
    if (!a || !b || !c) throw new ContentError(place, '"like" must name two other signs, each with its own answer');
    const clash = neverTogether.map((group) => ids.filter((id) => group.includes(id))).find(({ length }) => length > 1);
    if (clash) throw new ContentError(place, `${clash.join(' and ')} must never be options together`);
    return { signId: sign.id, options: [a, b, c], correctIndex: options.indexOf(answer) as OptionIndex, source };
  });
}
