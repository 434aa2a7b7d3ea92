import { counted } from '../../common/ui/words';
import { questionsToAsk, secondsLeftIn, type StageProgress } from '../../models/course/course';
import type { Pace } from '../../models/history/pace';
import { minutesIn } from '../../models/plan/step';

/** "12 preguntas · 8 min", with how it stands unless it is not begun. */
export function stageFacts(progress: StageProgress, pace: Pace): string {
  const [left, all] = [questionsToAsk(progress).length, progress.stage.questions.length];
  const minutes = `${minutesIn(secondsLeftIn(progress, pace))}\u00a0min`;
  if (progress.status === 'done') return `Hecha · ${counted(all, 'pregunta')}`;
  if (progress.status === 'not-begun') return `${counted(all, 'pregunta')} · ${minutes}`;
  return `Empezada: ${left === 1 ? 'queda' : 'quedan'} ${left} de ${all} preguntas · ${minutes}`;
}
