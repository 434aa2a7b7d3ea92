import { Component, computed, effect, inject, signal } from '@angular/core';
import { NavigationError, Router } from '@angular/router';
import { IonApp } from '@ionic/angular/ion-app';
import { IonRouterOutlet } from '@ionic/angular/ion-router-outlet';
import type { StorageProblem } from './common/state/autosave';
import { Store } from './common/state/store';
import { TextSizing } from './common/state/text-sizing';
import { BACK_PRIORITY, onBackButton } from './common/ui/back-button';
import { ignoreDoubleTaps } from './common/ui/double-tap';
import { HOME, Navigation } from './common/ui/navigation';
import { StartUp } from './start-up';

const WARNINGS: Readonly<Record<StorageProblem, string>> = {
  unreadable: 'No se ha podido leer tu progreso. Puedes seguir: lo que hagas se le sumará en cuanto se pueda leer.',
  unsaved: 'No se han podido guardar los últimos cambios. Comprueba que queda espacio y no cierres la app.',
  newer: 'Tu progreso es de una versión más nueva de la app. Actualízala: hasta entonces no se guardará nada.',
  damaged: 'Tu progreso está dañado y no se guardará nada. En Ajustes puedes restaurar una copia o empezar de cero.',
};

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
            {{ warning }}
            <button class="link" (click)="store.retry()">Reintentar</button>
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
  protected readonly store = inject(Store);
  protected readonly startUp = inject(StartUp);
  protected readonly failedToLoad = signal(false);
  protected readonly warning = computed(() => {
    const problem = this.store.problem();
    return problem && WARNINGS[problem];
  });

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
