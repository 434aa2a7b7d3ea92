import { Component } from '@angular/core';
import { IonTabBar } from '@ionic/angular/ion-tab-bar';
import { IonTabButton } from '@ionic/angular/ion-tab-button';
import { IonTabs } from '@ionic/angular/ion-tabs';
import { mdiBookOpenVariant, mdiChartBar, mdiMotorbike } from '@mdi/js';
import { Icon } from './common/ui/icon';

@Component({
  selector: 'app-tabs',
  imports: [IonTabs, IonTabBar, IonTabButton, Icon],
  template: `
    <ion-tabs>
      <ion-tab-bar slot="bottom" aria-label="Secciones">
        @for (tab of tabs; track tab.path) {
          <ion-tab-button [tab]="tab.path" [href]="'/tabs/' + tab.path">
            <app-icon [path]="tab.icon" />
            {{ tab.name }}
          </ion-tab-button>
        }
      </ion-tab-bar>
    </ion-tabs>
  `,
  styles: `
    ion-tab-bar {
      --background: var(--panel);
      --border: 1px solid var(--line);
      --color: var(--muted);
      --color-selected: var(--ink);
      height: 58px;
    }
    ion-tab-button {
      font-size: min(0.8125rem, 16px);
      font-weight: 600;
      letter-spacing: 0;
    }
    app-icon {
      padding: 2px 18px;
      clip-path: polygon(12% 0, 100% 0, 88% 100%, 0 100%);
    }
    .tab-selected app-icon {
      background: var(--lime);
      color: var(--on-lime);
    }
  `,
})
export class Tabs {
  protected readonly tabs = [
    { path: 'home', name: 'Inicio', icon: mdiMotorbike },
    { path: 'theory', name: 'Teoría', icon: mdiBookOpenVariant },
    { path: 'stats', name: 'Progreso', icon: mdiChartBar },
  ];
}
