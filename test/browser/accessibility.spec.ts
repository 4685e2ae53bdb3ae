import { AxeBuilder } from '@axe-core/playwright';
import { createTourAccount, installTourBook, TOUR_START } from '@regulars/dev/tour/tour-phone.ts';
import { STOP_NAMES, walkTour } from '@regulars/dev/tour/walk-tour.ts';
import { collectErrors, expect, test } from './support/fixtures.ts';

async function listSeriousViolations(page) {
  const { violations } = await new AxeBuilder({ page })
    .setLegacyMode()
    .options({ resultTypes: ['violations'] })
    .analyze();
  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) => nodes.map(({ html, failureSummary }) => `${id}: ${html}\n${failureSummary}`));
}

for (const colorScheme of ['light', 'dark']) {
  test(`axe finds nothing serious on any screen in ${colorScheme} mode`, async ({ page, backend, webHost }) => {
    test.slow();
    const consoleErrors = [];
    const violationsByStop = {};
    collectErrors(page, consoleErrors);
    backend.clock.setTime(TOUR_START);
    await page.emulateMedia({ colorScheme });
    await installTourBook(page, webHost.url, 'studio');
    await createTourAccount(page, backend);

    await walkTour(page, async (name) => {
      violationsByStop[name] = await listSeriousViolations(page);
    });

    expect(violationsByStop).toEqual(Object.fromEntries(STOP_NAMES.map((name) => [name, []])));
    expect(consoleErrors).toEqual([]);
  });
}
