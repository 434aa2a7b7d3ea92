import type { QuestionEntry } from '../bank/question';
import type { Syllabus } from '../bank/syllabus';
import { atDawn, type Histories } from '../history/history';
import type { Pace } from '../history/pace';
import { interleaved } from '../ordering';
import type { Profile } from '../profile/profile';
import { type Stage, stageSeconds } from './stage';

/** How far a learner has got with a stage. */
export interface StageProgress {
  readonly stage: Stage;
  /** Its questions that have not been met in any mode, or in either test. A done stage has only an update's. */
  readonly unseen: readonly QuestionEntry[];
  readonly status: 'done' | 'begun' | 'not-begun';
  /** Whether it is begun and all its sections are ticked, so that only questions are left of it. */
  readonly wasRead: boolean;
}

const wasSeen = (histories: Histories, id: string, day: number | undefined): boolean =>
  !!(day === undefined ? histories[id] : atDawn(histories[id], day));

/**
 * Each stage of a test's course, as it stands or as it stood when the study day `dawnOf` began. A stage is done when
 * none of its questions is left, and stays done if an update then adds one.
 */
export function courseOf(
  { stages }: Pick<Syllabus, 'stages'>,
  { settings, totals }: Profile,
  dawnOf?: number,
): StageProgress[] {
  const lastKnown = settings.bankAnnounced ?? Infinity;
  return stages.map((stage) => {
    const unseen = stage.questions.filter(({ id }) => !wasSeen(totals.histories, id, dawnOf));
    const isBegun = unseen.length < stage.questions.length;
    const isDone =
      (isBegun && unseen.every(({ serial }) => serial > lastKnown)) || settings.stagesDone.includes(stage.id);
    const wasRead =
      isBegun &&
      settings.lessons.some(
        ({ topicId, read }) => topicId === stage.topicId && stage.headings.every((one) => read.includes(one)),
      );
    return { stage, unseen, wasRead, status: isDone ? 'done' : isBegun ? 'begun' : 'not-begun' };
  });
}

/** The stages of one course, or of two that take turns so as to end together. */
export const coursesInTurn = (syllabuses: readonly Syllabus[], profile: Profile, dawnOf?: number): StageProgress[] =>
  interleaved(syllabuses.map((syllabus) => courseOf(syllabus, profile, dawnOf)));

export const isPending = ({ status }: StageProgress): boolean => status !== 'done';

/** The questions that an update added to stages that were done. They join the review. */
export const addedQuestions = (course: readonly StageProgress[]): QuestionEntry[] =>
  course.flatMap((progress) => (isPending(progress) ? [] : progress.unseen));

export const secondsLeftIn = (progress: StageProgress, pace: Pace): number =>
  isPending(progress)
    ? stageSeconds({ words: progress.wasRead ? 0 : progress.stage.words, unseen: progress.unseen.length }, pace)
    : 0;

/** What a stage asks: the questions not yet met or, taken again, all of them. */
export const questionsToAsk = (progress: StageProgress): readonly QuestionEntry[] =>
  isPending(progress) ? progress.unseen : progress.stage.questions;
