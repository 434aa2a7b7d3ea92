import { computed, DestroyRef, effect, inject, Injectable, untracked } from '@angular/core';
import { NavigationStart, Router } from '@angular/router';
import { NavController } from '@ionic/angular/nav-controller';

export const HOME = '/tabs/home';

/** For what is modal: the browser's buttons, a reminder or an exam's end can change the screen underneath it. */
export function onLeavingScreen(handle: () => void): void {
  const subscription = inject(Router).events.subscribe((event) => event instanceof NavigationStart && handle());
  inject(DestroyRef).onDestroy(() => subscription.unsubscribe());
}

/** The ways to move between screens, which know each other only by URL. */
@Injectable({ providedIn: 'root' })
export class Navigation {
  private readonly controller = inject(NavController);

  open(url: string): void {
    void this.controller.navigateForward(url);
  }

  /** For a screen that is over, such as a graded exam: going back skips it. */
  replace(url: string): void {
    void this.controller.navigateForward(url, { replaceUrl: true });
  }

  back(): void {
    this.controller.back();
  }

  /** For a screen that time, or another tab, can leave with nothing to show. Call it from the screen's constructor. */
  homeWhen(isOutdated: () => boolean): void {
    const outdated = computed(isOutdated);
    effect(() => outdated() && untracked(() => this.home()));
  }

  /** Forgets every screen so far. */
  startAtHome(): void {
    void this.controller.navigateRoot(HOME, { replaceUrl: true });
  }

  /** Goes on to `next`, if given, which then starts afresh even if it was the screen on show. */
  home(next?: string): void {
    void this.controller.navigateBack(HOME, { replaceUrl: true, animated: !next }).then(() => next && this.open(next));
  }
}
