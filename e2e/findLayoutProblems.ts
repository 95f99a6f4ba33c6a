import type { Page } from 'playwright-core';

/** Lists text that leaves the screen sideways, and controls smaller than a touch target. */
export function findLayoutProblems(page: Page): Promise<string[]> {
  return page.evaluate(() => {
    const problems: string[] = [];
    const controlSelector =
      '[role=button], [role=tab], [role=radio], [role=checkbox], [role=switch]';
    for (const element of document.querySelectorAll<HTMLElement>(
      `[dir=auto], ${controlSelector}`,
    )) {
      if (element.offsetWidth === 0 || element.closest('[aria-hidden=true], [data-testid^=dev-]')) {
        continue;
      }
      const name = element.ariaLabel ?? element.innerText.slice(0, 40);
      const { left, right } = element.getBoundingClientRect();
      if (left < 0 || right > innerWidth) problems.push(`"${name}" extends past the screen`);
      // Seven calendar days cannot each be 44 pt wide on a 320 pt screen.
      if (
        element.matches(controlSelector) &&
        (element.offsetHeight < 44 || element.offsetWidth < 37)
      ) {
        problems.push(`"${name}" is only ${element.offsetWidth}×${element.offsetHeight}`);
      }
    }
    return problems;
  });
}
