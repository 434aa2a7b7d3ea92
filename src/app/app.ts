import { Component, effect, inject, signal } from '@angular/core';
import { NavigationError, Router } from '@angular/router';
import { IonApp } from '@ionic/angular/ion-app';
import { IonRouterOutlet } from '@ionic/angular/ion-router-outlet';
import { TextSizing } from './common/state/text-sizing';
import { BACK_PRIORITY, onBackButton } from './common/ui/back-button';
import { ignoreDoubleTaps } from './common/ui/double-tap';
import { HOME, Navigation } from './common/ui/navigation';
import { StartUp } from './start-up';
import { StorageWarning } from './storage-warning';

@Component({
  selector: 'app-root',
  imports: [IonApp, IonRouterOutlet],
  template: `
    <ion-app>
      <div role="alert">
        @if (failedToLoad()) {
          <div class="notice spread">
            No se ha podido cargar esta parte de la app.
            <button class="link" (click)="reload()">Volver a cargar</button>
          </div>
        } @else if (warning(); as warning) {
          <div class="notice spread" data-testid="storage-warning">
            {{ warning.text }}
            <button class="link" (click)="warning.act()">{{ warning.button }}</button>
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
      font-size: min(0.875rem, 16px);
    }
    .link {
      flex: none;
      align-self: center;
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
  protected readonly warning = inject(StorageWarning).current;

  constructor() {
    const router = inject(Router);
    const textSizing = inject(TextSizing);
    const navigation = inject(Navigation);
    router.events.subscribe((event) => this.failedToLoad.set(event instanceof NavigationError));
    ignoreDoubleTaps();
    onBackButton(BACK_PRIORITY.app, () => {
      if (router.url !== HOME && router.url !== '/welcome') navigation.home();
      else void import('./common/device/leave-app').then(({ leaveApp }) => leaveApp());
    });
    effect(() => {
      document.documentElement.style.fontSize = `${textSizing.size()}%`;
    });
  }

  protected reload(): void {
    location.reload();
  }
}
