import type { Page } from '@playwright/test';

/** A pattern for the text of an element (or for its label, if it has no text), or any loaded image. */
export type Content = RegExp | 'image';

const PAINT_TIMEOUT_MS = 30_000;

interface PaintTimerOptions {
  content: Content;
  /** After an input, content that was already visible does not count. */
  startEvent: 'input' | 'pageLoad';
  timeoutMs: number;
}

/**
 * Runs in the page, so it can refer to nothing outside itself. `durationMs` is the time from
 * `startEvent` to the end of the first frame that shows `content`.
 */
function startPaintTimer({ content, startEvent, timeoutMs }: PaintTimerOptions): { durationMs: Promise<number> } {
  const { promise, resolve, reject } = Promise.withResolvers<number>();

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

  function pollFrames(startMs: number, initialContent: Element[]): void {
    requestAnimationFrame(() => {
      if (listVisibleContent().some((element) => !initialContent.includes(element))) {
        // A task that is posted from an animation frame runs after that frame's layout and paint.
        const { port1, port2 } = new MessageChannel();
        port1.onmessage = () => resolve(performance.now() - startMs);
        port2.postMessage(null);
      } else if (performance.now() - startMs > timeoutMs) {
        reject(new Error(`Content ${String(content)} was not painted within ${timeoutMs} ms`));
      } else {
        pollFrames(startMs, initialContent);
      }
    });
  }

  const inputListeners = new AbortController();
  function handleInput({ timeStamp }: Event): void {
    inputListeners.abort();
    pollFrames(timeStamp, listVisibleContent());
  }

  if (startEvent === 'input') {
    addEventListener('pointerup', handleInput, { capture: true, signal: inputListeners.signal });
    addEventListener('beforeinput', handleInput, { capture: true, signal: inputListeners.signal });
  } else {
    pollFrames(0, []);
  }
  return { durationMs: promise };
}

/** Returns the milliseconds from the tap or keystroke of `sendInput` until `content` is painted. */
export async function measurePaintMs(page: Page, content: Content, sendInput: () => Promise<void>): Promise<number> {
  const options: PaintTimerOptions = { content, startEvent: 'input', timeoutMs: PAINT_TIMEOUT_MS };
  await using timer = await page.evaluateHandle(startPaintTimer, options);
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

  const options: PaintTimerOptions = { content, startEvent: 'pageLoad', timeoutMs: PAINT_TIMEOUT_MS };
  await using timer = await page.evaluateHandle(startPaintTimer, options);
  return await timer.evaluate(({ durationMs }) => durationMs);
}
