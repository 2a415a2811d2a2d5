/* eslint-env browser */
import axe from 'axe-core';

/** These rules concern the HTML page; a phone app has no counterpart. */
const PAGE_RULES = [
  // Landmarks and heading levels exist only in HTML.
  'page-has-heading-one',
  'landmark-one-main',
  'region',
  // A phone scrolls by touch, so a scroll view needs no keyboard focus.
  'scrollable-region-focusable',
];

/** `ruleIds` limits the run to those rules. */
export async function findAxeViolations(page, ruleIds) {
  if (await page.evaluate(() => !window.axe)) {
    await page.evaluate(axe.source);
  }
  const violations = await page.evaluate(
    async options => (await window.axe.run(options)).violations,
    {
      runOnly: ruleIds,
      resultTypes: ['violations'],
      rules: Object.fromEntries(PAGE_RULES.map(id => [id, {enabled: false}])),
    },
  );
  return violations.flatMap(({id, nodes}) =>
    nodes.map(node => `${id}: ${node.failureSummary} ${node.html}`),
  );
}
