import assert from 'node:assert/strict';
import {it} from 'node:test';

import {FLOWS, runFlow} from '../scenes/index.mjs';

/** Each flow has its own browser context, so several can run at once. */
export const SUITE_OPTIONS = {concurrency: 4};

/**
 * Declares one test for each flow. It fails if `findProblems(app, sceneName)`
 * returns a problem in any scene of `sceneNames`, or of the flow if omitted.
 */
export function assertScenes({getPreview, profile, sceneNames}, findProblems) {
  const allNames = FLOWS.flatMap(flow => Object.keys(flow.scenes));
  for (const name of sceneNames ?? []) {
    assert.ok(allNames.includes(name), `Unknown scene: ${name}`);
  }
  const isSelected = name => sceneNames?.includes(name) ?? true;
  for (const flow of FLOWS) {
    const names = Object.keys(flow.scenes).filter(isSelected);
    if (names.length === 0) {
      continue;
    }
    it(`from ${names[0]} to ${names.at(-1)}`, async () => {
      const problems = [];
      const options = {preview: getPreview(), profile, flow, isSelected};
      await runFlow(options, async (app, name) => {
        const sceneProblems = await findProblems(app, name);
        problems.push(...sceneProblems.map(problem => `${name}: ${problem}`));
      });
      assert.deepEqual(problems, []);
    });
  }
}
