import { describe, expect, it } from 'vitest';
import { aQuestion } from '../../../testing/builders';
import { mostMissed, testToReview, topicReview } from './final-review';
import { TESTS } from '../theory-test';

const deckOf = (cards) => new Map(Object.entries(cards));

describe('the final review', () => {
  it("gathers a lesson's closing sections and call-outs, and nothing else", () => {
    const lessonMarkdown = [
      'Intro.',
      '## Casco',
      'Texto.',
      '> **Ojo:** abróchalo.',
      '> **Novedad:** siempre homologado.',
      '## Trampas habituales',
      '- Una trampa.',
      '> **Ojo:** y otra.',
    ].join('\n\n');
    const { parts, minutes } = topicReview({ id: 'gear', title: 'Equipo', order: 1, lessonMarkdown });
    expect(parts.map(({ markdown }) => markdown.split(/\n+/))).toEqual([
      ['## Trampas habituales', '- Una trampa.', '> **Ojo:** y otra.', '> **Casco:** abróchalo.'],
      ['## Qué ha cambiado', '> **Casco:** siempre homologado.'],
    ]);
    expect(minutes).toBe(1);
  });

  it('lists the questions missed most, the pending first among equals, and never one that was not missed', () => {
    const questions = ['never', 'unseen', 'cleared', 'pending', 'often'].map((id) => aQuestion(id));
    const deck = deckOf({
      never: { lapses: 0, lastResult: 'correct' },
      cleared: { lapses: 1, lastResult: 'correct' },
      pending: { lapses: 1, lastResult: 'wrong' },
      often: { lapses: 2, lastResult: 'correct' },
    });
    expect(mostMissed(questions, deck).map(({ id }) => id)).toEqual(['often', 'pending', 'cleared']);
  });

  it('is offered on the eve and on the day', () => {
    const offered = [2, 1, 0].map((daysLeft) => testToReview([{ test: TESTS.common, daysLeft }]));
    expect(offered).toEqual([undefined, 'common', 'common']);
  });
});
