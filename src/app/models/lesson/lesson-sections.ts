import { type Deck, isMistake } from '../card-state';
import { sortedBy } from '../ordering';
import type { QuestionEntry } from '../bank/question';

/** How many of its own questions a section offers. */
const OFFERED = 5;

export interface Section {
  /** Empty for the introduction. */
  readonly heading: string;
  /** With its heading. */
  readonly markdown: string;
}

/** A lesson's introduction, and then each `##` heading with its text. */
export const sectionsOf = (lessonMarkdown: string): Section[] =>
  lessonMarkdown.split(/^(?=## )/m).map((markdown) => ({ heading: /^## (.+)/.exec(markdown)?.[1] ?? '', markdown }));

/** A few of a section's questions: the missed, then the unseen (frequent first), then those answered longest ago. */
export function sectionQuestionIds(ofTopic: readonly QuestionEntry[], heading: string, deck: Deck): string[] {
  const rank = ({ id, frequent }: QuestionEntry): number => {
    const card = deck.get(id);
    if (!card) return frequent ? -2 : -1;
    return isMistake(card) ? -3 : Date.parse(card.lastAnsweredAt);
  };
  const own = ofTopic.filter(({ lessonSection }) => lessonSection === heading);
  return sortedBy(own, rank)
    .slice(0, OFFERED)
    .map(({ id }) => id);
}
