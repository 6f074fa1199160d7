import AxeBuilder from '@axe-core/playwright';
import type { Page } from '@playwright/test';

export async function seriousAxeFindings(page: Page, onlyRule?: string): Promise<string[]> {
  // A frame holds the host's own pages. Legacy mode saves opening a second tab for each scan.
  const axe = new AxeBuilder({ page })
    .setLegacyMode()
    .options({ iframes: false, resultTypes: ['violations'] });
  const { violations } = await (onlyRule ? axe.withRules(onlyRule) : axe).analyze();
  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) =>
      nodes.map(({ html, failureSummary }) => {
        const element = html.replace(/ (class|style)="[^"]*"/g, '').slice(0, 160);
        return `${id}: ${element} ${failureSummary?.replace(/\s+/g, ' ')}`;
      }),
    );
}

/** Text and controls that a side of the screen cuts through, outside sideways scrollers. */
export function horizontalOverflow(page: Page): Promise<string[]> {
  return page.evaluate((width) => {
    const scrollsSideways = (element: Element | null): boolean =>
      element !== null &&
      (/auto|scroll/.test(getComputedStyle(element).overflowX) ||
        scrollsSideways(element.parentElement));

    const cut = [...document.querySelectorAll('[dir], [role], input, textarea')]
      .filter((element) => {
        const { left, right } = element.getBoundingClientRect();
        return (
          [0, width].some((edge) => left < edge - 1 && right > edge + 1) &&
          element.checkVisibility({ opacityProperty: true, visibilityProperty: true }) &&
          // A swiped row or a zoomed picture is meant to leave the screen.
          !movedSideways(element) &&
          !scrollsSideways(element.parentElement)
        );
      })
      .map((element) => element.ariaLabel ?? element.textContent?.slice(0, 80) ?? '');
    return document.documentElement.scrollWidth > width ? ['the page', ...cut] : cut;

    function movedSideways(element: Element | null): boolean {
      if (!element) return false;
      const { a: scale, e: shift } = new DOMMatrix(getComputedStyle(element).transform);
      return scale > 1 || shift !== 0 || movedSideways(element.parentElement);
    }
  }, page.viewportSize()!.width);
}
