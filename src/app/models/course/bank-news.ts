import type { Syllabus } from '../bank/syllabus';
import type { Profile } from '../profile/profile';
import { courseOf, isPending } from './course';
import type { StageQuestion } from './stage';

const questionsOf = (syllabuses: readonly Syllabus[]): StageQuestion[] =>
  syllabuses.flatMap(({ stages }) => stages.flatMap(({ questions }) => questions));

/**
 * How many questions of these tests have come in since the learner was last told. Each replaces another, as a bank
 * keeps its size. Null if there is nothing to note, and 0 for someone who knew no other bank.
 */
export function bankNews(syllabuses: readonly Syllabus[], { settings, cardStates }: Profile): number | null {
  const { bankAnnounced } = settings;
  if (bankAnnounced === null) return 0;
  const added = questionsOf(syllabuses).filter(({ serial }) => serial > bankAnnounced);
  if (!added.length) return null;
  // One that came over from the other test may not be new to the learner.
  return Object.keys(cardStates).length ? new Set(added.flatMap(({ id }) => (cardStates[id] ? [] : id))).size : 0;
}

/** Notes the bank of `syllabuses`, which are both tests', and so the stages that its new questions must not reopen. */
export function withBankAnnounced(profile: Profile, syllabuses: readonly Syllabus[]): Profile {
  const course = syllabuses.flatMap((syllabus) => courseOf(syllabus, profile));
  const done = course.filter((progress) => !isPending(progress) && progress.unseen.length > 0);
  const bankAnnounced = Math.max(0, ...questionsOf(syllabuses).map(({ serial }) => serial));
  return {
    ...profile,
    settings: { ...profile.settings, bankAnnounced, stagesDone: done.map(({ stage }) => stage.id) },
  };
}
