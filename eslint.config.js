import { readdirSync } from 'node:fs';
import js from '@eslint/js';
import angular from 'angular-eslint';
import { createTypeScriptImportResolver } from 'eslint-import-resolver-typescript';
import { importX } from 'eslint-plugin-import-x';
import { defineConfig } from 'eslint/config';
import ts from 'typescript-eslint';

const APP = './src/app';
const TESTS = ['**/*.spec.ts', 'src/testing/**', 'e2e/**', '*.js'];

/** Within the app, `folder` may import only itself, `models/` and the folders in `allowed`. */
const layer = (folder, ...allowed) => ({
  target: `${APP}/${folder}`,
  from: './src',
  except: [...new Set([folder, 'models', ...allowed])].map((name) => `./app/${name}`),
  message: `${folder}/ may import only from: ${[...new Set(['models', ...allowed])].join(', ')}.`,
});
const screens = readdirSync(new URL(`${APP}/screens`, import.meta.url));

const DEVICE = {
  group: ['@capacitor/*', 'capacitor-*', 'idb'],
  message: 'Wrap plugins in common/device/.',
};
const RXJS = { group: ['rxjs', 'rxjs/*'], message: 'Screens and shared UI see signals only.' };
const FRAMEWORK = { group: ['@angular/*', '@ionic/*'], message: 'Models are plain TypeScript.' };
const barring = (...patterns) => ({ 'no-restricted-imports': ['error', { patterns }] });
const outside = 'The clock, chance and files are reached through common/device/.';

export default defineConfig(
  { ignores: ['www', 'android', 'ios', '.angular', '.node', 'src/assets', 'test-results', 'playwright-report'] },
  {
    files: ['**/*.{js,ts}'],
    extends: [js.configs.recommended, ts.configs.strict],
    rules: {
      'no-undef': 'off',
      '@typescript-eslint/no-extraneous-class': ['error', { allowWithDecorator: true }],
      '@typescript-eslint/no-unused-vars': ['error', { varsIgnorePattern: '^_', argsIgnorePattern: '^_' }],
    },
  },
  {
    files: ['**/*.ts'],
    ignores: TESTS,
    extends: [ts.configs.recommendedTypeChecked],
    languageOptions: { parserOptions: { projectService: true, tsconfigRootDir: import.meta.dirname } },
    rules: {
      '@typescript-eslint/explicit-function-return-type': 'error',
      '@typescript-eslint/no-unused-vars': ['error', { varsIgnorePattern: '^_', argsIgnorePattern: '^_' }],
    },
  },
  {
    files: ['src/**/*.ts'],
    ignores: TESTS,
    extends: [angular.configs.tsRecommended],
    processor: angular.processInlineTemplates,
    plugins: { 'import-x': importX },
    settings: {
      'import-x/resolver-next': [createTypeScriptImportResolver({ project: 'tsconfig.app.json' })],
      'import-x/extensions': ['.ts'],
      'import-x/parsers': { '@typescript-eslint/parser': ['.ts'] },
    },
    rules: {
      'import-x/no-cycle': ['error', { ignoreExternal: true }],
      'import-x/no-restricted-paths': [
        'error',
        {
          basePath: import.meta.dirname,
          zones: [
            layer('models'),
            layer('common/device'),
            layer('common/state', 'common/device'),
            layer('common/ui', 'common/state'),
            ...screens.map((screen) => layer(`screens/${screen}`, 'common/state', 'common/ui')),
          ],
        },
      ],
    },
  },
  {
    files: ['src/**/*.ts'],
    ignores: [...TESTS, 'src/app/common/device/**', 'src/worker/**'],
    rules: {
      ...barring(DEVICE),
      'no-restricted-globals': ['error', { name: 'fetch', message: outside }],
      'no-restricted-properties': [
        'error',
        { object: 'Date', property: 'now', message: outside },
        { object: 'Math', property: 'random', message: outside },
      ],
      'no-restricted-syntax': [
        'error',
        { selector: 'NewExpression[callee.name="Date"][arguments.length=0]', message: outside },
      ],
    },
  },
  { files: ['src/app/screens/**/*.ts', 'src/app/common/ui/**/*.ts'], ignores: TESTS, rules: barring(DEVICE, RXJS) },
  { files: ['src/app/models/**/*.ts'], ignores: TESTS, rules: barring(DEVICE, RXJS, FRAMEWORK) },
  {
    files: ['src/app/**/*.html'],
    extends: [angular.configs.templateRecommended, angular.configs.templateAccessibility],
  },
);
