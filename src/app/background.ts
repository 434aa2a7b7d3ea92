import type { Injector } from '@angular/core';
import { Router } from '@angular/router';
import { keepOfflineCopy } from './common/device/offline-copy';
import { ExamRunner } from './common/state/exam-runner';
import { Figures } from './common/state/figures';
import { QuestionBank } from './common/state/question-bank';
import { Reminders } from './common/state/reminders';
import { Navigation } from './common/ui/navigation';

/** Starts what the first screen did not need. */
export function startBackgroundWork(injector: Injector): void {
  const navigation = injector.get(Navigation);
  injector.get(Reminders).whenTapped((kind) => {
    const { url } = injector.get(Router);
    const isPractising = url.startsWith('/practice') && url !== '/practice/summary';
    if (injector.get(ExamRunner).attempt() || (isPractising && kind === 'study')) return;
    const plan = injector.get(Figures).plan();
    // Home has the post-exam card, and what is left of a plan whose questions are done.
    if (kind === 'post-exam' || plan?.queue.length === 0) navigation.home();
    else navigation.open(plan ? '/practice/plan' : '/practice/smart');
  });
  void keepOfflineCopy();
  // The two screens that Home leads to most, so that the first tap does not wait for them.
  void Promise.allSettled([
    injector.get(QuestionBank).loadTopics(),
    import('./screens/practice/practice-routes'),
    import('./screens/exam/exam-page'),
  ]);
}
