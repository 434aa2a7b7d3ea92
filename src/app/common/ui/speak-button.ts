import {
  afterRenderEffect,
  Component,
  computed,
  effect,
  ElementRef,
  inject,
  input,
  signal,
  untracked,
  viewChild,
} from '@angular/core';
import { mdiStop, mdiVolumeHigh } from '@mdi/js';
import { ReadAloud } from '../state/read-aloud';
import { Icon } from './icon';
import { Page } from './page';
import { Sheet } from './sheet';

const HOW_TO_GET_A_VOICE: Readonly<Record<ReadAloud['platform'], string>> = {
  android: 'En los ajustes del móvil, busca «texto a voz» o «síntesis de voz» y descarga la voz de español (España).',
  ios: 'En los ajustes del iPhone, entra en Accesibilidad, busca «Voces» y descarga una de español (España).',
  web: 'Instala una voz en español desde los ajustes de idioma de tu dispositivo y vuelve a abrir el navegador.',
};

/** Reads some lines aloud, or stops. It also stops when they change or it goes. */
@Component({
  selector: 'app-speak-button',
  imports: [Icon, Sheet],
  template: `
    <button
      class="icon-button"
      data-testid="speak"
      [attr.aria-label]="isReading() ? 'Dejar de leer' : 'Escuchar ' + subject()"
      (click)="toggle()"
    >
      <app-icon [path]="isReading() ? icons.stop : icons.speak" />
    </button>
    @if (failures()) {
      <app-sheet heading="Falta una voz">
        <p>Para leer en voz alta hace falta una voz en español que funcione sin conexión.</p>
        <p>{{ help }}</p>
      </app-sheet>
    }
  `,
  styles: `
    :host {
      display: inline-flex;
      flex: none;
    }
    button {
      color: var(--accent);
    }
  `,
})
export class SpeakButton {
  private readonly voice = inject(ReadAloud);
  private readonly sheet = viewChild(Sheet);

  /** A pause follows each. */
  readonly lines = input.required<readonly string[]>();
  /** Completes "Escuchar…". */
  readonly subject = input.required<string>();
  /** Whether the lines are read as they appear, for a learner who has asked for that. */
  readonly automatic = input(false);

  protected readonly icons = { speak: mdiVolumeHigh, stop: mdiStop };
  protected readonly help = HOW_TO_GET_A_VOICE[this.voice.platform];
  protected readonly failures = signal(0);
  protected readonly isReading = computed(() => this.voice.isReadingFor(this));

  constructor() {
    const text = computed(() => this.lines().join('\n'));
    effect((onCleanup) => {
      text();
      untracked(() => {
        // With no voice this stays silent: only a tap is worth interrupting the learner for.
        if (this.automatic() && this.voice.isAutomatic()) void this.voice.read(this.lines(), this);
      });
      onCleanup(() => this.isReading() && this.voice.stop());
    });
    const [page, host] = [inject(Page), inject<ElementRef<HTMLElement>>(ElementRef).nativeElement];
    effect((onCleanup) => {
      // One in the header is always in reach. Any other can be scrolled away.
      if (!this.isReading() || !page.column().contains(host)) return;
      const stop = (): void => this.voice.stop();
      page.stopVoice.set(stop);
      onCleanup(() => page.stopVoice.update((current) => (current === stop ? null : current)));
    });
    afterRenderEffect(() => this.failures() && this.sheet()?.open());
  }

  async read(): Promise<void> {
    const hasVoice = await this.voice.read(this.lines(), this);
    if (!hasVoice) this.failures.update((count) => count + 1);
  }

  protected toggle(): void {
    if (this.isReading()) this.voice.stop();
    else void this.read();
  }
}
