import type { QuestionEntry } from '../../src/app/models/bank/question';
import type { PackedEntry, PackedTopic } from '../../src/app/models/bank/syllabus';
import { cutIntoStages } from '../../src/app/models/course/stage-cuts';
import { sectionsOf, wordCount } from '../../src/app/models/lesson/lesson-sections';
import type { Topic } from '../../src/app/models/lesson/topic';
import { groupedBy, sum } from '../../src/app/models/ordering';

/** Cuts a topic into its stages, for `syllabus.json`. */
export function packTopic(
  { id, title, order, lessonMarkdown }: Topic,
  questions: readonly QuestionEntry[],
  serialOf: (questionId: string) => number,
): PackedTopic {
  const bySection = groupedBy(questions, ({ lessonSection }) => lessonSection);
  const cuts = cutIntoStages(sectionsOf(lessonMarkdown), ({ heading }) => bySection.get(heading)?.length ?? 0);
  const stages = cuts.map((sections) => {
    const headings = sections.flatMap(({ heading }) => heading || []);
    const entries = headings.flatMap((heading, section) =>
      (bySection.get(heading) ?? []).map((q): PackedEntry => [
        q.id,
        q.correctIndex,
        q.key,
        section,
        Number(q.frequent),
        serialOf(q.id),
      ]),
    );
    return { headings, words: sum(sections, ({ markdown }) => wordCount(markdown)), entries };
  });
  return { id, title, order, stages };
}
