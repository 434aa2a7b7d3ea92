import type { ExamAttempt } from '../../models/exam/exam';
import type { Countdown } from '../../models/figures/countdown';
import type { TestId } from '../../models/theory-test';

/** The noun that goes with `count`. The plural adds an "s" unless it is given. */
export const noun = (count: number, one: string, many = `${one}s`): string => (count === 1 ? one : many);

/** "1 pregunta", "20 preguntas". */
export const counted = (count: number, one: string, many?: string): string => `${count} ${noun(count, one, many)}`;

/** "A, B y C", leaving out what is empty or 0. */
export const listed = (parts: readonly (string | number)[]): string =>
  parts
    .filter(Boolean)
    .join(', ')
    .replace(/, (?!.*, )/, ' y ');

/** mm:ss, rounded up, so that 00:00 shows only when time is out. */
export function clockTime(ms: number): string {
  const seconds = Math.ceil(ms / 1000);
  return [Math.floor(seconds / 60), seconds % 60].map((part) => String(part).padStart(2, '0')).join(':');
}

export const optionLetter = (index: number): string => 'ABC'.charAt(index);

const TEST_ADJECTIVES: Readonly<Record<TestId, string>> = { specific: 'específico', common: 'común' };

/** "test común", within a sentence, and "Test común", as a title. */
export const testName = (test: TestId): string => `test ${TEST_ADJECTIVES[test]}`;
export const testTitle = (test: TestId): string => `Test ${TEST_ADJECTIVES[test]}`;

/** Says which of the tests something belongs to. Empty for a learner who knows only of the specific one. */
export function testLabel(tests: readonly TestId[], sat: readonly TestId[]): string {
  const [first, second] = tests;
  if (!first || ![...tests, ...sat].includes('common')) return '';
  return second ? 'Los dos test' : testTitle(first);
}

/** How a graded mock went. One that an update annulled in part neither passed nor failed. */
export const resultWord = ({ passed, annulled }: ExamAttempt): string =>
  annulled ? 'Anulado' : passed ? 'Apto' : 'No apto';

/** "Practicar el fallo", "Practicar los 3 fallos". */
export const practiseMisses = (count: number): string =>
  count === 1 ? 'Practicar el fallo' : `Practicar los ${count} fallos`;

/** Explains why a practice is shorter than the learner expects. */
export const heldBackWords = (count: number): string =>
  count === 1
    ? '1 pregunta está en el simulacro que tienes a medias. Podrás practicarla al acabarlo.'
    : `${count} preguntas están en el simulacro que tienes a medias. Podrás practicarlas al acabarlo.`;

/** Empty once the day has gone. */
export function countdownWords(countdown: Countdown): string {
  if (countdown.kind === 'days') return `Faltan ${countdown.days} días`;
  return { none: 'Sin fecha', today: 'Hoy', tomorrow: 'Mañana', past: '' }[countdown.kind];
}
