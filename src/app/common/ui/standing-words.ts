import { type ExamStanding, standingOf } from '../../models/exam-standing';
import type { Sitting } from '../../models/sitting';
import type { TestId } from '../../models/theory-test';
import type { Confirmation } from './confirm';
import { longDate, testName, testTitle } from './words';

const WORDS: Readonly<Record<ExamStanding, string>> = {
  exempt: 'No te examinas',
  undated: 'Sin fecha',
  dated: 'Con fecha',
  awaiting: 'Falta el resultado',
  passed: 'Aprobado',
  failed: 'Suspendido, sin nueva fecha',
};

/** The standing with its date, where it has one that still matters. */
export function sittingWords(sitting: Sitting, now: Date): string {
  const standing = standingOf(sitting, now);
  if (!sitting.date || sitting.outcome) return WORDS[standing];
  return longDate(sitting.date) + (standing === 'awaiting' ? ` · ${WORDS[standing]}` : '');
}

/** "Test común: aprobado". */
export const standingTitle = (test: TestId, standing: ExamStanding, sitsBoth: boolean): string =>
  `${sitsBoth ? testTitle(test) : 'Examen teórico'}: ${WORDS[standing].toLowerCase()}`;

/** "test común", or "examen" for someone who sits only one. */
export const examName = (test: TestId, sitsBoth: boolean): string => (sitsBoth ? testName(test) : 'examen');

/** Asked before anything takes a pass back. */
export const passWithdrawal = (test: TestId, sitsBoth: boolean): Confirmation => ({
  header: '¿Quitar el aprobado?',
  message: `Dijiste que habías aprobado el ${examName(test, sitsBoth)}. Si sigues, volverás a tenerlo pendiente.`,
  yes: 'Quitarlo',
  destructive: true,
});
