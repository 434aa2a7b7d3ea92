import { Component, computed, inject, linkedSignal } from '@angular/core';
import { RouterLink } from '@angular/router';
import { mdiAlertOutline, mdiBookAlphabet, mdiFlagCheckered, mdiMagnify, mdiPlay } from '@mdi/js';
import { Figures } from '../../common/state/figures';
import { QuestionBank } from '../../common/state/question-bank';
import { gradually } from '../../common/ui/gradually';
import { Icon } from '../../common/ui/icon';
import { Page } from '../../common/ui/page';
import { StandingBar } from '../../common/ui/standing-bar';
import { TestTabs } from '../../common/ui/test-tabs';
import type { TestId } from '../../models/theory-test';

@Component({
  selector: 'app-theory-page',
  imports: [Icon, Page, RouterLink, StandingBar, TestTabs],
  template: `
    <app-page heading="Teoría">
      <a slot="end" class="link" routerLink="/search"><app-icon [path]="icons.search" /> Buscar</a>
      <nav aria-label="Consultar y repasar">
        <a routerLink="/signs"><app-icon [path]="icons.signs" /> Señales</a>
        <a routerLink="/glossary"><app-icon [path]="icons.glossary" /> Glosario</a>
        <a [routerLink]="['/final-review', test()]"><app-icon [path]="icons.review" /> Repaso final</a>
      </nav>
      <app-test-tabs name="theory-test" [tests]="tests()" [(chosen)]="test" />
      <ol class="rows">
        @for (topic of topics().slice(0, rendered()); track topic.id) {
          <li>
            <a class="row" data-testid="topic" [routerLink]="['/topic', topic.id]">
              <span class="display order">{{ topic.order }}</span>
              <span class="text">
                {{ topic.title }}
                <app-standing-bar [standing]="topic">
                  @if (topic.mastery) {
                    · {{ topic.mastery }}% dominado
                  }
                </app-standing-bar>
              </span>
            </a>
            <a
              class="icon-button"
              data-testid="topic-practice"
              [attr.aria-label]="'Practicar: ' + topic.title"
              [routerLink]="['/practice/topic', { topic: topic.id }]"
            >
              <app-icon [path]="icons.practise" />
            </a>
          </li>
        }
      </ol>
      <p class="muted small">
        Una pregunta cuenta como sabida si la acertaste la última vez. La dominas cuando la aciertas en varios días y ya
        no toca repasarla en tres semanas.
      </p>
    </app-page>
  `,
  styleUrl: './theory-page.css',
})
export default class TheoryPage {
  private readonly figures = inject(Figures);
  protected readonly icons = {
    search: mdiMagnify,
    signs: mdiAlertOutline,
    glossary: mdiBookAlphabet,
    review: mdiFlagCheckered,
    practise: mdiPlay,
  };
  protected readonly tests = inject(QuestionBank).tests;
  protected readonly test = linkedSignal<TestId>(() => this.figures.studied()[0]?.test.id ?? 'specific');
  protected readonly topics = computed(() => this.figures.topicsOf(this.test()));
  /** A screenful at first, and then the rest together. */
  protected readonly rendered = gradually(9, () => 0);
}
