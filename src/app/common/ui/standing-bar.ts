import { Component, computed, input } from '@angular/core';
import type { Standing } from '../../models/figures/readiness';
import { counted } from './words';

/** Some questions as known, missed and unseen: a bar, and the same in words. Its content follows the words. */
@Component({
  selector: 'app-standing-bar',
  template: `
    @let counts = standing();
    <span class="bar" aria-hidden="true">
      <span class="known" [style.flex-grow]="counts.known"></span>
      <span class="missed" [style.flex-grow]="counts.mistakes"></span>
      <span [style.flex-grow]="counts.total - counts.seen"></span>
    </span>
    <span class="words" data-testid="standing">
      @for (part of parts(); track $index) {
        <span>{{ part }}{{ $last ? '' : ' ·' }}</span
        >{{ ' ' }}
      }
      <ng-content />
    </span>
  `,
  host: { class: 'personal' },
  styles: `
    :host,
    .words {
      display: block;
    }
    .bar {
      display: flex;
      height: 6px;
      margin: 6px 0 5px;
      background: var(--line);
      transform: skewX(-20deg);
    }
    .known {
      background: var(--accent);
    }
    /* Hatched, so that it differs from the known part by more than colour. */
    .missed {
      background: repeating-linear-gradient(90deg, transparent 0 1px, var(--wrong) 1px 4px);
    }
    .words {
      color: var(--muted);
      font-size: 0.8125em;
      font-weight: 400;
    }
    .words > span {
      display: inline-block;
    }
  `,
})
export class StandingBar {
  readonly standing = input.required<Standing>();

  protected readonly parts = computed(() => {
    const { total, seen, known, mistakes } = this.standing();
    const parts = [
      known && counted(known, 'sabida'),
      mistakes && counted(mistakes, 'fallada'),
      total > seen && `${seen ? total - seen : counted(total, 'pregunta')} sin ver`,
    ];
    return parts.filter(Boolean);
  });
}
