import { Component, signal } from '@angular/core';
import { IonTabs } from '@ionic/angular/ion-tabs';
import { mdiBookOpenVariant, mdiChartBar, mdiMotorbike } from '@mdi/js';
import { Icon } from './common/ui/icon';

/** Ionic keeps each tab's page. The bar is plain HTML, because Ionic's own holds up the first screen. */
@Component({
  selector: 'app-tabs',
  imports: [IonTabs, Icon],
  template: `
    <ion-tabs #pages (ionTabsWillChange)="selected.set($event.tab)">
      <div class="bar" role="tablist" aria-label="Secciones">
        @for (tab of tabs; track tab.path) {
          <button role="tab" [attr.aria-selected]="tab.path === selected()" (click)="pages.select(tab.path)">
            <app-icon [path]="tab.icon" />
            {{ tab.name }}
          </button>
        }
      </div>
    </ion-tabs>
  `,
  styles: `
    .bar {
      display: flex;
      justify-content: center;
      padding: 0 var(--ion-safe-area-right, 0px) var(--ion-safe-area-bottom, 0px) var(--ion-safe-area-left, 0px);
      border-top: 1px solid var(--line);
      background: var(--panel);
    }
    button {
      display: flex;
      height: 58px;
      flex: 0 1 168px;
      flex-direction: column;
      align-items: center;
      justify-content: center;
      color: var(--muted);
      font-size: min(0.8125rem, 16px);
      font-weight: 600;
    }
    button:active {
      background: var(--pressed);
    }
    app-icon {
      padding: 2px 18px;
      clip-path: polygon(12% 0, 100% 0, 88% 100%, 0 100%);
    }
    [aria-selected='true'] {
      color: var(--ink);
    }
    [aria-selected='true'] app-icon {
      background: var(--lime);
      color: var(--on-lime);
    }
  `,
})
export class Tabs {
  protected readonly selected = signal('');
  protected readonly tabs = [
    { path: 'home', name: 'Inicio', icon: mdiMotorbike },
    { path: 'theory', name: 'Teoría', icon: mdiBookOpenVariant },
    { path: 'stats', name: 'Progreso', icon: mdiChartBar },
  ];
}
