import * as v from 'valibot';
import type { Placement } from '../bank/question';

/** How far a learner has got in one lesson. Sections go by their headings, so a rewritten lesson keeps what it can. */
export const LessonProgress = v.object({
  topicId: v.string(),
  /** The section that was last on show. Null at the top. */
  place: v.nullable(v.string()),
  /** The anchor of the paragraph within it. Left out at its start. */
  at: v.optional(v.string()),
  read: v.array(v.string()),
});
export type LessonProgress = v.InferOutput<typeof LessonProgress>;

export const progressIn = (all: readonly LessonProgress[], topicId: string): LessonProgress =>
  all.find((lesson) => lesson.topicId === topicId) ?? { topicId, place: null, read: [] };

/** Whether the section that teaches a question is ticked. */
export const hasRead = (all: readonly LessonProgress[], { topicId, lessonSection }: Placement): boolean =>
  progressIn(all, topicId).read.includes(lessonSection);

/** Moves a lesson's place, and adds to what was read. Returns `all` itself if that changes nothing. */
export function withProgress(all: LessonProgress[], { topicId, place, at, read }: LessonProgress): LessonProgress[] {
  const before = progressIn(all, topicId);
  const after = { topicId, place, ...(at ? { at } : {}), read: [...new Set([...before.read, ...read])] };
  if (place === before.place && after.at === before.at && after.read.length === before.read.length) return all;
  return [...all.filter((lesson) => lesson !== before), after];
}
