import { counted, dateWording, weekdayDate } from '../../common/ui/words';
import type { Day } from '../../models/time/day';
import type { Standing } from '../../models/figures/readiness';
import type { TopicHeading } from '../../models/lesson/topic';
import type { ChartSpec } from './chart';

const shortDate = dateWording({ day: 'numeric', month: 'short' });

const PERCENT_AXIS = {
  min: 0,
  max: 100,
  ticks: { stepSize: 25, callback: (value: string | number): string => `${value}%` },
};
const DAY_AXIS = { grid: { display: false }, ticks: { maxRotation: 0, maxTicksLimit: 5 } };

/** Topics go by their number: at a large text size their titles would not fit a phone. */
export const topicChart = (topics: readonly (Standing & TopicHeading)[]): ChartSpec => ({
  readings: topics.map(({ title, readiness, mastery }) => `${title}: memoria ${readiness}%, dominadas ${mastery}%`),
  configure: ({ ink, accent, line }) => ({
    type: 'bar',
    data: {
      labels: topics.map(({ order }) => `Tema ${order}`),
      datasets: [
        { label: 'Dominadas', data: topics.map(({ mastery }) => mastery), backgroundColor: ink },
        { label: 'Memoria', data: topics.map(({ readiness }) => readiness), backgroundColor: accent },
        { data: topics.map(() => 100), backgroundColor: line },
      ].map((dataset) => ({ ...dataset, barThickness: 10, grouped: false })),
    },
    options: {
      indexAxis: 'y',
      interaction: { mode: 'index', axis: 'y', intersect: false },
      plugins: {
        tooltip: {
          filter: ({ dataset }): boolean => !!dataset.label,
          callbacks: { title: ([item]): string => topics[item?.dataIndex ?? 0]?.title ?? '' },
        },
      },
      scales: {
        x: {
          ...PERCENT_AXIS,
          grid: { display: false },
          ticks: { ...PERCENT_AXIS.ticks, align: 'inner', maxRotation: 0 },
        },
        y: {
          grid: { display: false },
          border: { display: false },
          ticks: { autoSkip: false },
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
