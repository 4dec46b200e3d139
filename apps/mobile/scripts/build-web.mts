// Usage: npm run build:web -w apps/mobile -- [passenger] [captain] [--quick]
// --quick leaves out the Brotli and gzip copies.
import { cp, readdir, readFile, rename, rm, writeFile } from 'node:fs/promises';
import { basename, join } from 'node:path';
import { parseArgs, promisify } from 'node:util';
import { brotliCompress, gzip } from 'node:zlib';
import { generateSW } from 'workbox-build';
import profiles from '../profiles.json' with { type: 'json' };
import { appFolder, ROLES, type Role, resolveModule, runExpo } from './expo.mts';

const MAP_FILES = ['maplibre-gl-worker.mjs', 'maplibre-gl.css'];
const COMPRESSIBLE = /\.(js|mjs|css|html|json|wasm|webmanifest|ico)$/;

/** Libraries that would otherwise fetch these from a CDN are pointed at /vendor. */
async function copyVendorFiles(role: Role, out: string): Promise<void> {
  const sources = MAP_FILES.map((name) => resolveModule(`maplibre-gl/dist/${name}`));
  if (role === 'captain') sources.push(resolveModule('zxing-wasm/reader/zxing_reader.wasm'));
  for (const source of sources) await cp(source, join(out, 'vendor', basename(source)));
}

async function writeManifest(role: Role, out: string): Promise<void> {
  const { name, colour } = profiles[role];
  const icons = [{ src: '/icon.png', sizes: '1024x1024', type: 'image/png', purpose: 'any maskable' }];
  const manifest = {
    name,
    icons,
    start_url: '/',
    display: 'standalone',
    theme_color: colour,
    background_color: colour,
  };
  await cp(join(appFolder, 'assets', role, 'icon.png'), join(out, 'icon.png'));
  await writeFile(join(out, 'manifest.webmanifest'), JSON.stringify(manifest));
}

async function writeServiceWorker(out: string): Promise<void> {
  const { warnings } = await generateSW({
    swDest: join(out, 'sw.js'),
    globDirectory: out,
    globPatterns: ['**/*'],
    // The map is large and of little use with no network, so it is kept only once someone has opened it.
    globIgnores: ['**/*maplibre*', 'icon.png', 'metadata.json', 'assets/**/expo-router/**'],
    runtimeCaching: [{ urlPattern: /maplibre/, handler: 'StaleWhileRevalidate' }],
    maximumFileSizeToCacheInBytes: 16 * 1024 * 1024,
    // A name with a hash needs no second download past the browser's cache.
    dontCacheBustURLsMatching: /[.-][0-9a-f]{32}[.@]/,
    navigateFallback: '/index.html',
    navigateFallbackDenylist: [/^\/(account|api|demo|pay|privacy|s)([/?]|$)/],
    cleanupOutdatedCaches: true,
    clientsClaim: true,
    skipWaiting: true,
    inlineWorkboxRuntime: true,
    sourcemap: false,
  });
  if (warnings.length > 0) throw new Error(`The app would not start offline:\n${warnings.join('\n')}`);
}

async function compress(out: string): Promise<void> {
  const names = (await readdir(out, { recursive: true })).filter((name) => COMPRESSIBLE.test(name));
  await Promise.all(
    names.map(async (name) => {
      const path = join(out, name);
      const bytes = await readFile(path);
      await writeFile(`${path}.br`, await promisify(brotliCompress)(bytes));
      await writeFile(`${path}.gz`, await promisify(gzip)(bytes, { level: 9 }));
    }),
  );
}

async function build(role: Role, isQuick: boolean): Promise<void> {
  console.log(`Building the ${role} app for the web…`);
  // Built aside and then moved, so that a failed build never leaves half an app to be served.
  const draft = join(appFolder, 'dist', `${role}.draft`);
  const out = join(appFolder, 'dist', role);
  runExpo(role, ['export', '--platform', 'web', '--output-dir', draft]);
  await copyVendorFiles(role, draft);
  await writeManifest(role, draft);
  await writeServiceWorker(draft);
  if (!isQuick) await compress(draft);
  await rm(out, { recursive: true, force: true });
  await rename(draft, out);
}

const { values, positionals } = parseArgs({ allowPositionals: true, options: { quick: { type: 'boolean' } } });
for (const name of positionals.length > 0 ? positionals : ROLES) {
  const role = ROLES.find((known) => known === name);
  if (!role) throw new Error(`There is no app "${name}". Name one of: ${ROLES.join(', ')}.`);
  await build(role, values.quick ?? false);
}
