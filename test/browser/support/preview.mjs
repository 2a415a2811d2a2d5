import {existsSync} from 'node:fs';
import {mkdtemp, rm} from 'node:fs/promises';
import {tmpdir} from 'node:os';
import {delimiter, join} from 'node:path';

import {chromium} from 'playwright-core';
import {createServer} from 'vite';

const CHROMIUM_NAMES = ['chromium', 'chromium-browser', 'google-chrome'];
const TIMEOUT_MILLISECONDS = 60_000;

function findChromium() {
  const executablePath =
    process.env.CHROMIUM_PATH ??
    process.env.PATH.split(delimiter)
      .flatMap(directory => CHROMIUM_NAMES.map(name => join(directory, name)))
      .find(existsSync);
  if (!executablePath) {
    throw new Error(
      'Chromium is not on PATH. Install it or set CHROMIUM_PATH.',
    );
  }
  return executablePath;
}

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

/** Starts Chromium and the preview, on a free port and without hot reload. */
export async function startPreview() {
  const browser = await chromium.launch({executablePath: findChromium()});
  const cacheDir = await mkdtemp(join(tmpdir(), 'strandline-vite-'));
  const server = await createServer({
    configFile: 'dev/vite.config.mts',
    cacheDir,
    logLevel: 'warn',
    server: {port: 0, hmr: false, watch: null, forwardConsole: false},
  });
  await server.listen();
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
      await rm(cacheDir, {recursive: true, force: true});
    },
  };
}
