import { spawnSync } from 'node:child_process';
import { existsSync, mkdirSync, mkdtempSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { dirname, join, resolve } from 'node:path';
import { pathToFileURL } from 'node:url';
import { describe, expect, it, onTestFinished } from 'vitest';
import { stringify } from 'yaml';
import { sceneOf } from '../../src/app/models/bank/scene';
import { unpackSyllabus } from '../../src/app/models/bank/syllabus';
import { drawingBuilder } from './drawings';
import { questionsAsked, questionsWritten, readContent, topicsOf } from './read-content';
import { readScenes } from './read-scenes';

const QUESTIONS = 'topics/casco/questions.yaml';
const LESSON = 'topics/casco/lesson.md';
const DRAWING = 'drawings/casco.svg';
const svg = (body, viewBox = '0 0 320 200') =>
  `<svg xmlns="http://www.w3.org/2000/svg" viewBox="${viewBox}">${body}</svg>`;
const [yes, no, maybe] = ['Sí.', 'No.', 'A veces.'];
const written = (changes = {}) => ({
  id: 'casco-001',
  section: 'El casco',
  text: '¿Lleva bien puesto el casco?',
  picture: { name: 'casco', alt: 'Un motorista con casco.' },
  options: [{ wrong: yes }, { right: no }, { wrong: maybe }],
  explanation: 'Sin abrochar, el casco sale despedido. '.repeat(3),
  ...changes,
});
const withQuestions = (...questions) => ({ [QUESTIONS]: stringify(questions) });
const withScenes = (topics, scenes = { day: 'Una carretera de día.', night: 'Una carretera de noche.' }) => ({
  'scenes.yaml': stringify({ scenes, topics }),
});

/** A sound content folder, but for `changes`. */
function aContentFolder(changes = {}) {
  const project = mkdtempSync(join(tmpdir(), 'content-'));
  onTestFinished(() => rmSync(project, { recursive: true }));
  const files = {
    'topics/casco/topic.yaml': 'title: El casco\norder: 1',
    [LESSON]: '## El casco\n\n![Un casco](casco)',
    [DRAWING]: svg('<use href="#calota"/>'),
    'drawings/parts/casco.svg': svg('<circle id="calota" r="47"/>'),
    'drawings/scene-day.svg': svg('<circle r="1"/>'),
    'drawings/scene-night.svg': svg('<circle r="2"/>'),
    ...withScenes({ casco: { sections: { 'El casco': 'day' } } }),
    ...withQuestions(written()),
    ...changes,
  };
  for (const [name, text] of Object.entries(files)) {
    mkdirSync(dirname(join(project, 'content', name)), { recursive: true });
    writeFileSync(join(project, 'content', name), text);
  }
  return join(project, 'content');
}

function build(root) {
  const tsx = pathToFileURL(resolve('node_modules/tsx/dist/loader.mjs')).href;
  const command = ['--import', tsx, resolve('tools/content/build.ts'), '--out', 'out'];
  return {
    ...spawnSync(process.execPath, command, { cwd: dirname(root), encoding: 'utf8' }),
    out: join(root, '../out'),
  };
}

describe('a right option that is reworded', () => {
  const keyOf = (option) => {
    const options = [{ wrong: yes }, option, { wrong: maybe }];
    return questionsWritten(readContent(aContentFolder(withQuestions(written({ options })))).topics)[0].key;
  };

  it('keeps its key only if the content says what it was', () => {
    expect(keyOf({ right: 'No, nunca.', was: no })).toBe(keyOf({ right: no }));
    expect(keyOf({ right: 'No, nunca.' })).not.toBe(keyOf({ right: no }));
  });
});

describe('the glossary', () => {
  const glossaryOf = (terms, synonyms = []) => ({
    'glossary/terms.yaml': stringify(terms.map((term) => ({ meaning: 'Una parte de la vía pública.', ...term }))),
    'glossary/synonyms.yaml': stringify(synonyms),
  });

  it('sorts the terms as Spanish does, and marks a name unless told otherwise', () => {
    const { glossary } = readContent(aContentFolder(glossaryOf([{ name: 'Vía', wordings: [] }, { name: 'Ángulo' }])));
    expect(glossary.terms.map(({ name, wordings }) => [name, wordings])).toEqual([
      ['Ángulo', ['Ángulo']],
      ['Vía', []],
    ]);
  });

  it.each([
    [
      glossaryOf([{ name: 'Arcén' }, { name: 'Orilla', wordings: ['arcenes'] }]),
      /terms.yaml.*"arcenes" is listed twice/,
    ],
    [glossaryOf([], [['coche', 'turismo', 'coches']]), /synonyms.yaml.*"coches" is listed twice/],
    [glossaryOf([{ name: 'Arcén', meaning: '' }]), /terms.yaml.*meaning/],
  ])('refuses a faulty glossary: %#', (files, message) => {
    expect(() => readContent(aContentFolder(files))).toThrow(message);
  });
});

describe('the scenes', () => {
  const sections = { 'El casco': 'day' };

  it('are built beside the questions, which still have no picture', () => {
    const { out } = build(
      aContentFolder({
        ...withQuestions(...['casco-001', 'casco-002'].map((id) => written({ id, picture: undefined }))),
        ...withScenes({ casco: { sections, questions: { 'casco-002': 'night' } } }),
      }),
    );
    const [scenes, questions] = ['scenes', 'questions'].map((name) =>
      JSON.parse(readFileSync(join(out, `${name}.json`))),
    );
    expect(questions.map((question) => [question.imageAsset, sceneOf(scenes, question)])).toEqual([
      [null, 'img/scene-day.svg'],
      [null, 'img/scene-night.svg'],
    ]);
    expect(readFileSync(join(out, 'img/scene-night.svg'), 'utf8')).toContain('r="2"');
  });

  it.each([
    ['casco needs a scene for the section "El casco"', withScenes({})],
    ['casco has no section "Otra"', withScenes({ casco: { sections: { ...sections, Otra: 'day' } } })],
    ['casco has no question "casco-009"', withScenes({ casco: { sections, questions: { 'casco-009': 'day' } } })],
    ['there is no scene named "fog"', withScenes({ casco: { sections: { 'El casco': 'fog' } } })],
    ['there is no topic "luces"', withScenes({ casco: { sections }, luces: {} })],
    ['there is no drawing named "scene-fog"', withScenes({}, { fog: 'Una carretera con niebla.' })],
  ])('are refused when %s', (message, files) => {
    const root = aContentFolder(files);
    expect(() => readScenes(readContent(root).topics, root)).toThrow(`scenes.yaml: ${message}`);
  });
});

describe('the content build', () => {
  it('writes the questions, the lessons and their pictures', () => {
    const { status, out } = build(aContentFolder());
    const built = (name) => readFileSync(join(out, name), 'utf8');
    expect(status).toBe(0);
    expect(JSON.parse(built('questions.json'))).toMatchObject([
      { id: 'casco-001', topicId: 'casco', options: [yes, no, maybe], correctIndex: 1, imageAsset: 'img/casco.svg' },
    ]);
    expect(JSON.parse(built('topics.json'))[0].lessonMarkdown).toContain('![Un casco](img/casco.svg)');
    expect(built('img/casco.svg')).toContain('r="47"');
  });

  it('fails on a missing picture, naming the file and the question, and writes nothing', () => {
    const picture = { name: 'guantes', alt: 'Un par de guantes.' };
    const { status, stderr, out } = build(aContentFolder(withQuestions(written({ picture }))));
    expect([status, existsSync(out)]).toEqual([1, false]);
    expect(stderr).toContain(`${join('content', QUESTIONS)}, question casco-001: there is no drawing named "guantes"`);
  });

  it.each([0, 1, 2])('keeps the options in order, with the key on the one marked right at %i', (key) => {
    const options = [yes, no, maybe].map((text, index) => ({ [index === key ? 'right' : 'wrong']: text }));
    const [question] = questionsWritten(readContent(aContentFolder(withQuestions(written({ options })))).topics);
    expect(question).toMatchObject({ options: [yes, no, maybe], correctIndex: key });
  });

  it.each([
    ['no right option', { options: [{ wrong: yes }, { wrong: no }, { wrong: maybe }] }, 'exactly one'],
    ['two right options', { options: [{ right: yes }, { right: no }, { wrong: maybe }] }, 'exactly one'],
    ['two options', { options: [{ right: yes }, { wrong: no }] }, 'options.2'],
    ['four options', { options: [...written().options, { wrong: 'Nunca.' }] }, 'options.3'],
    ['the same option twice', { options: [{ right: yes }, { wrong: yes }, { wrong: no }] }, 'must differ'],
    ['no explanation', { explanation: undefined }, 'explanation'],
    ['a picture with no description', { picture: { name: 'casco' } }, 'picture.alt'],
    ['a misspelt field', { source: ['RGC art. 118'] }, 'source'],
    ['a misspelt source', { sources: ['RGC 118'] }, 'a source is misspelt'],
    ['a section that the lesson lacks', { section: 'Los guantes' }, 'no section "Los guantes"'],
  ])('names the file and the question that has %s', (_, changes, problem) => {
    const root = aContentFolder(withQuestions(written(), written({ id: 'casco-002', ...changes })));
    expect(() => readContent(root)).toThrow(`${join(root, QUESTIONS)}, question casco-002: `);
    expect(() => readContent(root)).toThrow(problem);
  });

  it('names a question with no id by its number', () => {
    const root = aContentFolder(withQuestions(written(), written({ id: undefined })));
    expect(() => readContent(root)).toThrow(`${join(root, QUESTIONS)}, question 2: `);
  });

  it('refuses an id that another topic has used', () => {
    const root = aContentFolder({
      'topics/otro/topic.yaml': 'title: Otro tema\norder: 2',
      'topics/otro/lesson.md': '## El casco',
      'topics/otro/questions.yaml': stringify([written()]),
    });
    const place = `${join(root, 'topics/otro/questions.yaml')}, question casco-001`;
    expect(() => readContent(root)).toThrow(`${place}: this id is already in use`);
  });

  it.each([
    ['broken YAML', QUESTIONS, '- id: [casco', 'line 1'],
    ['a link', LESSON, '## El casco\n\nVea [esto](https://example.com).', 'links and HTML'],
    ['a bare address in a table', LESSON, '## El casco\n\n| a |\n| - |\n| www.example.com |', 'links and HTML'],
    ['HTML', LESSON, '## El casco\n\nUn <b>casco</b>.', 'links and HTML'],
    ['a missing picture', LESSON, '## El casco\n\n![Guantes](guantes)', 'no drawing named "guantes"'],
    ['a picture with no description', LESSON, '## El casco\n\n![](casco)', 'needs a description'],
    ['broken XML', DRAWING, svg('<g>'), 'mismatch'],
    ['another shape', DRAWING, svg('', '0 0 10 10'), 'viewBox'],
    ['an unknown part', DRAWING, svg('<use href="#visera"/>'), 'no part named "visera"'],
    ['a picture from elsewhere', DRAWING, svg('<image href="foto.png"/>'), 'stands alone'],
  ])('names the file that has %s', (_, file, text, problem) => {
    const root = aContentFolder({ [file]: text });
    const readAndDraw = () => [...readContent(root).pictures].map(drawingBuilder(root));
    expect(readAndDraw).toThrow(`${join(root, file)}: `);
    expect(readAndDraw).toThrow(problem);
  });
});

describe('a topic of the common test', () => {
  const SHARED = 'common/normas/shared.yaml';
  const withCommon = (changes = {}) =>
    aContentFolder({
      [LESSON]: '## El casco\n\nAbróchalo.\n\n## Otra cosa\n\nNada.',
      'common/normas/topic.yaml': 'title: Normas\norder: 1',
      'common/normas/lesson.md': '## Protección\n\n@include casco: El casco',
      'common/normas/questions.yaml': stringify([written({ id: 'normas-001', section: 'Protección' })]),
      [SHARED]: stringify([{ id: 'casco-001', section: 'Protección', frequent: true }]),
      ...withScenes({ casco: { sections: { 'El casco': 'day' } }, normas: { sections: { Protección: 'day' } } }),
      ...changes,
    });

  it('gives a shared question a place of its own, and includes a specific section', () => {
    const [source] = topicsOf(readContent(withCommon()), 'common');
    expect(questionsAsked([source])[0]).toMatchObject({ id: 'casco-001', topicId: 'normas', frequent: true });
    expect(source.topic.lessonMarkdown).toBe('## Protección\n\nAbróchalo.');
  });

  it('is built with a shared question listed but not written again', () => {
    const { out } = build(withCommon());
    const built = (name) => JSON.parse(readFileSync(join(out, name), 'utf8'));
    expect(built('common/questions.json').map(({ id }) => id)).toEqual(['normas-001']);
    expect(built('common/topics.json')[0].questionIds).toEqual(['casco-001', 'normas-001']);
    expect(unpackSyllabus('common', built('syllabus.json').common).questions[0]).toEqual({
      ...built('common/shared.json')[0],
      serial: 1,
      correctIndex: 1,
      serial: 1,
      key: built('questions.json')[0].key,
    });
  });

  it.each([
    [SHARED, '- { id: casco-009, section: Protección }', 'the specific test has no such question'],
    [SHARED, '- { id: casco-001, section: El casco }', 'no section "El casco"'],
    ['common/normas/lesson.md', '## Protección\n\n@include casco: Guantes', 'no such section'],
    ['common/normas/questions.yaml', stringify([written({ section: 'Protección' })]), 'already in use'],
  ])('names %s when it holds %j', (file, text, problem) => {
    const root = withCommon({ [file]: text });
    expect(() => readContent(root)).toThrow(join(root, file));
    expect(() => readContent(root)).toThrow(problem);
  });
});

it('a drawing can show another, whole', () => {
  const root = aContentFolder({ 'drawings/escena.svg': svg('<use href="#casco"/>') });
  expect(drawingBuilder(root)('escena')).toContain('r="47"');
});
