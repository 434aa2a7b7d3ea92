import { sum } from '../../models/ordering';
import type { Step } from '../../models/plan/step';
import type { TodaysPlan } from '../../models/plan/todays-plan';
import { counted, listed } from './words';

export const STEP_NAMES: Readonly<Record<Step['kind'], string>> = {
  review: 'Repaso',
  'warm-up': 'Calentamiento',
  stage: 'Etapa',
  round: 'Ronda',
  mock: 'Simulacro',
};

export function stepName(step: Step): string {
  if (step.kind === 'round') return step.isFrequent ? 'Lo más preguntado' : 'Preguntas nuevas';
  return step.kind === 'stage' ? step.stage.title : STEP_NAMES[step.kind];
}

/** "14 repasos, 2 etapas y 1 simulacro", of the steps that are done. */
export function whatWasDone({ steps }: TodaysPlan): string {
  const count = (kind: Step['kind']): number => steps.filter((step) => step.kind === kind && step.isDone).length;
  const reviews = sum(steps, (step) => ('answered' in step ? step.answered : 0));
  return listed([
    reviews && counted(reviews, 'repaso'),
    count('stage') && counted(count('stage'), 'etapa'),
    count('round') && counted(count('round'), 'ronda'),
    count('mock') && counted(count('mock'), 'simulacro'),
  ]);
}

/** Of a day with no step left. */
export function doneHeading({ steps, dated }: TodaysPlan): string {
  if (dated?.start.goals[0]?.daysLeft === 0) return '¡Suerte en el examen!';
  return steps.length ? 'Hecho por hoy' : 'Todo al día';
}
