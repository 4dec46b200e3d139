import { readFile, rm } from 'node:fs/promises';
import { join, relative } from 'node:path';
import { build, type Plugin } from 'esbuild';
import manifest from '../../package.json' with { type: 'json' };
import { ROOT } from './commands.ts';

/** Gives a source file's text as it should be bundled. */
export type SourceEdit = (path: string, source: string) => string;

/** Keeps `import.meta.url` pointing at each source file, so migrations and web apps are found as they are unbundled. */
const sourceUrls = (out: string, edit: SourceEdit): Plugin => ({
  name: 'source-urls',
  setup(bundler) {
    bundler.onLoad({ filter: /apps[\\/](server|mobile)[\\/]src[\\/].*\.ts$/ }, async ({ path }) => {
      const url = `new URL(${JSON.stringify(relative(out, path))}, import.meta.url).href`;
      return { loader: 'ts', contents: edit(path, await readFile(path, 'utf8')).replaceAll('import.meta.url', url) };
    });
  },
});

/**
 * Bundles the `river-ferry` command, which then starts without resolving thousands of modules.
 * The root package's `dependencies` stay outside: they carry native code, wasm or fonts, or a worker imports them.
 */
export async function bundleServer(
  entryPoints: Record<string, string> = { 'river-ferry': 'apps/server/src/cli.ts' },
  out = join(ROOT, 'dist'),
  edit: SourceEdit = (_, source) => source,
): Promise<void> {
  await rm(out, { recursive: true, force: true });
  await build({
    absWorkingDir: ROOT,
    entryPoints,
    outdir: out,
    bundle: true,
    splitting: true,
    format: 'esm',
    platform: 'node',
    target: 'node20.19',
    charset: 'utf8',
    external: [...Object.keys(manifest.dependencies), 'pg-native'],
    plugins: [sourceUrls(out, edit)],
    // Bundled CommonJS packages call `require` for Node's own modules.
    banner: {
      js: "import { createRequire as bundleRequire } from 'node:module'; const require = bundleRequire(import.meta.url);",
    },
    logLevel: 'silent',
  });
}
