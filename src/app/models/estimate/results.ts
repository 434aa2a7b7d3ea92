import type { Syllabus } from '../bank/syllabus';
import type { ExamAttempt } from '../exam/exam';
import { dayOfMock } from '../exam/past-mocks';
import { asBefore, DAYS_KEPT, type Histories, type History, historyOf } from '../history/history';
import { groupedBy, interleaved } from '../ordering';
import type { Totals } from '../profile/totals';
import { daysSinceAnswer } from '../time/wrong-clock';

/** How one question went on one study day: one day of its `History`, or a blank in a mock. */
export interface Result {
  readonly id: string;
  readonly topicId: string;
  /** A `dayNumber`. */
  readonly day: number;
  readonly isRight: boolean;
  /** The question's history until that day. Undefined for a first answer. */
  readonly before: History | undefined;
  /** Whether it is a first answer that followed a reading of its section, or of a mock's correction. */
  readonly afterReading: boolean;
  readonly isInMock: boolean;
  readonly isBlank: boolean;
}

/** Reviews are read back as many whole days as it takes to find this many. */
const REVIEWS_READ = 600;

/** By question id, the days on which a mock asked it. */
type MockDays = Map<string, number[]>;

/** A question counts once a day, as in its history, so a right answer to what was missed that morning is no hit. */
function mockResults(
  { byId }: Syllabus,
  histories: Histories,
  mocks: readonly ExamAttempt[],
  asked: MockDays,
): Result[] {
  return mocks.flatMap((mock) => {
    const day = dayOfMock(mock);
    return mock.questionIds.flatMap((id, position): Result[] => {
      const [question, days] = [byId.get(id), asked.get(id) ?? []];
      const isBlank = mock.choices[position] === null;
      if (!question || (days.includes(day) && !isBlank)) return [];
      asked.set(id, [...days, day]);
      const history = historyOf(histories, question);
      const before = history && asBefore(history, day);
      const isRight = !!mock.marks?.[position] && !history?.missedOn.includes(day);
      const afterReading = !before && !!history?.afterReading;
      return [{ id, topicId: question.topicId, day, isRight, before, afterReading, isInMock: true, isBlank }];
    });
  });
}

/** How many days ago the reviews that are read begin. */
function reachOf({ questions }: Syllabus, histories: Histories, today: number): number {
  const reviewsOn = new Map<number, number>();
  for (const { id } of questions) {
    histories[id]?.days.forEach((day, turn) => turn && reviewsOn.set(day, (reviewsOn.get(day) ?? 0) + 1));
  }
  let count = 0;
  const latestFirst = [...reviewsOn].sort(([a], [b]) => daysSinceAnswer(a, today) - daysSinceAnswer(b, today));
  const last = latestFirst.find(([, reviews]) => (count += reviews) >= REVIEWS_READ);
  return last ? daysSinceAnswer(last[0], today) : Infinity;
}

function practiceResults(syllabus: Syllabus, histories: Histories, today: number, inMocks: MockDays): Result[] {
  const reach = reachOf(syllabus, histories, today);
  const results: Result[] = [];
  let firstDay = Infinity;
  for (const id of Object.keys(histories).reverse()) {
    const question = syllabus.byId.get(id);
    const history = question && historyOf(histories, question);
    if (!history) continue;
    const { days, missedOn, missedAtFirst, afterReading } = history;
    const add = (day: number, isRight: boolean, before?: History): void => {
      if (inMocks.get(id)?.includes(day)) return;
      const { topicId } = question;
      results.push({
        id,
        topicId,
        day,
        isRight,
        before,
        afterReading: afterReading && !before,
        isInMock: false,
        isBlank: false,
      });
    };
    days.forEach((day, turn) => {
      if (turn && daysSinceAnswer(day, today) <= reach) add(day, !missedOn.includes(day), asBefore(history, day));
    });
    // A full history may have dropped its first day, which was no later than that of the next question to be met.
    firstDay = Math.min(days[0] ?? today, days.length < DAYS_KEPT ? Infinity : firstDay);
    add(firstDay, !missedAtFirst);
  }
  return results.reverse();
}

/** What the estimate needs of the totals. */
export type Memory = Pick<Totals, 'histories' | 'firstBlanks'>;

/** A question that was first left blank had its first sight then, however long ago that mock was. */
function withFirstBlanks(
  results: readonly Result[],
  { byId }: Syllabus,
  { firstBlanks }: Memory,
  asked: MockDays,
): Result[] {
  const blanks = Object.entries(firstBlanks).flatMap(([id, day]): Result[] => {
    const topicId = byId.get(id)?.topicId;
    if (!topicId || asked.get(id)?.includes(day)) return [];
    return [
      { id, topicId, day, isRight: false, before: undefined, afterReading: false, isInMock: false, isBlank: true },
    ];
  });
  const isSecondSight = ({ id, day, before, isBlank }: Result): boolean =>
    !before && id in firstBlanks && !(isBlank && day === firstBlanks[id]);
  const others = results.map((result) => (isSecondSight(result) ? { ...result, afterReading: true } : result));
  // Each day's are spread among its other results, or those would read as a learner who had suddenly improved.
  const [blanksOn, othersOn] = [groupedBy(blanks, ({ day }) => day), groupedBy(others, ({ day }) => day)];
  const days = new Set([...blanksOn.keys(), ...othersOn.keys()]);
  return [...days].flatMap((day) => interleaved([blanksOn.get(day) ?? [], othersOn.get(day) ?? []]));
}

/** A test's first answers, latest reviews and the results of these `mocks`, oldest first. A day ends with its mocks. */
export function resultsOf(syllabus: Syllabus, memory: Memory, mocks: readonly ExamAttempt[], today: number): Result[] {
  const asked: MockDays = new Map();
  const inMocks = mockResults(syllabus, memory.histories, mocks, asked);
  const results = [...practiceResults(syllabus, memory.histories, today, asked), ...inMocks];
  return withFirstBlanks(results, syllabus, memory, asked).sort(
    (a, b) => daysSinceAnswer(b.day, today) - daysSinceAnswer(a.day, today),
  );
}
