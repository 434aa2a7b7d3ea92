import { ESLint } from 'eslint';
import ts from 'typescript-eslint';
import { describe, expect, it } from 'vitest';

// The project's own configuration, less the rules that need the whole program's types.
const eslint = new ESLint({ overrideConfig: { files: ['**/*.ts'], ...ts.configs.disableTypeChecked } });

async function errorsIn(folder, code, name = 'sample') {
  const [{ messages }] = await eslint.lintText(code, { filePath: `src/app/${folder}/${name}.ts` });
  return messages.filter(({ severity }) => severity === 2).map(({ ruleId, message }) => ruleId ?? message);
}
const importing = (path) => `export * from '${path}';`;

describe('imports run one way', () => {
  it.each([
    ['models', '../common/device/clock'],
    ['models', '../../testing/builders'],
    ['common/device', '../state/store'],
    ['common/state', '../ui/words'],
    ['common/state', '../../screens/home/home-page'],
    ['common/ui', '../device/clock'],
    ['screens/home', '../../common/device/clock'],
    ['screens/home', '../stats/chart'],
    ['screens/home', '../../routes'],
  ])('%s may not import %s', async (folder, path) => {
    expect(await errorsIn(folder, importing(path))).toContain('import-x/no-restricted-paths');
  });

  it.each([
    ['models', '@angular/core'],
    ['models', 'rxjs'],
    ['common/state', '@capacitor/app'],
    ['common/ui', 'rxjs'],
    ['screens/home', 'rxjs'],
    ['screens/home', 'idb'],
  ])('%s may not use %s', async (folder, path) => {
    expect(await errorsIn(folder, importing(path))).toContain('no-restricted-imports');
  });

  it.each([
    ['models', 'valibot'],
    ['common/device', '@capacitor/app'],
    ['common/state', '../device/clock'],
    ['common/ui', '../state/store'],
    ['common/ui', '../../models/time/day'],
    ['screens/home', '../../common/state/store'],
  ])('%s may import %s', async (folder, path) => {
    expect(await errorsIn(folder, importing(path))).toEqual([]);
  });

  it('a cycle is an error', async () => {
    expect(await errorsIn('models/time', importing('./study-day'), 'day')).toContain('import-x/no-cycle');
  });
});

describe('the clock, chance and files', () => {
  it.each([
    ['Date.now()', 'no-restricted-properties'],
    ['Math.random()', 'no-restricted-properties'],
    ['new Date()', 'no-restricted-syntax'],
    ["fetch('assets/content/topics.json')", 'no-restricted-globals'],
  ])('%s is an error outside common/device', async (expression, rule) => {
    const code = `export const value = ${expression};`;
    for (const folder of ['models', 'common/state', 'common/ui', 'screens/home']) {
      expect(await errorsIn(folder, code), folder).toEqual([rule]);
    }
    expect(await errorsIn('common/device', code)).toEqual([]);
  });
});
