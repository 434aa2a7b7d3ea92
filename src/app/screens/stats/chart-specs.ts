import { counted, dateWording, weekdayDate } from '../../common/ui/words';
import type { Day } from '../../models/day';
import type { Standing } from '../../models/readiness';
import type { ChartSpec } from './chart';

const shortDate = dateWording({ day: 'numeric', month: 'short' });

const PERCENT_AXIS = {
  min: 0,
  max: 100,
  ticks: { stepSize: 25, callback: (value: string | number): string => `${value}%` },
};
const DAY_AXIS = { grid: { display: false }, ticks: { maxRotation: 0, maxTicksLimit: 5 } };

/** Each title sits above its bars: beside them it would leave a phone no room. */
export const topicChart = (topics: readonly (Standing & { title: string })[]): ChartSpec => ({
  readings: topics.map(({ title, readiness, mastery }) => `${title}: preparación ${readiness}%, dominado ${mastery}%`),
  configure: ({ ink, accent, line }) => ({
    type: 'bar',
    data: {
      labels: topics.map(({ title }) => title),
      datasets: [
        { label: 'Dominado', data: topics.map(({ mastery }) => mastery), backgroundColor: ink },
        { label: 'Preparación', data: topics.map(({ readiness }) => readiness), backgroundColor: accent },
        { data: topics.map(() => 100), backgroundColor: line },
      ].map((dataset) => ({ ...dataset, barThickness: 10, grouped: false })),
    },
    options: {
      indexAxis: 'y',
      interaction: { mode: 'index', axis: 'y', intersect: false },
      plugins: { tooltip: { filter: ({ dataset }): boolean => !!dataset.label } },
      scales: {
        x: { ...PERCENT_AXIS, grid: { display: false }, ticks: { ...PERCENT_AXIS.ticks, align: 'inner' } },
        y: {
          grid: { display: false },
          border: { display: false },
          ticks: {
            mirror: true,
            autoSkip: false,
            labelOffset: -15,
            padding: 0,
            color: ink,
            font: ({ chart }): { size: number } => ({ size: Math.min(13, chart.width / 24) }),
          },
        },
      },
    },
  }),
});

export const accuracyChart = (days: readonly { day: Day; accuracy: number | null }[]): ChartSpec => ({
  readings: days
    .filter(({ accuracy }) => accuracy !== null)
    .map(({ day, accuracy }) => `${shortDate(day)}: ${accuracy}% de aciertos`),
  configure: ({ accent }) => ({
    type: 'line',
    data: {
      labels: days.map(({ day }) => shortDate(day)),
      datasets: [
        {
          label: '% de aciertos',
          data: days.map(({ accuracy }) => accuracy),
          borderColor: accent,
          backgroundColor: accent,
          spanGaps: true,
          clip: false,
        },
      ],
    },
    options: { interaction: { intersect: false }, scales: { x: DAY_AXIS, y: PERCENT_AXIS } },
  }),
});

export const forecastChart = (days: readonly { day: Day; due: number }[]): ChartSpec => ({
  readings: days.map(({ day, due }) => `${weekdayDate(day)}: ${counted(due, 'repaso')}`),
  configure: ({ accent }) => ({
    type: 'bar',
    data: {
      labels: days.map(({ day }, index) => (index ? shortDate(day) : 'Hoy')),
      datasets: [{ label: 'Repasos', data: days.map(({ due }) => due), backgroundColor: accent }],
    },
    options: {
      interaction: { mode: 'index', intersect: false },
      scales: { x: DAY_AXIS, y: { suggestedMax: 4, ticks: { precision: 0, maxTicksLimit: 5 } } },
    },
  }),
});
