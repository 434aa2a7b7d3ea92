import { describe, expect, it } from 'vitest';
import { afterLook, NEW_VISIT, sectionsRead } from './lesson-visit';

/** An introduction and three sections, each a screen and a half long, looked at from each of these heights. */
const visitAt = (...heights) =>
  heights.reduce((visit, height) => {
    const spans = ['', 'A', 'B', 'C'].map((heading, index) => ({
      heading,
      top: 1.5 * index - height,
      bottom: 1.5 * (index + 1) - height,
    }));
    return afterLook(visit, spans, 'C');
  }, NEW_VISIT);

describe('a visit to a lesson', () => {
  it('counts a section as read once it has stayed on show and its end has been seen', () => {
    expect(sectionsRead(visitAt(1.5, 1.5, 2))).toEqual(['A']);
    expect(sectionsRead(visitAt(1.5, 1.5, 1.5, 1.5, 4.5))).toEqual([]);
    expect(sectionsRead(visitAt(0, 2.2, 3.6, 5))).toEqual([]);
  });

  it('is at the section that leads the screen, and at none at the top or the end', () => {
    expect([0, 1.5, 2.9, 4.6, 5].map((height) => visitAt(height).place)).toEqual([null, 'A', 'B', 'C', null]);
  });

  it('settles only when the learner stays', () => {
    expect(visitAt(1.5, 3).isSettled).toBe(false);
    expect(visitAt(1.5, 3, 3.2).isSettled).toBe(true);
  });
});
