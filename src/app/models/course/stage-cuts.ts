import { sortedBy, sum } from '../ordering';

/** Questions in a stage. */
export const STAGE_SIZE = { least: 5, aim: 12, most: 20 } as const;

/** Any size within the limits is better than any outside them. */
const misfit = (size: number): number =>
  (size - STAGE_SIZE.aim) ** 2 + (size < STAGE_SIZE.least || size > STAGE_SIZE.most ? 10_000 : 0);

/**
 * Cuts a lesson's sections into the runs whose sizes come nearest to the aim. A section with no questions is read
 * with the next that has some, and those that close the lesson are left to the final review.
 */
export function cutIntoStages<S>(sections: readonly S[], questionsIn: (section: S) => number): S[][] {
  // The best cut up to each section that can end a stage.
  let cuts = [{ end: 0, misfit: 0, stages: [] as S[][] }];
  sections.forEach((section, index) => {
    if (!questionsIn(section)) return;
    const ways = cuts.map((cut) => {
      const stage = sections.slice(cut.end, index + 1);
      return { end: index + 1, misfit: cut.misfit + misfit(sum(stage, questionsIn)), stages: [...cut.stages, stage] };
    });
    cuts = [...cuts, ...sortedBy(ways, (way) => way.misfit).slice(0, 1)];
  });
  return cuts.at(-1)?.stages ?? [];
}
