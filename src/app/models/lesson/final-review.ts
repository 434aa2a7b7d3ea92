import { type Deck, isMistake } from '../card-state';
import { readingSeconds, type Section, sectionsOf, wordCount } from './lesson-sections';
import { sortedBy, sum } from '../ordering';
import type { Goal } from '../plan/goal';
import type { QuestionEntry } from '../bank/question';
import type { TestId } from '../theory-test';
import type { Topic } from './topic';

/** The sections that close a lesson, in their order, each with the kind of call-out that belongs with it. */
export const CLOSING = {
  figures: { heading: 'Cifras para recordar', callOut: null },
  traps: { heading: 'Trampas habituales', callOut: 'Ojo' },
  changes: { heading: 'Qué ha cambiado', callOut: 'Novedad' },
} as const;

const MOST_MISSED = 10;

export interface TopicReview {
  readonly id: string;
  readonly title: string;
  readonly parts: readonly Section[];
  readonly minutes: number;
}

/** A call-out may lean on the text around it, so it is led by the heading that it stood under. */
const callOuts = (sections: readonly Section[], kind: string): string[] =>
  sections.flatMap(({ heading, markdown }) =>
    [...markdown.matchAll(new RegExp(`^> \\*\\*${kind}:\\*\\*(.*(?:\\n>.*)*)`, 'gm'))].map(
      ([, text]) => `> **${heading || kind}:**${text}`,
    ),
  );

/** What a lesson says to remember: its closing sections, with its call-outs gathered under them. */
export function topicReview({ id, title, lessonMarkdown }: Topic): TopicReview {
  const sections = sectionsOf(lessonMarkdown);
  const parts = Object.values(CLOSING).flatMap(({ heading, callOut }) => {
    const body = sections.find((section) => section.heading === heading)?.markdown.replace(/^## .+/, '');
    const others = sections.filter((section) => section.heading !== heading);
    const text = [body ?? '', ...(callOut ? callOuts(others, callOut) : [])].join('\n\n').trim();
    return text ? { heading, markdown: `## ${heading}\n\n${text}` } : [];
  });
  const words = sum(parts, ({ markdown }) => wordCount(markdown));
  return { id, title, parts, minutes: Math.max(1, Math.round(readingSeconds(words) / 60)) };
}

/** The questions missed most often. Among equals, those still pending come first. */
export function mostMissed<Q extends QuestionEntry>(questions: readonly Q[], deck: Deck): (Q & { misses: number })[] {
  const missed = questions.flatMap((question) => {
    const misses = deck.get(question.id)?.lapses;
    return misses ? { ...question, misses } : [];
  });
  return sortedBy(missed, ({ id, misses }) => -2 * misses - Number(isMistake(deck.get(id)))).slice(0, MOST_MISSED);
}

/** The nearest test whose final review the plan offers: on the eve, and on the day until the exam is over. */
export const testToReview = (goals: readonly Goal[]): TestId | undefined =>
  goals.find(({ daysLeft }) => daysLeft <= 1)?.test.id;
