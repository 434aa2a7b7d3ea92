import type { Question } from './question';

/** A topic's scenes, each as its position in `Scenes.assets`. */
export interface TopicScenes {
  /** By the section's heading. */
  readonly sections: Readonly<Record<string, number>>;
  /** By id, for the questions that their section's scene would contradict or give away. */
  readonly questions: Readonly<Record<string, number>>;
}

/** The road scenes that decorate a mock exam, as `scenes.json` holds them. */
export interface Scenes {
  /** Relative to the content folder. */
  readonly assets: readonly string[];
  /** By the topic's id, so a question that both tests ask has a scene in each. */
  readonly topics: Readonly<Record<string, TopicScenes>>;
}

export const NO_SCENES: Scenes = { assets: [], topics: {} };

/** The scene chosen for this question, or else its section's. A question with a picture of its own has none. */
export function sceneOf({ assets, topics }: Scenes, question: Question): string | null {
  const topic = topics[question.topicId];
  const position = topic?.questions[question.id] ?? topic?.sections[question.lessonSection];
  return question.imageAsset || position === undefined ? null : (assets[position] ?? null);
}
