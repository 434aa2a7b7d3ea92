import { afterRenderEffect, Component, computed, effect, input, signal, untracked, viewChild } from '@angular/core';
import { mdiStop, mdiVolumeHigh } from '@mdi/js';
import { Icon } from './icon';
import { Sheet } from './sheet';

/** What the button needs of `ReadAloud`, which the screen hands to it. */
export interface Speaker {
  readonly platform: 'android' | 'ios' | 'web';
  isAutomatic(): boolean;
  isReadingFor(owner: object): boolean;
  read(lines: readonly string[], owner: object): Promise<boolean>;
  stop(): void;
}

const HOW_TO_GET_A_VOICE: Readonly<Record<Speaker['platform'], string>> = {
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
        <p>{{ help[speaker().platform] }}</p>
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
  private readonly sheet = viewChild(Sheet);

  readonly speaker = input.required<Speaker>();
  /** A pause follows each. */
  readonly lines = input.required<readonly string[]>();
  /** Completes "Escuchar…". */
  readonly subject = input.required<string>();
  /** Whether the lines are read as they appear, for a learner who has asked for that. */
  readonly automatic = input(false);

  protected readonly icons = { speak: mdiVolumeHigh, stop: mdiStop };
  protected readonly help = HOW_TO_GET_A_VOICE;
  protected readonly failures = signal(0);
  protected readonly isReading = computed(() => this.speaker().isReadingFor(this));

  constructor() {
    const text = computed(() => this.lines().join('\n'));
    effect((onCleanup) => {
      text();
      untracked(() => {
        // With no voice this stays silent: only a tap is worth interrupting the learner for.
        if (this.automatic() && this.speaker().isAutomatic()) void this.speaker().read(this.lines(), this);
      });
      onCleanup(() => this.isReading() && this.speaker().stop());
    });
    afterRenderEffect(() => this.failures() && this.sheet()?.open());
  }

  async read(): Promise<void> {
    const hasVoice = await this.speaker().read(this.lines(), this);
    if (!hasVoice) this.failures.update((count) => count + 1);
  }

  protected toggle(): void {
    if (this.isReading()) this.speaker().stop();
    else void this.read();
  }
}
