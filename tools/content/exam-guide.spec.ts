import { expect, it } from 'vitest';
import { sectionsOf } from '../../src/app/models/lesson/lesson-sections';
import { TESTS } from '../../src/app/models/theory-test';
import { readExamGuide } from './read-exam-guide';

const guide = readExamGuide('content', () => undefined);

it.each([
  ['Específico', TESTS.specific],
  ['Común', TESTS.common],
])('the exam guide gives the test %s as the mocks set it', (name, { questions, passMark }) => {
  expect(guide).toContain(`| ${name} | ${questions} | ${questions - passMark} |`);
});

it.each(['en blanco', 'Fallos permitidos', 'lectura fácil'])('it gives "%s" as usual practice, not as law', (words) => {
  const section = sectionsOf(guide).find(({ markdown }) => markdown.includes(words));
  expect(section.markdown).toContain('confírmalo en tu autoescuela');
});
