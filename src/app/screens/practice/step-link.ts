import type { Figures } from '../../common/state/figures';
import { mockLabel } from '../../common/ui/words';

export interface StepLink {
  readonly label: string;
  readonly url: string;
}

export const PLAN_URL = '/practice/plan';

const LINKS = {
  'running-exam': { label: 'Volver al simulacro', url: '/exam' },
  plan: { label: 'Seguir con el plan', url: PLAN_URL },
  smart: { label: 'Seguir con lo de hoy', url: '/practice/smart' },
} as const;

/** Leads from a practice to the day's next step, if there is one. */
export function nextStepLink(figures: Figures): StepLink | null {
  const { step } = figures.dayAhead();
  if (step?.kind !== 'mock') return step && LINKS[step.kind];
  return { label: mockLabel(step.test, figures.sitsBoth()), url: `/start-exam/${step.test}` };
}
