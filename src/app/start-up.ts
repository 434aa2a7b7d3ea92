import { effect, inject, Injectable, Injector, untracked } from '@angular/core';
import { Router, type UrlTree } from '@angular/router';
import { ExamRunner } from './common/state/exam-runner';
import { OfflineReadiness } from './common/state/offline-readiness';
import { QuestionBank } from './common/state/question-bank';
import { Store } from './common/state/store';
import { TextSizing } from './common/state/text-sizing';
import { SETTLING_MS } from './common/ui/gradually';
import { HOME, Navigation } from './common/ui/navigation';

/** What has to happen before the first screen, and what can wait until after it. */
@Injectable({ providedIn: 'root' })
export class StartUp {
  private readonly injector = inject(Injector);
  private readonly router = inject(Router);
  private readonly navigation = inject(Navigation);
  private readonly exams = inject(ExamRunner);
  private readonly loaded = Promise.all([inject(Store).ready, inject(QuestionBank).ready, inject(TextSizing).ready]);
  private isFirstNavigation = true;
  private hasShown = false;

  constructor() {
    effect(() => {
      const id = this.exams.expired();
      // The exam's own screen moves on to the result by itself.
      if (id && this.hasShown && this.router.url !== '/exam') untracked(() => this.navigation.open(`/result/${id}`));
    });
  }

  /** Holds every navigation until the data is there. The first one goes to an exam left running, or to its result. */
  async admit(url: string): Promise<true | UrlTree> {
    await this.loaded;
    if (!this.isFirstNavigation) return true;
    this.isFirstNavigation = false;
    // A reloaded inner page may be about an old exam.
    if (url !== HOME) await this.injector.get(Store).loadOlderExams();
    this.exams.watchClock();
    const expired = this.exams.expired();
    const instead = expired ? `/result/${expired}` : this.exams.attempt() && '/exam';
    return !instead || instead === url || this.router.parseUrl(instead);
  }

  firstScreenShown(): void {
    if (this.hasShown) return;
    this.hasShown = true;
    setTimeout(() => {
      document.getElementById('shell')?.remove();
      // Not with the rest, because it must be able to say that the network has gone.
      this.injector.get(OfflineReadiness).prepare();
      void import('./background').then(({ startBackgroundWork }) => startBackgroundWork(this.injector));
    }, SETTLING_MS);
  }
}
