import { Component, effect, inject, signal } from '@angular/core';
import { NavigationEnd, NavigationError, Router } from '@angular/router';
import { IonApp } from '@ionic/angular/ion-app';
import { IonRouterOutlet } from '@ionic/angular/ion-router-outlet';
import { Store } from './common/state/store';
import { TextSizing } from './common/state/text-sizing';
import { BACK_PRIORITY, onBackButton } from './common/ui/back-button';
import { ignoreDoubleTaps } from './common/ui/double-tap';
import { LoadFailure } from './common/ui/load-failure';
import { HOME, Navigation } from './common/ui/navigation';
import { StartUp } from './start-up';
import { StorageWarning } from './storage-warning';

@Component({
  selector: 'app-root',
  imports: [IonApp, IonRouterOutlet, LoadFailure],
  template: `
    <ion-app [attr.data-progress]="store.isKnown() ? 'known' : 'unknown'">
      <div role="alert">
        @if (failedToLoad()) {
          <app-load-failure class="spread" />
        } @else if (warning(); as warning) {
          <div class="notice spread" data-testid="storage-warning">
            {{ warning.text }}
            <button class="link" (click)="warning.act()">{{ warning.button }}</button>
          </div>
        } @else if (store.hasJustRestored()) {
          <div class="notice spread" data-testid="restored">
            Copia restaurada.
            <button class="link" (click)="store.hasJustRestored.set(false)">Entendido</button>
          </div>
        }
      </div>
      <ion-router-outlet (activate)="startUp.firstScreenShown()" />
    </ion-app>
  `,
  styles: `
    .notice {
      flex-flow: row nowrap;
      padding: calc(6px + var(--ion-safe-area-top, 0px)) var(--gutter) 6px;
      border: 0;
      /* It sits above every screen, so it grows less than their text does. */
      font-size: min(0.875rem, 15px);
      line-height: 1.25;
    }
    .notice ::ng-deep .link {
      flex: none;
      align-self: center;
      font-size: inherit;
    }
    ion-router-outlet {
      position: relative;
      flex: 1;
    }
    :has(> .notice) + ion-router-outlet {
      --ion-safe-area-top: 0px;
    }
  `,
})
export class App {
  protected readonly startUp = inject(StartUp);
  protected readonly failedToLoad = signal(false);
  protected readonly store = inject(Store);
  protected readonly warning = inject(StorageWarning).current;

  constructor() {
    const router = inject(Router);
    const textSizing = inject(TextSizing);
    const navigation = inject(Navigation);
    router.events.subscribe((event) => {
      this.failedToLoad.set(event instanceof NavigationError);
      if (event instanceof NavigationEnd && event.urlAfterRedirects !== HOME) this.store.hasJustRestored.set(false);
    });
    ignoreDoubleTaps();
    onBackButton(BACK_PRIORITY.app, () => {
      if (router.url !== HOME && router.url !== '/welcome') navigation.home();
      else void import('./common/device/leave-app').then(({ leaveApp }) => leaveApp());
    });
    effect(() => {
      document.documentElement.style.fontSize = `${textSizing.size()}%`;
    });
  }
}
