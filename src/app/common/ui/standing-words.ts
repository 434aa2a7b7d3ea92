import type { ExamStanding } from '../../models/exam-standing';
import type { TestId } from '../../models/theory-test';
import type { Confirmation } from './confirm';
import { testName, testTitle } from './words';

export const STANDING_WORDS: Readonly<Record<ExamStanding, string>> = {
  exempt: 'No te examinas',
  undated: 'Sin fecha',
  dated: 'Con fecha',
  awaiting: 'Falta el resultado',
  passed: 'Aprobado',
  failed: 'Suspendido, sin nueva fecha',
};

/** "Test común: aprobado". */
export const standingTitle = (test: TestId, standing: ExamStanding, sitsBoth: boolean): string =>
  `${sitsBoth ? testTitle(test) : 'Examen teórico'}: ${STANDING_WORDS[standing].toLowerCase()}`;

/** "test común", or "examen" for someone who sits only one. */
export const examName = (test: TestId, sitsBoth: boolean): string => (sitsBoth ? testName(test) : 'examen');

/** Asked before anything takes a pass back. */
export const passWithdrawal = (test: TestId, sitsBoth: boolean): Confirmation => ({
  header: '¿Quitar el aprobado?',
  message: `Dijiste que habías aprobado el ${examName(test, sitsBoth)}. Si sigues, volverás a tenerlo pendiente.`,
  yes: 'Quitarlo',
  destructive: true,
});
