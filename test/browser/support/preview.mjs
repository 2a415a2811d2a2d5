import {mkdtemp, rm} from 'node:fs/promises';
import {tmpdir} from 'node:os';
import {join} from 'node:path';

import {chromium} from 'playwright-core';
import {build, createServer, preview} from 'vite';

import {findChromium} from '../../../dev/findChromium.mjs';

const CONFIG_FILE = 'dev/vite.config.mts';
export const TIMEOUT_MILLISECONDS = 60_000;

/** Collects console warnings and errors, and blocks requests to other hosts. */
async function collectProblems(context, origin) {
  const problems = [];
  context.on('console', message => {
    if (['warning', 'error'].includes(message.type())) {
      problems.push(`console ${message.type()}: ${message.text()}`);
    }
  });
  context.on('weberror', webError => {
    problems.push(`uncaught error: ${webError.error().stack}`);
  });
  await context.route(
    url => url.origin !== origin,
    route => {
      problems.push(`request to another host: ${route.request().url()}`);
      return route.abort();
    },
  );
  return problems;
}

function startDevServer(cacheDir) {
  return createServer({
    configFile: CONFIG_FILE,
    cacheDir,
    logLevel: 'warn',
    server: {port: 0, hmr: false, watch: null, forwardConsole: false},
  }).then(server => server.listen());
}

async function startBundleServer(outDir, bundleMode) {
  process.env.NODE_ENV = bundleMode;
  const config = {
    configFile: CONFIG_FILE,
    logLevel: 'error',
    build: {outDir},
    preview: {port: 0},
  };
  await build(config);
  return preview(config);
}

/**
 * Starts Chromium and the preview on a free port. Without `bundleMode`, this
 * is the server of `npm run dev`. A 'development' bundle loads faster, and a
 * 'production' bundle also renders faster but omits React's warnings.
 */
export async function startPreview({bundleMode} = {}) {
  const executablePath = findChromium();
  const directory = await mkdtemp(join(tmpdir(), 'strandline-vite-'));
  const startServer = bundleMode ? startBundleServer : startDevServer;
  const server = await startServer(directory, bundleMode);
  const browser = await chromium.launch({executablePath});
  const {origin} = new URL(server.resolvedUrls.local[0]);

  return {
    /**
     * Opens a fresh install. `query` holds the preview's options, and the
     * other properties are options of Playwright's `newContext`.
     */
    async openPage({query = {}, ...contextOptions} = {}) {
      const context = await browser.newContext({
        baseURL: origin,
        viewport: {width: 390, height: 844},
        colorScheme: 'light',
        locale: 'en-GB',
        ...contextOptions,
      });
      context.setDefaultTimeout(TIMEOUT_MILLISECONDS);
      const problems = await collectProblems(context, origin);
      const page = await context.newPage();
      await page.goto(`/?${new URLSearchParams(query)}`);
      return {page, problems};
    },
    async stop() {
      await browser.close();
      await server.close();
      await rm(directory, {recursive: true, force: true});
    },
  };
}
