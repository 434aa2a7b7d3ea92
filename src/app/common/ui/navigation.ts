import { inject, Injectable } from '@angular/core';
import { NavController } from '@ionic/angular/nav-controller';

export const HOME = '/tabs/home';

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

  /** Forgets every screen so far. */
  startAtHome(): void {
    void this.controller.navigateRoot(HOME, { replaceUrl: true });
  }

  home(): void {
    void this.controller.navigateBack(HOME, { replaceUrl: true });
  }
}
