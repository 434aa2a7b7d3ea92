<app-page heading="Acerca de" leave="back">
  <section class="board">
    @for (syllabus of syllabuses(); track syllabus.test.id) {
      <h2 class="headline" [attr.data-testid]="$first ? 'question-count' : 'question-count-common'">
        {{ syllabus.questions.length }} preguntas
      </h2>
      <p>
        En {{ syllabus.topics.length }} temas, para el {{ testName(syllabus.test.id) }} de los permisos A1 y A2.
        {{ $first ? '' : 'Algunas caen en los dos test, y solo las estudias una vez.' }}
      </p>
    }
    <p class="muted small">Teórica Moto {{ version }}</p>
  </section>

  <section class="panel">
    <h2>De dónde salen las preguntas</h2>
    <p><b>Esta app no es de la DGT</b> ni tiene relación con ella, y sus preguntas no son las del examen.</p>
    <p>
      Las preguntas y las lecciones son originales. Las han escrito y comprobado modelos de inteligencia artificial con
      los textos legales delante; no las ha revisado un profesor. Las de técnica, mecánica y primeros auxilios siguen la
      doctrina habitual, porque ninguna norma las regula.
    </p>
    <p>
      La normativa es la vigente a <b>5 de enero de 2027</b>, según los textos consolidados del BOE: el Reglamento
      General de Circulación, en su versión de agosto de 2026, y el resto, en la de abril de 2026. Ante cualquier duda,
      manda el BOE.
    </p>
    <p>Las señales son dibujos propios, y su pictograma puede diferir algo del catálogo de 2025.</p>
  </section>

  <section class="panel">
    <h2>Privacidad</h2>
    <p>
      No hay cuenta, anuncios ni analítica. La app no recoge ni envía ningún dato: tu progreso solo está en este
      dispositivo. Antes de cambiar de móvil o de desinstalarla, exporta una copia desde Ajustes.
    </p>
  </section>

  <section class="panel">
    <h2>Créditos</h2>
    <p class="small">
      Hecha con Angular, Ionic, Capacitor, capacitor-native-settings, Chart.js, Marked, MiniSearch, text-to-speech,
      Valibot y date-fns (licencia MIT), con RxJS y Orama Stemmers (Apache 2.0) y con idb (ISC). Iconos y pictogramas de
      Material Design Icons, de Pictogrammers (Apache 2.0), y de Mapillary (MIT). Tipografía Barlow Condensed, de The
      Barlow Project Authors (SIL OFL 1.1).
    </p>
    <button class="link" (click)="licences.open()">Ver las licencias (en inglés)</button>
  </section>
</app-page>

<app-sheet #licences heading="Licencias">
  @if (licences.isOpen()) {
    <iframe src="assets/licences.txt" title="Texto de las licencias"></iframe>
  }
</app-sheet>
