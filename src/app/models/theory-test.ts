export const TEST_IDS = ['specific', 'common'] as const;
export type TestId = (typeof TEST_IDS)[number];
