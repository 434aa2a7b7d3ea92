import { computed, DOCUMENT, inject, Injectable, signal, untracked } from '@angular/core';
import { NavigationStart, Router } from '@angular/router';
import { filter, fromEvent, merge } from 'rxjs';
import { spoken } from '../../models/speech';
import { Clock } from '../device/clock';
import { PLATFORM } from '../device/platform';
import { Store } from './store';

const speech = (): Promise<typeof import('../device/speech')> => import('../device/speech');

/** Of the voice's usual speed. */
const SLOW_RATE = 0.75;

/** The app's one voice. It says one text at a time, and stops when a dialog opens, or the screen or the app is left. */
@Injectable({ providedIn: 'root' })
export class ReadAloud {
  private readonly settings = inject(Store).settings;
  private readonly reading = signal<{ readonly owner: object } | null>(null);

  readonly platform = PLATFORM;
  readonly isAutomatic = computed(() => this.settings().readAloud);

  constructor() {
    const leaves = inject(Router).events.pipe(filter((event) => event instanceof NavigationStart));
    // A dialog covers the buttons that would stop it.
    const dialogs = fromEvent(inject(DOCUMENT), 'focusin').pipe(
      filter(({ target }) => target instanceof Element && !!target.closest('dialog, ion-alert')),
    );
    merge(leaves, dialogs, inject(Clock).pauses).subscribe(() => this.stop());
  }

  isReadingFor(owner: object): boolean {
    return this.reading()?.owner === owner;
  }

  /** Says each line in turn. Resolves to false if there is no voice that works, and may never resolve if stopped. */
  async read(lines: readonly string[], owner: object): Promise<boolean> {
    const reading = { owner };
    const isCurrent = (): boolean => this.reading() === reading;
    this.reading.set(reading);
    try {
      const { findVoice, say } = await speech();
      const voice = await findVoice();
      if (!voice) return !isCurrent();
      for (const line of lines)
        if (isCurrent()) await say(spoken(line), voice, this.settings().slowSpeech ? SLOW_RATE : 1);
      return true;
    } catch {
      return !isCurrent();
    } finally {
      if (isCurrent()) this.reading.set(null);
    }
  }

  stop(): void {
    // An effect that opens a dialog gets here, and must not come to depend on the voice.
    if (!untracked(this.reading)) return;
    this.reading.set(null);
    void speech().then(({ hush }) => hush());
  }
}
