import { afterRenderEffect, Component, computed, effect, inject, signal, untracked, viewChild } from '@angular/core';
import { mdiArrowLeft, mdiFlag, mdiFlagOutline, mdiViewGrid } from '@mdi/js';
import { ExamRunner } from '../../common/state/exam-runner';
import { QuestionBank } from '../../common/state/question-bank';
import { Store } from '../../common/state/store';
import { Confirm } from '../../common/ui/confirm';
import { preloadPicture } from '../../common/ui/content-image';
import { gradually } from '../../common/ui/gradually';
import { Icon } from '../../common/ui/icon';
import { Navigation } from '../../common/ui/navigation';
import { Page } from '../../common/ui/page';
import { QuestionCard } from '../../common/ui/question-card';
import { Sheet } from '../../common/ui/sheet';
import { questionSpeech } from '../../common/ui/question-speech';
import { SpeakButton } from '../../common/ui/speak-button';
import { clockTime, counted, testLabel } from '../../common/ui/words';
import { sceneOf } from '../../models/bank/scene';
import type { OptionIndex } from '../../models/bank/question';
import { blankCount, isRunning, isUntouched, resumePosition } from '../../models/exam/exam';
import { ExamGrid } from './exam-grid';
import { RoadScene } from './road-scene';

const LAST_MINUTES_MS = 2 * 60_000;

@Component({
  selector: 'app-exam-page',
  imports: [ExamGrid, Icon, Page, QuestionCard, RoadScene, Sheet, SpeakButton],
  templateUrl: './exam-page.html',
  styleUrl: './exam-page.css',
})
export default class ExamPage {
  private readonly store = inject(Store);
  private readonly confirm = inject(Confirm);
  private readonly page = viewChild.required(Page);
  private readonly card = viewChild(QuestionCard);
  protected readonly exams = inject(ExamRunner);
  protected readonly questionSpeech = questionSpeech;

  private readonly content = inject(QuestionBank);
  private readonly atStart = this.exams.attempt();
  private readonly test = this.atStart?.test ?? 'specific';
  private readonly bank = this.content.questions(this.test);
  protected readonly id = this.atStart?.id ?? '';
  protected readonly testLabel = testLabel([this.test], this.content.tests());
  /** It stays on show after grading, until the result has slid in. */
  protected readonly attempt = computed(() => this.store.profile().examAttempts.findLast(({ id }) => id === this.id));
  protected readonly questions = this.attempt()?.questionIds.map((id) => this.bank.byId.get(id)) ?? [];
  protected readonly scenes = this.questions.map(
    (question) => question && sceneOf(this.content.scenes.value(), question),
  );
  /** Held so that they stay loaded. */
  private readonly pictures = new Map<string, HTMLImageElement | undefined>();

  protected readonly position = signal(this.atStart ? resumePosition(this.atStart) : 0);
  protected readonly isLast = computed(() => this.position() === this.questions.length - 1);
  protected readonly isDoubtful = computed(() => this.attempt()?.doubts.includes(this.position()) ?? false);
  protected readonly timer = computed(() => clockTime(this.exams.remainingMs()));
  protected readonly isNearlyOver = computed(
    () => !!this.exams.attempt() && this.exams.remainingMs() <= LAST_MINUTES_MS,
  );
  protected readonly icons = {
    previous: mdiArrowLeft,
    grid: mdiViewGrid,
    doubt: mdiFlag,
    sure: mdiFlagOutline,
  };

  constructor() {
    const navigation = inject(Navigation);
    const isOver = computed(() => {
      const attempt = this.attempt();
      return !attempt || !isRunning(attempt);
    });
    effect(() => {
      if (isOver()) untracked(() => (this.attempt() ? navigation.replace(`/result/${this.id}`) : navigation.home()));
    });
    this.preloadPictures();
    afterRenderEffect(() => {
      this.position();
      this.page().startOver(() => this.card()?.announce());
    });
  }

  protected moveTo(position: number): void {
    this.position.set(position);
    this.exams.moveTo(position);
  }

  /** A second tap on the chosen option clears it. */
  protected choose(option: OptionIndex): void {
    this.exams.choose(this.position(), option === this.attempt()?.choices[this.position()] ? null : option);
  }

  /** It always asks, because "Corregir" takes the place of "Siguiente" on the last question. */
  protected async submit(): Promise<void> {
    const attempt = this.attempt();
    if (!attempt) return;
    const { doubts } = attempt;
    const blanks = blankCount(attempt);
    const warnings = [
      blanks &&
        `Tienes ${counted(blanks, 'pregunta')} sin responder, que ${blanks === 1 ? 'contará como fallo' : 'contarán como fallos'}.`,
      doubts.length && `Has marcado ${counted(doubts.length, 'pregunta dudosa', 'preguntas dudosas')}.`,
    ].filter(Boolean);
    const message = warnings.join(' ') || 'Has respondido a todas. Después ya no podrás cambiar ninguna.';
    if (await this.confirm.ask({ header: '¿Corregir ya?', message, yes: 'Corregir', no: 'Seguir' }))
      this.exams.submit();
  }

  protected async leave(): Promise<void> {
    const attempt = this.attempt();
    const isBlank = !!attempt && isUntouched(attempt);
    const message = isBlank
      ? 'No has respondido a nada, así que puedes descartarlo. Si solo sales, el tiempo sigue corriendo.'
      : 'El tiempo sigue corriendo. Tus respuestas se guardan y puedes volver desde Inicio.';
    const question = { header: '¿Salir del simulacro?', message, yes: 'Salir', no: 'Seguir' };
    const answer = await this.confirm.choose(question, isBlank ? 'Descartar' : undefined);
    if (answer === 'yes') this.page().goBack();
    if (answer === 'other') this.exams.discard();
  }

  /** One at a time, once the screen has opened: a drawing is parsed on the main thread. */
  private preloadPictures(): void {
    const assets = this.questions.flatMap((question, position) => question?.imageAsset ?? this.scenes[position] ?? []);
    const count = gradually(0, () => assets.length);
    effect(() => {
      for (const asset of assets.slice(0, count()))
        if (!this.pictures.has(asset)) this.pictures.set(asset, preloadPicture(asset));
    });
  }
}
