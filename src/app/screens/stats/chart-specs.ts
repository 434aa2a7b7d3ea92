import { dateWording, weekdayDate } from '../../common/ui/date-words';
import { counted } from '../../common/ui/words';
import type { Day } from '../../models/time/day';
import type { Standing } from '../../models/figures/readiness';
import type { TopicHeading } from '../../models/lesson/topic';
import { sortedBy } from '../../models/ordering';
import type { ExamAttempt } from '../../models/exam/exam';
import type { TheoryTest } from '../../models/theory-test';
import type { ChartSpec } from './chart';
import { labelSize } from './label-size';

const shortDate = dateWording('d MMM');

const PERCENT_AXIS = {
  min: 0,
  max: 100,
  ticks: { stepSize: 25, callback: (value: string | number): string => `${value}%` },
};
const DAY_AXIS = { grid: { display: false }, ticks: { maxRotation: 0, maxTicksLimit: 5, autoSkipPadding: 12 } };

/** Older ones would crowd the chart. */
const MOCKS_DRAWN = 30;

/** `mocks` are one test's, oldest first. The pass line is the axis's grid line at the pass mark. */
export function mockChart({ questions, passMark }: TheoryTest, mocks: readonly ExamAttempt[]): ChartSpec {
  const drawn = mocks.map((mock, index) => ({ ...mock, number: index + 1 })).slice(-MOCKS_DRAWN);
  const min = Math.min(questions / 2, ...drawn.map(({ score }) => score - (score % 5)));
  return {
    readings: drawn.map(({ number, score }) => `Simulacro ${number}: ${score} de ${questions}`),
    configure: ({ ink, muted, accent, line }) => ({
      type: 'line',
      data: {
        labels: drawn.map(({ number }) => `${number}.º`),
        datasets: [
          {
            label: 'Aciertos',
            data: drawn.map(({ score }) => score),
            borderColor: muted,
            borderWidth: 1.5,
            pointBackgroundColor: drawn.map(({ passed }) => (passed ? accent : line)),
            pointRadius: 4,
            clip: false,
          },
        ],
      },
      options: {
        interaction: { mode: 'index', intersect: false },
        layout: { padding: { top: 6 } },
        scales: {
          x: { ...DAY_AXIS, offset: true, ticks: { maxRotation: 0, maxTicksLimit: 10 } },
          y: {
            min,
            max: questions,
            afterBuildTicks: (axis): void => {
              axis.ticks = [min, passMark, questions].map((value) => ({ value }));
            },
            ticks: {
              autoSkip: false,
              callback: (value): string => (value === passMark ? `Apto: ${value}` : value === min ? `${min}` : ''),
            },
            grid: { color: ({ tick }): string => (tick?.value === passMark ? ink : line) },
          },
        },
      },
    }),
  };
}

/** In a wide system font, as a share of its size. */
const LETTER_WIDTH = 0.56;

/** A title goes above its bar. In large text it takes two lines. */
const titleLines = (textSize: number): number => (textSize > 100 ? 2 : 1);
const titleHeight = (textSize: number): number => titleLines(textSize) * 1.2 * labelSize(textSize);

export const topicChartHeight = (topics: number, textSize: number): number =>
  topics * (titleHeight(textSize) + 18) + titleHeight(textSize) + 2 * labelSize(textSize);

/** Two lines break at the space nearest to the middle. A single word goes on the second line, next to its bar. */
function linesOf(title: string, textSize: number): string[] {
  if (titleLines(textSize) === 1) return [title];
  const spaces = [...title.matchAll(/ /g)].map(({ index }) => index);
  const [at = -1] = sortedBy(spaces, (space) => Math.abs(space - title.length / 2));
  return [title.slice(0, Math.max(0, at)), title.slice(at + 1)];
}

export const topicChart = (topics: readonly (Standing & TopicHeading)[], textSize: number): ChartSpec => ({
  readings: topics.map(({ title, readiness, mastery }) => `${title}: memoria ${readiness}%, dominadas ${mastery}%`),
  configure: ({ ink, accent, line }) => ({
    type: 'bar',
    data: {
      labels: topics.map(({ title }) => title),
      datasets: [
        { label: 'Dominadas', data: topics.map(({ mastery }) => mastery), backgroundColor: ink },
        { label: 'Memoria', data: topics.map(({ readiness }) => readiness), backgroundColor: accent },
        { data: topics.map(() => 100), backgroundColor: line },
      ].map((dataset) => ({ ...dataset, barThickness: 8, grouped: false })),
    },
    options: {
      indexAxis: 'y',
      interaction: { mode: 'index', axis: 'y', intersect: false },
      layout: { padding: { top: titleHeight(textSize) / 2 } },
      plugins: { tooltip: { filter: ({ dataset }): boolean => !!dataset.label } },
      scales: {
        x: {
          ...PERCENT_AXIS,
          grid: { display: false },
          ticks: { ...PERCENT_AXIS.ticks, align: 'inner', maxRotation: 0 },
        },
        y: {
          grid: { display: false },
          border: { display: false },
          ticks: {
            autoSkip: false,
            mirror: true,
            padding: 0,
            color: ink,
            labelOffset: -titleHeight(textSize) / 2 - 5,
            callback: (_, index): string[] => linesOf(topics[index]?.title ?? '', textSize),
            // A canvas cuts off what does not fit, so on a narrow phone the titles shrink instead.
            font: ({ chart }): { size: number } => {
              const letters = topics.flatMap(({ title }) => linesOf(title, textSize)).map(({ length }) => length);
              return { size: Math.min(labelSize(textSize), chart.width / (LETTER_WIDTH * Math.max(...letters))) };
            },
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
