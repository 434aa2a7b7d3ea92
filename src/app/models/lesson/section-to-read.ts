import { type Deck, isMistake } from '../card-state';
import { groupedBy } from '../ordering';
import type { QuestionEntry } from '../bank/question';

/** Fewer mistakes than this are cleared sooner by answering them again. */
const CLUSTER = 3;

export interface SectionToRead {
  readonly topicId: string;
  readonly section: string;
  readonly mistakes: number;
}

const sectionOf = ({ topicId, lessonSection }: QuestionEntry): string => `${topicId} ${lessonSection}`;

/**
 * Of the lesson sections in which a session has just missed something, the one behind the most pending mistakes among
 * `questions`, if they cluster in it. Earlier mistakes count too.
 */
export function sectionBehind(
  missed: readonly QuestionEntry[],
  questions: readonly QuestionEntry[],
  deck: Deck,
): SectionToRead | null {
  const sections = new Set(missed.map(sectionOf));
  const mistakes = questions.filter(
    (question) => sections.has(sectionOf(question)) && isMistake(deck.get(question.id)),
  );
  const [largest = []] = [...groupedBy(mistakes, sectionOf).values()].sort((a, b) => b.length - a.length);
  const [first] = largest;
  if (!first || largest.length < CLUSTER) return null;
  return { topicId: first.topicId, section: first.lessonSection, mistakes: largest.length };
}
