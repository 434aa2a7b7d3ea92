import { afterNextRender, computed, DestroyRef, Directive, ElementRef, inject, input, signal } from '@angular/core';
import { Store } from '../../common/state/store';
import { onLeavingScreen } from '../../common/ui/navigation';
import { Page } from '../../common/ui/page';
import { progressIn, withProgress } from '../../models/lesson/lesson-progress';
import { afterLook, LOOK_MS, NEW_VISIT, sectionsRead } from '../../models/lesson/lesson-visit';
import { recordLesson } from '../../models/profile/profile';
import { LessonScroll } from './lesson-scroll';

/** For an element of a page that holds `<section data-heading>`s: it keeps the place, and ticks the sections as they are read. */
@Directive({ selector: '[appReading]' })
export class Reading {
  private readonly store = inject(Store);
  private readonly page = inject(Page);

  /** The lesson whose sections they are. Empty for a text that has no ticks. */
  readonly topicId = input('', { alias: 'appReading' });
  /** Given when the whole lesson is on show, which alone moves the place where it opens. */
  readonly lastHeading = input<string>();
  /** The section and the anchor of a sentence that search found, to be pointed out on opening. */
  readonly sought = input<{ readonly section?: string; readonly at?: string }>({});

  readonly scroll = computed(() => new LessonScroll(this.page.column()));
  readonly visit = signal(NEW_VISIT);

  constructor() {
    const host = inject<ElementRef<HTMLElement>>(ElementRef).nativeElement;
    const hold = (): void => this.scroll().hold();
    const resizes = new ResizeObserver(hold);
    afterNextRender(() => {
      const { section, at } = this.sought();
      if (section && at) this.scroll().pointOut(section, at);
      resizes.observe(host);
      this.page.column().addEventListener('scroll', hold, { passive: true });
    });
    const timer = setInterval(() => this.look(), LOOK_MS);
    inject(DestroyRef).onDestroy(() => {
      resizes.disconnect();
      clearInterval(timer);
    });
    onLeavingScreen(() => this.look({ isLeaving: true }));
  }

  /** Saves only once the learner has stopped or leaves, and only if there is something new. */
  private look({ isLeaving = false } = {}): void {
    const topicId = this.topicId();
    if (!topicId || !this.scroll().isOnShow()) return;
    const visit = afterLook(this.visit(), this.scroll().spans(), this.lastHeading());
    this.visit.set(visit);
    if (!visit.isSettled && !isLeaving) return;
    const { lessons } = this.store.settings();
    const { place, at } = this.lastHeading() ? visit : progressIn(lessons, topicId);
    const progress = { topicId, place, at, read: sectionsRead(visit) };
    if (withProgress(lessons, progress) !== lessons) this.store.apply((profile) => recordLesson(profile, progress));
  }
}
