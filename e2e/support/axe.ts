import AxeBuilder from '@axe-core/playwright';
import { type Page, expect } from '@playwright/test';

const WCAG_AA = ['wcag2a', 'wcag2aa', 'wcag21a', 'wcag21aa', 'wcag22aa'];

/** Retries, because text that is still fading in has not reached its contrast yet. */
export async function expectAccessible(page: Page) {
  const violations = async () => {
    const results = await new AxeBuilder({ page }).withTags(WCAG_AA).analyze();
    return results.violations.flatMap(({ id, nodes }) =>
      nodes.map((node) => `${id}: ${node.html.slice(0, 200)}\n${node.failureSummary}`),
    );
  };
  await expect.poll(violations).toEqual([]);
}
