import type { ExamAttempt } from './exam';
import { type Random, shuffled } from '../random';
import type { Syllabus } from '../bank/syllabus';

/** Turns enough through both banks. Older papers cannot change whose turn it is. */
const PAPERS_REMEMBERED = 300;

/**
 * Draws a mock exam's question ids. The topics are laid end to end and sampled at even steps from a random start, so
 * each gets the whole part of its proportional quota, and one more with the chance of its remainder. A topic fills its
 * quota with the questions that have waited longest since a mock of either test. Practice has no say, so a paper stays
 * a fair sample of what the learner knows.
 */
export function drawExam(syllabus: Syllabus, earlier: readonly ExamAttempt[], random: Random): string[] {
  const papers = earlier.slice(-PAPERS_REMEMBERED);
  const lastPaper = new Map(papers.flatMap(({ questionIds }, paper) => questionIds.map((id) => [id, paper])));
  const size = syllabus.questions.length;
  const count = Math.min(syllabus.test.questions, size);
  const start = Math.floor(random() * size);
  const places = Array.from({ length: count }, (_, step) => Math.floor((start + step * size) / count));

  let end = 0;
  const drawn = shuffled([...syllabus.byTopic.values()], random).flatMap((questions) => {
    end += questions.length;
    const quota = places.filter((place) => place >= end - questions.length && place < end).length;
    return shuffled(questions, random)
      .sort((a, b) => (lastPaper.get(a.id) ?? -1) - (lastPaper.get(b.id) ?? -1))
      .slice(0, quota);
  });
  return shuffled(drawn, random).map(({ id }) => id);
}
