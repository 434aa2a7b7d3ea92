import {
  afterRenderEffect,
  Component,
  DestroyRef,
  type ElementRef,
  inject,
  input,
  signal,
  viewChild,
} from '@angular/core';
import {
  BarController,
  BarElement,
  CategoryScale,
  Chart,
  type ChartConfiguration,
  LinearScale,
  LineController,
  LineElement,
  PointElement,
  Tooltip,
} from 'chart.js';
import { labelSize } from './label-size';

Chart.register(
  BarController,
  BarElement,
  CategoryScale,
  LinearScale,
  LineController,
  LineElement,
  PointElement,
  Tooltip,
);

export type Palette = Readonly<Record<'ink' | 'muted' | 'line' | 'accent', string>>;

export interface ChartSpec {
  /** The same values in words, for a screen reader. */
  readonly readings: readonly string[];
  configure(palette: Palette): ChartConfiguration<'bar' | 'line', (number | null)[], string>;
}

/** A chart in the theme's colours, as high as its parent. */
@Component({
  selector: 'app-chart',
  template: `
    <div><canvas #canvas aria-hidden="true"></canvas></div>
    <ul class="screen-reader-only">
      @for (reading of spec().readings; track $index) {
        <li>{{ reading }}</li>
      }
    </ul>
  `,
  styles: `
    :host,
    div {
      position: relative;
      display: block;
      height: 100%;
    }
  `,
})
export class ChartView {
  private readonly canvas = viewChild.required<ElementRef<HTMLCanvasElement>>('canvas');

  readonly spec = input.required<ChartSpec>();
  /** Percent of the normal size. */
  readonly textSize = input.required<number>();

  constructor() {
    const scheme = matchMedia('(prefers-color-scheme: dark)');
    const isDark = signal(scheme.matches);
    scheme.onchange = (): void => isDark.set(scheme.matches);
    inject(DestroyRef).onDestroy(() => (scheme.onchange = null));

    afterRenderEffect((onCleanup) => {
      isDark();
      const canvas = this.canvas().nativeElement;
      const style = getComputedStyle(canvas);
      const colour = (name: keyof Palette): string => style.getPropertyValue(`--${name}`);
      const palette = { ink: colour('ink'), muted: colour('muted'), line: colour('line'), accent: colour('accent') };
      Object.assign(Chart.defaults, {
        animation: false,
        maintainAspectRatio: false,
        locale: 'es-ES',
        color: palette.muted,
        borderColor: palette.line,
      });
      Chart.defaults.font.family = style.fontFamily;
      Chart.defaults.font.size = labelSize(this.textSize());
      const chart = new Chart(canvas, this.spec().configure(palette));
      onCleanup(() => chart.destroy());
    });
  }
}
