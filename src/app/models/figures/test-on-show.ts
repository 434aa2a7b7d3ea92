import { type Answer, isDrill } from '../answer';
import type { Syllabus } from '../bank/syllabus';
import type { Profile } from '../profile/profile';
import { sittingsAhead } from '../sitting';
import type { TestId } from '../theory-test';
import { studyDay } from '../time/study-day';

/**
 * Which of the tests being studied Progreso opens on: the one last used today, or else the one whose exam comes
 * first, or else the one last used. A question that both ask tells nothing, unless it was in a mock.
 */
export function testOnShow(
  studied: readonly Syllabus[],
  { answers, examAttempts, settings }: Profile,
  now: Date,
): TestId {
  const testOf = ({ questionId, examId }: Answer): TestId | undefined => {
    const mock = examId && examAttempts.findLast(({ id }) => id === examId);
    const [only, other] = studied.filter(({ test, byId }) => (mock ? mock.test === test.id : byId.has(questionId)));
    return other ? undefined : only?.test.id;
  };
  const last = answers.findLast((answer) => !isDrill(answer) && testOf(answer));
  const [first, second] = sittingsAhead(settings, now);
  const next = first?.date === second?.date ? undefined : first?.test.id;
  const used = last && testOf(last);
  return (last?.studyDay === studyDay(now) ? used : (next ?? used)) ?? studied[0]?.test.id ?? 'specific';
}
