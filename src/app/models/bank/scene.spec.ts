import { describe, expect, it } from 'vitest';
import { aQuestion } from '../../../testing/builders';
import { NO_SCENES, sceneOf } from './scene';

const scenes = {
  assets: ['town.svg', 'night.svg', 'garage.svg'],
  topics: {
    specific: { sections: { Uno: 0, Dos: 2 }, questions: { dark: 1 } },
    common: { sections: { Uno: 2 }, questions: {} },
  },
};

describe("a question's scene", () => {
  it.each([
    ["is its section's", 'plain', {}, 'town.svg'],
    ['changes with the section', 'plain', { lessonSection: 'Dos' }, 'garage.svg'],
    ['is the one chosen for it, if any', 'dark', {}, 'night.svg'],
    ['is chosen apart in each test', 'dark', { topicId: 'common' }, 'garage.svg'],
    ['is none if it has a picture', 'dark', { imageAsset: 'img/sign.svg' }, null],
  ])('%s', (_, id, changes, expected) => {
    expect(sceneOf(scenes, aQuestion(id, { topicId: 'specific', ...changes }))).toBe(expected);
  });

  it('is none if the scenes could not be read', () => {
    expect(sceneOf(NO_SCENES, aQuestion('plain'))).toBeNull();
  });
});
