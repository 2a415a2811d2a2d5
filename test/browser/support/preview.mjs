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

async function startBundleServer(outDir) {
  // Vite otherwise bundles React's production build, which logs no warnings.
  process.env.NODE_ENV = 'development';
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
 * Starts Chromium and the preview on a free port. With `isBundled`, pages load
 * faster than from the server of `npm run dev`.
 */
export async function startPreview({isBundled = false} = {}) {
  const executablePath = findChromium();
  const directory = await mkdtemp(join(tmpdir(), 'strandline-vite-'));
  const startServer = isBundled ? startBundleServer : startDevServer;
  const server = await startServer(directory);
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
