export const TEST_IDS = ['specific', 'common'] as const;
export type TestId = (typeof TEST_IDS)[number];

/** One of the two theory tests, as the real exam sets it. */
export interface TheoryTest {
  readonly id: TestId;
  readonly questions: number;
  readonly minutes: number;
  readonly passMark: number;
}

export const TESTS: Readonly<Record<TestId, TheoryTest>> = {
  specific: { id: 'specific', questions: 20, minutes: 20, passMark: 18 },
  common: { id: 'common', questions: 30, minutes: 30, passMark: 27 },
};

/** What a learner already holds. `common-test` is a pass in it within the last two years. */
export type Held = 'nothing' | 'AM' | 'B' | 'common-test' | 'A1';

/** The tests that the law asks for (RGCond arts. 47.1 and 54). An A1 holder going for A2 sits none. */
export function testsRequired(held: Held): TestId[] {
  if (held === 'A1') return [];
  return held === 'nothing' || held === 'AM' ? ['specific', 'common'] : ['specific'];
}
