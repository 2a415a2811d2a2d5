import {openApp} from '../support/appDriver.mjs';
import {waitForStableLayout} from '../support/pageState.mjs';
import {BACKUP_FLOWS} from './backup.mjs';
import {EVENT_FLOWS} from './events.mjs';
import {FORM_FLOWS} from './forms.mjs';
import {HANDOVER_FLOWS} from './handover.mjs';
import {ITEM_FLOWS} from './items.mjs';
import {POUND_FLOWS} from './pounds.mjs';
import {REPORT_FLOWS} from './reports.mjs';
import {SECTION_FLOWS} from './sections.mjs';
import {STARTUP_FLOWS} from './startup.mjs';
import {STATISTICS_FLOWS} from './statistics.mjs';
import {VISIT_FLOWS} from './visits.mjs';

/**
 * A flow starts from a fresh install with the sample data, unless its `query`
 * says otherwise. Its `scenes` map each name to the steps that lead there from
 * the previous scene. A scene named `…-loading` keeps its loading indicator.
 */
export const FLOWS = [
  ...STARTUP_FLOWS,
  ...BACKUP_FLOWS,
  ...EVENT_FLOWS,
  ...SECTION_FLOWS,
  ...ITEM_FLOWS,
  ...FORM_FLOWS,
  ...HANDOVER_FLOWS,
  ...REPORT_FLOWS,
  ...STATISTICS_FLOWS,
  ...POUND_FLOWS,
  ...VISIT_FLOWS,
];

async function showScene(app, name, steps) {
  try {
    for (const step of steps) {
      await step(app);
    }
  } catch (error) {
    throw new Error(`Scene ${name} was not reached: ${error.message}`);
  }
  await (name.endsWith('-loading')
    ? waitForStableLayout(app.page)
    : app.waitUntilIdle());
}

/**
 * Calls `visitScene(app, name)` for each scene of `flow` whose name satisfies
 * `isSelected`. Rejects on a console warning or error.
 */
export async function runFlow(
  {preview, profile, flow, isSelected},
  visitScene,
) {
  const scenes = Object.entries(flow.scenes);
  const lastIndex = scenes.findLastIndex(([name]) => isSelected(name));
  if (lastIndex === -1) {
    return;
  }
  const app = await openApp(preview, profile, flow.query);
  try {
    for (const [name, steps] of scenes.slice(0, lastIndex + 1)) {
      await showScene(app, name, steps);
      if (isSelected(name)) {
        await visitScene(app, name);
      }
    }
  } finally {
    await app.close();
  }
  const problems = app.problems.filter(
    text => !flow.expectedProblem?.test(text),
  );
  if (problems.length > 0) {
    throw new Error(problems.join('\n'));
  }
}
