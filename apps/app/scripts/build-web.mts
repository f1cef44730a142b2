// Builds the browser app with its service worker. Usage: build-web.mts [OUTPUT_DIRECTORY]
import { readdir, readFile, writeFile } from 'node:fs/promises';
import { join, resolve } from 'node:path';
import { promisify } from 'node:util';
import { brotliCompress, constants, gzip } from 'node:zlib';
import { generateSW } from 'workbox-build';
import { APP_DIRECTORY, runExpo } from './run-expo.mts';

const MAX_PRECACHED_FILE_BYTES = 10 * 2 ** 20;
const COMPRESSIBLE_FILE_PATTERN = /\.(css|html|ico|js|json|svg|webmanifest)$/;

/** Writes the `.br` and `.gz` variants that the server sends in place of `path`. */
async function compressFile(path: string): Promise<void> {
  const content = await readFile(path);
  await writeFile(`${path}.br`, await promisify(brotliCompress)(content));
  await writeFile(
    `${path}.gz`,
    await promisify(gzip)(content, { level: constants.Z_BEST_COMPRESSION }),
  );
}

const outputDirectory = resolve(APP_DIRECTORY, process.argv[2] ?? 'dist/web');
runExpo('export', '--platform', 'web', '--output-dir', outputDirectory);

// The version goes in the page: a value inlined in the bundle can be stale in Metro's cache.
const { version } = JSON.parse(runExpo('config', '--type', 'public', '--json'));
const pagePath = join(outputDirectory, 'index.html');
const page = await readFile(pagePath, 'utf8');
await writeFile(
  pagePath,
  page.replace('<title>', `<meta name="app-version" content="${version}" /><title>`),
);

const { count, warnings } = await generateSW({
  globDirectory: outputDirectory,
  globPatterns: ['**/*.{html,js,css,png,ico,webmanifest}'],
  maximumFileSizeToCacheInBytes: MAX_PRECACHED_FILE_BYTES,
  dontCacheBustURLsMatching: /^_expo\/static\//,
  swDest: join(outputDirectory, 'service-worker.js'),
  navigateFallback: '/index.html',
  navigateFallbackDenylist: [/^\/api\//, /^\/\.well-known\//],
  // A new version waits until the user restarts the app or closes its last tab.
  skipWaiting: false,
  clientsClaim: true,
  inlineWorkboxRuntime: true,
  sourcemap: false,
  mode: 'production',
});
if (warnings.length > 0) {
  throw new Error(warnings.join('\n'));
}

const builtPaths = await readdir(outputDirectory, { recursive: true });
await Promise.all(
  builtPaths
    .filter((path) => COMPRESSIBLE_FILE_PATTERN.test(path))
    .map((path) => compressFile(join(outputDirectory, path))),
);
console.log(`Built version ${version} in ${outputDirectory} (${count} files).`);
