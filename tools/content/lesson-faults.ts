import { CLOSING, topicReview } from '../../src/app/models/lesson/final-review';
import { sectionsOf } from '../../src/app/models/lesson/lesson-sections';
import type { Topic } from '../../src/app/models/lesson/topic';

const FIGURE = /\d+ ?(km\/h|metros|m|cm|mm|kg|kW|mg\/l|g\/l|puntos|euros|€)(?!\p{L})/gu;
/** With this many different figures, a lesson must gather them. */
const MANY_FIGURES = 4;
/** Keeps a whole test's final review to what one evening can hold. */
const MOST_MINUTES = 3;

/** Where a lesson departs from the convention that "Repaso final" is built on. */
export function lessonFaults(topic: Topic): string[] {
  const { lessonMarkdown: text } = topic;
  const headings = sectionsOf(text).flatMap(({ heading }) => heading || []);
  const closing = Object.values(CLOSING).flatMap(({ heading }) => (headings.includes(heading) ? heading : []));
  const lacks = ({ heading }: { heading: string }): string | false =>
    !headings.includes(heading) && `lacks "## ${heading}"`;
  const callOuts = text.split('\n\n').filter((block) => block.startsWith('>'));
  const faults = [
    new Set(text.match(FIGURE)).size >= MANY_FIGURES && lacks(CLOSING.figures),
    lacks(CLOSING.traps),
    text.includes('> **Novedad:**') && lacks(CLOSING.changes),
    !headings.join().endsWith(closing.join()) && `must end with ${closing.join(', ')}, in that order`,
    new Set(headings).size < headings.length && 'repeats a heading',
    callOuts.some((block) => !/^> \*\*(Ojo|Novedad):\*\* /.test(block)) && 'has a call-out that is not Ojo or Novedad',
    topicReview(topic).minutes > MOST_MINUTES && `takes over ${MOST_MINUTES} minutes in the final review`,
  ];
  return faults.flatMap((fault) => (fault ? `the lesson ${topic.id} ${fault}` : []));
}
