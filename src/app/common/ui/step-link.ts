import type { Stage } from '../../models/course/stage';
import type { Step } from '../../models/plan/step';
import type { TestId } from '../../models/theory-test';

export interface StepLink {
  /** For a button. */
  readonly label: string;
  readonly url: string;
}

export const stageUrl = ({ topicId, number }: Stage): string => `/stage/${topicId}/${number}`;

export const stageQuestionsUrl = ({ topicId, number }: Stage): string =>
  `/practice/stage;topic=${topicId};stage=${number}`;

export const mockUrl = (test: TestId): string => `/start-exam/${test}`;

export const RUNNING_EXAM: StepLink = { label: 'Volver al simulacro', url: '/exam' };

/** The one place that turns a step into a link. */
export function stepLink(step: Step): StepLink {
  const [test = 'specific'] = step.tests;
  switch (step.kind) {
    case 'review':
      return { label: step.answered ? 'Seguir repasando' : 'Empezar el repaso', url: '/practice/plan;step=review' };
    case 'warm-up':
      return { label: step.answered ? 'Seguir calentando' : 'Calentar motores', url: '/practice/plan;step=warm-up' };
    case 'round':
      return { label: 'Hacer una ronda', url: `/practice/plan;step=round;test=${test}` };
    case 'mock':
      return { label: 'Hacer el simulacro', url: mockUrl(test) };
    case 'stage':
      return { label: step.isBegun ? 'Completar etapa' : 'Empezar etapa', url: stageUrl(step.stage) };
  }
}
