import { Component, computed, inject, linkedSignal } from '@angular/core';
import { RouterLink } from '@angular/router';
import { Figures } from '../../common/state/figures';
import { QuestionBank } from '../../common/state/question-bank';
import { Meter } from '../../common/ui/meter';
import { Page } from '../../common/ui/page';
import { TestTabs } from '../../common/ui/test-tabs';
import type { TestId } from '../../models/theory-test';

@Component({
  selector: 'app-theory-page',
  imports: [Meter, Page, RouterLink, TestTabs],
  template: `
    <app-page heading="Teoría">
      <app-test-tabs name="theory-test" [tests]="tests()" [(chosen)]="test" />
      <ol class="rows">
        @for (topic of topics(); track topic.id) {
          <li>
            <a class="row" data-testid="topic" [routerLink]="['/topic', topic.id]">
              <span class="display order">{{ topic.order }}</span>
              <span class="text">
                {{ topic.title }}
                <app-meter [value]="topic.mastery" [of]="100" />
                <small class="spread">
                  <span>Vistas {{ topic.seen }} de {{ topic.total }}</span>
                  <span>{{ topic.mastery }}% dominado</span>
                </small>
              </span>
            </a>
          </li>
        }
      </ol>
      <p class="muted small">
        Dominas una pregunta cuando la aciertas en varios días y ya no toca repasarla en tres semanas.
      </p>
    </app-page>
  `,
  styles: `
    .row {
      padding: 12px 16px 10px 12px;
    }
    .order {
      display: grid;
      width: 44px;
      height: 40px;
      flex: none;
      place-content: center;
      background: var(--board);
      clip-path: polygon(7px 0, 100% 0, calc(100% - 7px) 100%, 0 100%);
      color: var(--lime);
      font-size: 24px;
    }
    app-meter {
      height: 4px;
      margin: 7px 0 5px;
    }
    .row small {
      display: flex;
    }
  `,
})
export default class TheoryPage {
  private readonly figures = inject(Figures);
  protected readonly tests = inject(QuestionBank).tests;
  protected readonly test = linkedSignal<TestId>(() => this.figures.studied()[0]?.test.id ?? 'specific');
  protected readonly topics = computed(() => this.figures.topicsOf(this.test()));
}
