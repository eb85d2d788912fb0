import axe from 'axe-core';

const FAILING_IMPACTS = ['serious', 'critical'];
// A phone scrolls by touch and by screen-reader gesture; this rule is about desktop keyboards.
const AXE_OPTIONS = {
  resultTypes: ['violations'],
  rules: {'scrollable-region-focusable': {enabled: false}},
};
const MAX_REPORTED_NODE_COUNT = 3;

function describeNode({html, failureSummary}) {
  const openingTag = html.replace(/ (class|style)="[^"]*"/g, '').slice(0, 200);
  return `\n    ${openingTag}\n    ${failureSummary.split('\n')[1].trim()}`;
}

/** Resolves one description for each serious or critical axe-core violation on `page`. */
export async function findViolations(page) {
  if (!(await page.evaluate(() => 'axe' in window))) {
    await page.addScriptTag({content: axe.source});
  }
  const violations = await page.evaluate(
    async options => (await window.axe.run(options)).violations,
    AXE_OPTIONS,
  );
  return violations
    .filter(({impact}) => FAILING_IMPACTS.includes(impact))
    .map(
      ({id, nodes}) =>
        `axe ${id} (${nodes.length})${nodes.slice(0, MAX_REPORTED_NODE_COUNT).map(describeNode).join('')}`,
    );
}
