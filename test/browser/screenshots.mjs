// Usage: npm run screenshots -- [--profile light,dark] [--scene <regexp>] [--output <directory>]
import {availableParallelism} from 'node:os';
import {join} from 'node:path';
import {parseArgs} from 'node:util';

import {Semaphore} from 'async-mutex';

import {FLOWS, runFlow} from './scenes/index.mjs';
import {scrollContent, waitForStableLayout} from './support/pageState.mjs';
import {startPreview} from './support/preview.mjs';
import {PROFILES} from './support/profiles.mjs';

const MAX_IMAGES_PER_SCENE = 3;

const {values: options} = parseArgs({
  options: {
    profile: {type: 'string', default: Object.keys(PROFILES).join()},
    scene: {type: 'string', default: '.'},
    output: {type: 'string', default: 'build/screenshots'},
  },
});
const profileNames = options.profile.split(',');
const isSelected = name => new RegExp(options.scene).test(name);

if (!profileNames.every(name => name in PROFILES)) {
  throw new Error(`--profile accepts ${Object.keys(PROFILES).join(', ')}`);
}

/** Writes `<name>.png`, then `<name>.2.png` and so on for scrolled content. */
async function captureScene(page, pathPrefix) {
  // Removes the hover state from the last pressed control.
  await page.mouse.move(0, 0);
  await waitForStableLayout(page);
  await page.screenshot({path: `${pathPrefix}.png`});
  for (let number = 2; number <= MAX_IMAGES_PER_SCENE; number++) {
    if (!(await scrollContent(page, 'down'))) {
      break;
    }
    await page.screenshot({
      path: `${pathPrefix}.${number}.png`,
    });
  }
  await scrollContent(page, 'top');
}

const preview = await startPreview({bundleMode: 'production'});
const semaphore = new Semaphore(availableParallelism());
let sceneCount = 0;

async function captureFlow(profileName, flow) {
  const profile = PROFILES[profileName];
  try {
    await runFlow({preview, profile, flow, isSelected}, async (app, name) => {
      await captureScene(app.page, join(options.output, profileName, name));
      sceneCount += 1;
    });
  } catch (error) {
    console.error(`${profileName}: ${error.message}`);
    process.exitCode = 1;
  }
}

await Promise.all(
  profileNames.flatMap(profileName =>
    FLOWS.map(flow =>
      semaphore.runExclusive(() => captureFlow(profileName, flow)),
    ),
  ),
);
await preview.stop();
console.log(`Captured ${sceneCount} scenes in ${options.output}`);
