<app-page heading="Teoría">
  <a slot="end" class="link" routerLink="/search"><app-icon [path]="icons.search" /> Buscar</a>
  <nav aria-label="Consultar y repasar">
    <a routerLink="/signs"><app-icon [path]="icons.signs" /> Señales</a>
    <a routerLink="/glossary"><app-icon [path]="icons.glossary" /> Glosario</a>
    <a [routerLink]="['/final-review', test()]"><app-icon [path]="icons.review" /> Repaso final</a>
    <a routerLink="/exam-guide"><app-icon [path]="icons.guide" /> Cómo es el examen</a>
  </nav>
  <app-test-tabs name="theory-test" [tests]="content.tests()" [(chosen)]="test" />
  <section class="board personal">
    <div class="spread">
      <h2 data-testid="stages-done">{{ stagesDone() }} de {{ course().length }} etapas</h2>
      @if (figures.examStanding(test()) === 'passed') {
        <b class="right small" data-testid="exam-standing">{{ passedTitle() }}</b>
      } @else if (next(); as stage) {
        <a class="link small" data-testid="next-stage" [routerLink]="stageUrl(stage)">Ir a la siguiente</a>
      }
    </div>
    <app-course-meter [test]="test()" />
  </section>
  <ol class="stack">
    @for (topic of topics().slice(0, rendered()); track topic.id) {
      <li>
        <div class="lesson-row">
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
        </div>
        <app-stage-list [stages]="stagesByTopic().get(topic.id) ?? []" [next]="next()" />
      </li>
    }
  </ol>
  <p class="muted small">
    Puedes hacer las etapas en el orden que quieras, y repetirlas. Una pregunta cuenta como sabida si la acertaste la
    última vez, y como dominada tras acertarla cinco días distintos sin fallarla.
  </p>
</app-page>
