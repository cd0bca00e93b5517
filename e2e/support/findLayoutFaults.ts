import type { Page } from '@playwright/test';

const MIN_TARGET_SIZE = 44;
const TARGET_SELECTOR =
  'input, textarea, [role=button], [role=checkbox], [role=link], [role=radio], [role=switch], [role=tab]';

/** Describes each visible control that is narrower or shorter than the minimum touch target. */
function findSmallTargets(page: Page): Promise<string[]> {
  return page.locator(TARGET_SELECTOR).evaluateAll(
    (targets, minSize) =>
      targets.flatMap((target) => {
        const { width, height } = target.getBoundingClientRect();
        const isSmall = target.checkVisibility() && Math.round(Math.min(width, height)) < minSize;
        return isSmall ? [`target "${target.ariaLabel}" is ${width} x ${height}`] : [];
      }),
    MIN_TARGET_SIZE,
  );
}

/**
 * Describes each visible text that extends outside an ancestor, breaks inside a word, or ends in an
 * ellipsis. An ellipsis is allowed inside a control, whose label has the full text.
 */
function findClippedTexts(page: Page): Promise<string[]> {
  return page.evaluate((targetSelector) => {
    const tolerance = 1.5;

    function findOverflowAxis(element: Element): 'x' | 'y' | null {
      const box = element.getBoundingClientRect();
      let canScrollX = false;
      let canScrollY = false;
      for (let parent = element.parentElement; parent; parent = parent.parentElement) {
        const { overflowX, overflowY, display } = getComputedStyle(parent);
        if (display === 'contents') continue;
        canScrollX ||= overflowX === 'auto' || overflowX === 'scroll';
        canScrollY ||= overflowY === 'auto' || overflowY === 'scroll';
        const { left, right, top, bottom } = parent.getBoundingClientRect();
        if (!canScrollX && Math.max(left - box.left, box.right - right) > tolerance) return 'x';
        if (!canScrollY && Math.max(top - box.top, box.bottom - bottom) > tolerance) return 'y';
      }
      return null;
    }

    function isTruncated(element: HTMLElement): boolean {
      // Urdu glyphs can be taller than their line, so less than half a line is not a hidden line.
      const halfLineHeight = parseFloat(getComputedStyle(element).lineHeight) / 2;
      return (
        element.scrollWidth - element.clientWidth > tolerance ||
        element.scrollHeight - element.clientHeight > halfLineHeight
      );
    }

    function findBrokenWord(node: Text): string | undefined {
      // Links, emails and handles may break anywhere.
      return [...node.data.matchAll(/(?<!\S)\p{L}+(?![^\s,.?،۔؟])/gu)].find((match) => {
        const range = new Range();
        range.setStart(node, match.index);
        range.setEnd(node, match.index + match[0].length);
        return new Set(Array.from(range.getClientRects(), ({ top }) => Math.round(top))).size > 1;
      })?.[0];
    }

    function describeFault(node: Text): string | null {
      const element = node.parentElement?.closest<HTMLElement>('[dir]');
      if (!element?.checkVisibility() || element.closest('[aria-hidden=true]')) return null;
      const axis = findOverflowAxis(element);
      if (axis) return `overflows on the ${axis} axis`;
      if (isTruncated(element) && !element.closest(targetSelector)) return 'is truncated';
      const brokenWord = findBrokenWord(node);
      return brokenWord ? `breaks inside "${brokenWord}"` : null;
    }

    const faults: string[] = [];
    const walker = document.createTreeWalker(
      document.getElementById('root')!,
      NodeFilter.SHOW_TEXT,
    );
    while (walker.nextNode()) {
      const node = walker.currentNode as Text;
      const fault = describeFault(node);
      if (fault) faults.push(`text "${node.data.slice(0, 60)}" ${fault}`);
    }
    return faults;
  }, TARGET_SELECTOR);
}

export async function findLayoutFaults(page: Page): Promise<string[]> {
  return [...new Set([...(await findClippedTexts(page)), ...(await findSmallTargets(page))])];
}
