import { Component, inject, viewChild } from '@angular/core';
import { ReadAloud } from '../../common/state/read-aloud';
import { Store } from '../../common/state/store';
import { SpeakButton } from '../../common/ui/speak-button';

@Component({
  selector: 'app-read-aloud-settings',
  imports: [SpeakButton],
  template: `
    <div class="spread">
      <h2>Voz</h2>
      <app-speak-button subject="una prueba" [lines]="sample" />
    </div>
    <button class="row" role="switch" [attr.aria-checked]="settings().readAloud" (click)="toggle()">
      <span class="text">
        Leer en voz alta
        <small>Cada pregunta y su explicación, sin tocar el altavoz</small>
      </span>
      <span class="switch"></span>
    </button>
    <button class="row" role="switch" [attr.aria-checked]="settings().slowSpeech" (click)="toggleSpeed()">
      <span class="text">Voz más lenta</span>
      <span class="switch"></span>
    </button>
  `,
})
export class ReadAloudSettings {
  private readonly store = inject(Store);
  private readonly sampleButton = viewChild.required(SpeakButton);
  private readonly voice = inject(ReadAloud);
  protected readonly settings = this.store.settings;

  protected readonly sample = ['Así sonarán las preguntas.'];

  /** Turning it on tries the voice, so that a missing one is noticed here. */
  protected toggle(): void {
    const readAloud = !this.settings().readAloud;
    this.store.changeSettings({ readAloud });
    if (readAloud) void this.sampleButton().read();
    else this.voice.stop();
  }

  protected toggleSpeed(): void {
    this.store.changeSettings({ slowSpeech: !this.settings().slowSpeech });
    void this.sampleButton().read();
  }
}
