import { join } from 'node:path';
import type { Language } from '@river-ferry/contract/fields';
import { build, type Plugin } from 'esbuild';
import { globSync } from 'tinyglobby';
import { ROOT } from './commands.ts';

/** A text, or its plural forms. */
export type Entry = string | Record<string, string>;

/** What one call of `defineTexts` or `defineRefusals` registers. */
export interface TextTable extends Record<Language, Record<string, Entry>> {
  namespace: string;
}

const COLLECTOR = `
  export const tables = [];
  export const defineTexts = (namespace, texts) => tables.push({ namespace, ...texts });
  export const addTexts = defineTexts;
  export const defineRefusals = (texts) => defineTexts('refusals', texts);
  export const catalog = undefined;`;

/** Takes the place of the modules that register texts, since those need a phone or a browser. */
const collector: Plugin = {
  name: 'collector',
  setup(bundler) {
    const filter = /^collector$|(\/i18n(\/index)?|\/kit\/index|\/catalog)\.ts$/;
    bundler.onResolve({ filter }, () => ({ path: 'collector', namespace: 'collector' }));
    bundler.onLoad({ filter: /./, namespace: 'collector' }, () => ({ contents: COLLECTOR }));
  },
};

/** Every text of an app, in both languages, read from its `texts.ts` and `refusals.ts` files. */
export async function readTexts(app: 'mobile' | 'office'): Promise<TextTable[]> {
  const files = globSync(`apps/${app}/src/**/{*texts,refusals}.ts`, { cwd: ROOT }).sort();
  const imports = ['packages/texts/src/error-text.ts', ...files].map((file) => JSON.stringify(join(ROOT, file)));
  const contents = `${imports.map((path) => `import ${path};`).join('')} export { tables } from 'collector';`;
  const { outputFiles } = await build({
    stdin: { contents, resolveDir: ROOT },
    bundle: true,
    write: false,
    format: 'iife',
    globalName: 'found',
    plugins: [collector],
  });
  return new Function(`${outputFiles[0]?.text}; return found.tables;`)();
}
