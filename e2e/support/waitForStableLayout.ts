import type { Page } from '@playwright/test';

// Both minimums apply: under CPU load one frame can outlast the duration.
const stability = { minDurationMs: 300, minFrameCount: 6, timeoutMs: 20_000 };

/** Resolves once no element has moved or resized for several frames. Spinners are ignored. */
export async function waitForStableLayout(page: Page): Promise<void> {
  await page.evaluate(async ({ minDurationMs, minFrameCount, timeoutMs }) => {
    function serializeLayout(): string {
      const elements = document.querySelectorAll('body :not([role=progressbar] *, svg *)');
      return Array.from(elements, (element) => {
        const { x, y, width, height } = element.getBoundingClientRect();
        return [x, y, width, height].map(Math.round).join();
      }).join(';');
    }

    await document.fonts.ready;
    const startTime = performance.now();
    let stable = { layout: '', startTime, frameCount: 0 };
    while (
      stable.frameCount < minFrameCount ||
      performance.now() - stable.startTime < minDurationMs
    ) {
      await new Promise(requestAnimationFrame);
      const layout = serializeLayout();
      if (layout === stable.layout) stable.frameCount += 1;
      else stable = { layout, startTime: performance.now(), frameCount: 0 };
      if (performance.now() - startTime > timeoutMs) {
        throw new Error(`layout is still changing after timeoutMs=${timeoutMs}`);
      }
    }
  }, stability);
}
