import { Component, ElementRef, inject, input, output, signal, viewChild } from '@angular/core';
import { IonRouterOutlet } from '@ionic/angular/ion-router-outlet';
import { mdiArrowLeft, mdiClose, mdiStop } from '@mdi/js';
import { Store } from '../state/store';
import { BACK_PRIORITY, onBackButton } from './back-button';
import { Icon } from './icon';
import { Navigation } from './navigation';
import { UnknownProgress } from './unknown-progress';

/** A screen's frame: a header, a scrolling column, and a `<footer>` within reach of the thumb. */
@Component({
  selector: 'app-page',
  imports: [Icon, UnknownProgress],
  template: `
    <header>
      @if (leave(); as kind) {
        <button class="icon-button" [attr.aria-label]="leaveLabel()" (click)="pressLeave()">
          <app-icon [path]="icons[kind]" />
        </button>
      }
      <h1 #title tabindex="-1">{{ heading() }}</h1>
      <ng-content select="[slot=end]" />
    </header>
    <ng-content select="[slot=below-header]" />
    <!-- Focusable, so that a keyboard can scroll a page with no controls. -->
    <main #scroller tabindex="0">
      @if (isPersonal() && !store.isKnown()) {
        <app-unknown-progress />
      } @else {
        <ng-content />
      }
    </main>
    @if (stopVoice(); as stop) {
      <button class="voice" (click)="stop()"><app-icon [path]="icons.stop" /> Parar la voz</button>
    }
    <ng-content select="footer" />
  `,
  host: { '(focusin)': 'forgetReturnPoint($event)' },
  styleUrl: './page.css',
})
export class Page {
  private readonly navigation = inject(Navigation);
  private readonly host = inject<ElementRef<HTMLElement>>(ElementRef).nativeElement;
  private readonly outlet = inject(IonRouterOutlet);
  private readonly scroller = viewChild.required<ElementRef<HTMLElement>>('scroller');
  private readonly title = viewChild.required<ElementRef<HTMLElement>>('title');
  protected readonly store = inject(Store);
  protected readonly icons = { back: mdiArrowLeft, close: mdiClose, step: mdiArrowLeft, stop: mdiStop };

  readonly heading = input.required<string>();
  /** `back` returns to the screen before. `close` and `step` only emit `leaving`, for the screen to act on. */
  readonly leave = input<'back' | 'close' | 'step' | null>(null);
  readonly leaveLabel = input('Volver');
  /** For a screen that is all the learner's own figures or settings. It waits until they are known. */
  readonly isPersonal = input(false);
  readonly leaving = output();
  /** Set while something in the column is being read aloud. */
  readonly stopVoice = signal<(() => void) | null>(null);

  constructor() {
    const isOnShow = (): boolean => !this.host.closest('.ion-page-hidden');
    onBackButton(
      BACK_PRIORITY.page,
      () => this.pressLeave(),
      () => !!this.leave() && isOnShow(),
    );
  }

  canGoBack(): boolean {
    return this.outlet.canGoBack();
  }

  /** To the screen before, or to Home if the app was opened on this one. */
  goBack(): void {
    if (this.canGoBack()) this.navigation.back();
    else this.navigation.home();
  }

  /** The element that scrolls. */
  column(): HTMLElement {
    return this.scroller().nativeElement;
  }

  scrollToTop(): void {
    this.column().scrollTop = 0;
  }

  /** For a screen that moves on to its next question. Until it has slid in, either step would only force a layout. */
  startOver(announce: () => void): void {
    if (this.host.closest('.ion-page-invisible')) return;
    this.scrollToTop();
    announce();
  }

  /** For a screen that changes in place. Ionic does the same on arriving at another. */
  announce(): void {
    this.scrollToTop();
    this.title().nativeElement.focus({ preventScroll: true });
  }

  /**
   * Ionic marks the control that led to another screen, and returns to the first that has the mark, but never removes it.
   * Back from a second result would scroll to the first.
   */
  protected forgetReturnPoint({ target }: Event): void {
    (target as Element).removeAttribute('ion-last-focus');
  }

  protected pressLeave(): void {
    if (this.leave() === 'back') this.goBack();
    else this.leaving.emit();
  }
}
