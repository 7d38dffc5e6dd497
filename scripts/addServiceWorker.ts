// `tsx scripts/addServiceWorker.ts <folder>`: lets an exported web app start without a network.
import { readFile, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { generateSW } from 'workbox-build';

const INSTALLER = '<script src="/offline.js" async></script>';

async function addServiceWorker(folder: string) {
  const pagePath = join(folder, 'index.html');
  const page = await readFile(pagePath, 'utf8');
  if (!page.includes(INSTALLER))
    await writeFile(pagePath, page.replace('</head>', `${INSTALLER}</head>`));

  const { count, warnings } = await generateSW({
    swDest: join(folder, 'service-worker.js'),
    globDirectory: folder,
    globPatterns: ['**/*'],
    // The default would leave out the fonts, whose exported paths have node_modules in them.
    globIgnores: ['metadata.json', 'take-over.js'],
    maximumFileSizeToCacheInBytes: 20_000_000,
    dontCacheBustURLsMatching: /[\da-f]{32}/,
    navigateFallback: '/index.html',
    navigateFallbackDenylist: [/^\/health$/, /^[^?]*\./],
    importScripts: ['/take-over.js'],
    inlineWorkboxRuntime: true,
    clientsClaim: true,
    sourcemap: false,
    mode: 'production',
  });
  if (warnings.length > 0) throw new Error(warnings.join('\n'));
  console.log(`The service worker keeps ${count} files for use offline.`);
}

void addServiceWorker(process.argv[2] ?? 'dist');
