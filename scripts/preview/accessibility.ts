import axe from 'axe-core';
import type { Page } from 'playwright-core';

const AXE_OPTIONS: axe.RunOptions = {
  resultTypes: ['violations'],
  // This experimental rule requires a label to repeat all visible text verbatim. Calendar cells and summary
  // cards instead spell out their abbreviations: "5 8h" is spoken as "Monday, October 5, Workday, 8 hours".
  rules: { 'label-content-name-mismatch': { enabled: false } },
};

/** Runs axe on the page, and returns one line for each rule with a serious or critical violation. */
export async function listSeriousViolations(page: Page): Promise<string[]> {
  await page.evaluate(axe.source);
  const results = await page.evaluate<axe.AxeResults>(`axe.run(${JSON.stringify(AXE_OPTIONS)})`);
  return results.violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .map(
      ({ id, nodes }) =>
        `axe ${id} (${nodes.length}): ${nodes[0]?.html.replace(/ (class|style)=".*?"/g, '')}`,
    );
}
