import type { Page } from '@playwright/test';

/** A pattern for the text of an element (or for its label, if it has no text), or any loaded image. */
export type Content = RegExp | 'image';

const PAINT_TIMEOUT_MS = 30_000;

/**
 * Runs in the page, so it can refer to nothing outside itself. `durationMs` is the time from the
 * last tap or keystroke (without one, from the start of the page load) to the end of the first frame
 * that shows `content`. Content that was visible at the call does not count.
 */
export function startPaintTimer({ content, timeoutMs }: { content: Content; timeoutMs: number }): {
  durationMs: Promise<number>;
} {
  function listMatchingElements(pattern: RegExp, parent: ParentNode = document): Element[] {
    // Covered screens and the other tabs stay mounted, but are `aria-hidden`.
    return [...parent.children]
      .filter(({ ariaHidden }) => ariaHidden !== 'true')
      .flatMap((element) => {
        const ownText = element.childElementCount === 0 ? element.textContent || element.ariaLabel : null;
        return ownText && pattern.test(ownText) ? [element] : listMatchingElements(pattern, element);
      });
  }

  function listVisibleContent(): Element[] {
    const elements =
      content === 'image'
        ? [...document.images].filter(({ naturalWidth }) => naturalWidth > 0)
        : listMatchingElements(content);
    return elements.filter((element) => element.checkVisibility({ opacityProperty: true, visibilityProperty: true }));
  }

  const initialContent = new Set(listVisibleContent());
  const deadlineMs = performance.now() + timeoutMs;
  const { promise, resolve, reject } = Promise.withResolvers<number>();
  const inputListeners = new AbortController();
  let inputMs = 0;

  function checkFrame(): void {
    if (listVisibleContent().some((element) => !initialContent.has(element))) {
      // A task that is posted from an animation frame runs after that frame's layout and paint.
      const { port1, port2 } = new MessageChannel();
      port1.onmessage = () => resolve(performance.now() - inputMs);
      port2.postMessage(null);
    } else if (performance.now() > deadlineMs) {
      reject(new Error(`Content ${String(content)} was not painted within ${timeoutMs} ms`));
    } else {
      requestAnimationFrame(checkFrame);
    }
  }

  for (const type of ['pointerup', 'beforeinput']) {
    addEventListener(type, (event) => (inputMs = event.timeStamp), { capture: true, signal: inputListeners.signal });
  }
  requestAnimationFrame(checkFrame);
  return { durationMs: promise.finally(() => inputListeners.abort()) };
}

/** Returns the milliseconds from the tap or keystroke of `sendInput` until `content` is painted. */
export async function measurePaintMs(page: Page, content: Content, sendInput: () => Promise<void>): Promise<number> {
  await using timer = await page.evaluateHandle(startPaintTimer, { content, timeoutMs: PAINT_TIMEOUT_MS });
  await sendInput();
  return await timer.evaluate(({ durationMs }) => durationMs);
}

/** Restarts the app without cached code. Returns the milliseconds from the page load until `content` is painted. */
export async function measureStartMs(page: Page, content: Content): Promise<number> {
  const url = page.url();
  await page.goto('about:blank');
  const session = await page.context().newCDPSession(page);
  await session.send('Network.clearBrowserCache');
  await session.detach();
  await page.goto(url, { waitUntil: 'commit' });
  return measurePaintMs(page, content, () => Promise.resolve());
}
