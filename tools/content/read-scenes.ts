import { join } from 'node:path';
import * as v from 'valibot';
import type { Scenes, TopicScenes } from '../../src/app/models/bank/scene';
import { sectionsOf } from '../../src/app/models/lesson/lesson-sections';
import { ContentError } from './content-error';
import { drawingNames } from './drawings';
import { questionsAsked, type TopicSource } from './read-content';
import { readYaml } from './read-yaml';
import { pictureAsset } from './schema';

const SceneNames = v.optional(v.record(v.string(), v.string()), {});

const WrittenScenes = v.strictObject({
  /** What each scene shows, for whoever chooses one. The descriptions are not shipped, since a scene is decoration. */
  scenes: v.record(v.string(), v.pipe(v.string(), v.minLength(15))),
  topics: v.record(v.string(), v.strictObject({ sections: SceneNames, questions: SceneNames })),
});

export interface SceneSource {
  readonly scenes: Scenes;
  /** Names of the scenes' drawings. */
  readonly pictures: readonly string[];
}

/** Reads `scenes.yaml` under `root`, and checks it against the drawings and these topics. */
export function readScenes(sources: readonly TopicSource[], root = 'content'): SceneSource {
  const file = join(root, 'scenes.yaml');
  const written = readYaml(WrittenScenes, file);
  const names = Object.keys(written.scenes);
  const pictures = names.map((name) => `scene-${name}`);

  function refuseUnknown(listed: readonly string[], known: readonly string[], problem: string): void {
    const unknown = listed.find((name) => !known.includes(name));
    if (unknown !== undefined) throw new ContentError(file, `${problem} "${unknown}"`);
  }

  function positions(chosen: Readonly<Record<string, string>>): Record<string, number> {
    refuseUnknown(Object.values(chosen), names, 'there is no scene named');
    return Object.fromEntries(Object.entries(chosen).map(([key, name]) => [key, names.indexOf(name)]));
  }

  function scenesOf(source: TopicSource): TopicScenes {
    const { id, lessonMarkdown } = source.topic;
    const { sections = {}, questions = {} } = written.topics[id] ?? {};
    const asked = questionsAsked([source]);
    const headings = sectionsOf(lessonMarkdown).map(({ heading }) => heading);
    const askedIds = asked.map((question) => question.id);
    const askedSections = asked.map(({ lessonSection }) => lessonSection);
    refuseUnknown(Object.keys(sections), headings, `${id} has no section`);
    refuseUnknown(Object.keys(questions), askedIds, `${id} has no question`);
    refuseUnknown(askedSections, Object.keys(sections), `${id} needs a scene for the section`);
    return { sections: positions(sections), questions: positions(questions) };
  }

  const topicIds = sources.map(({ topic }) => topic.id);
  refuseUnknown(pictures, drawingNames(root), 'there is no drawing named');
  refuseUnknown(Object.keys(written.topics), topicIds, 'there is no topic');
  const topics = Object.fromEntries(sources.map((source) => [source.topic.id, scenesOf(source)]));
  return { scenes: { assets: pictures.map(pictureAsset), topics }, pictures };
}
