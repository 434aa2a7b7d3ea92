import { afterRenderEffect, Component, computed, inject, linkedSignal, signal, viewChild } from '@angular/core';
import { Figures } from '../../common/state/figures';
import { QuestionBank } from '../../common/state/question-bank';
import { Reminders } from '../../common/state/reminders';
import { Store } from '../../common/state/store';
import { ExamDates } from '../../common/ui/exam-dates';
import { LicenceField } from '../../common/ui/licence-field';
import { Meter } from '../../common/ui/meter';
import { MinutesField } from '../../common/ui/minutes-field';
import { Page } from '../../common/ui/page';
import { PlanFit } from '../../common/ui/plan-fit';
import { ReminderTimeField } from '../../common/ui/reminder-time-field';
import { outlineAt } from '../../models/plan/outline';
import { timeFit } from '../../models/plan/time-fit';
import { todaysPlan } from '../../models/plan/todays-plan';
import type { Settings } from '../../models/settings';
import { testsSat } from '../../models/sitting';
import { withLicenceHeld } from '../../models/sitting-changes';
import { type Held, TESTS, testsRequired } from '../../models/theory-test';
import { HeldField } from './held-field';
import { goHomeOnceOnboarded } from './once-onboarded';

const HEADINGS = ['Tu permiso', 'Tu examen', 'Un aviso al día'] as const;

@Component({
  selector: 'app-onboarding-page',
  imports: [ExamDates, HeldField, LicenceField, Meter, MinutesField, Page, PlanFit, ReminderTimeField],
  templateUrl: './onboarding-page.html',
})
export default class OnboardingPage {
  private readonly store = inject(Store);
  private readonly content = inject(QuestionBank);
  private readonly page = viewChild.required(Page);
  /** Nothing is saved until the last step. */
  private readonly chosen = signal<Partial<Settings>>({});
  protected readonly reminders = inject(Reminders);
  private readonly figures = inject(Figures);

  protected readonly tests = TESTS;
  protected readonly steps = HEADINGS.length;
  protected readonly step = signal(0);
  protected readonly heading = computed(() => HEADINGS[this.step()] ?? '');
  /** Nobody goes for the licence that they hold. */
  protected readonly held = linkedSignal<string | undefined, Held>({
    source: () => this.chosen().licenceClass,
    computation: (licence, previous) => (previous && previous.value !== licence ? previous.value : 'nothing'),
  });
  protected readonly required = computed(() => testsRequired(this.held()));
  protected readonly settings = computed<Settings>(() => ({ ...this.store.settings(), ...this.chosen() }));
  protected readonly preview = computed(() => {
    const settings = this.settings();
    const syllabuses = testsSat(settings).map((test) => this.content.syllabus(test));
    const input = { syllabuses, profile: { ...this.store.profile(), settings }, now: this.figures.now() };
    const dated = todaysPlan(input)?.dated;
    return dated && timeFit(input, dated, outlineAt(input, dated.start)(dated.minutesPerDay));
  });

  constructor() {
    goHomeOnceOnboarded();
    afterRenderEffect(() => {
      this.step();
      this.page().announce();
    });
  }

  protected choose(change: Partial<Settings>): void {
    this.chosen.update((chosen) => ({ ...chosen, ...change }));
  }

  protected next(): void {
    this.choose(withLicenceHeld(this.settings(), this.held()));
    this.step.update((step) => step + 1);
  }

  /** It does not wait for the system's question, which a browser may leave unanswered for ever. */
  protected finish(wantsReminders: boolean): void {
    this.store.changeSettings({ ...this.chosen(), onboardingDone: true });
    if (wantsReminders) void this.reminders.turnOn();
  }
}
