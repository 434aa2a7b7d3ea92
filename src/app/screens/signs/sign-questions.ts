import { computed, inject, type Signal } from '@angular/core';
import { QuestionBank } from '../../common/state/question-bank';
import { Store } from '../../common/state/store';
import { heldBackIds } from '../../models/practice/practice-queue';
import { questionsOnSigns, type Sign } from '../../models/signs/sign';

/** The ids of the questions on some signs, in the tests that the learner sits and outside a running exam. */
export function signQuestions(signs: () => readonly Sign[]): Signal<string[]> {
  const [content, store] = [inject(QuestionBank), inject(Store)];
  return computed(() => {
    const heldBack = heldBackIds(store.profile().examAttempts);
    const isAsked = (id: string): boolean => content.syllabuses().some(({ byId }) => byId.has(id));
    return questionsOnSigns(signs(), (id) => isAsked(id) && !heldBack.includes(id));
  });
}
