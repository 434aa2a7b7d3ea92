import { defineConfig } from 'vitest/config';

process.env.TZ = 'Europe/Madrid';

export default defineConfig({
  test: { include: ['{src,tools,bench}/**/*.spec.ts'], setupFiles: 'src/testing/setup.ts', testTimeout: 60_000 },
});
