// Writes a screen's screenshots in each variant and checks it with axe.
import path from 'node:path';

import AxeBuilder from '@axe-core/playwright';
import { expect, type Page, test } from '@playwright/test';

const PHONE_VIEWPORT = { width: 390, height: 844 };
const TALL_HEIGHT = 1500;

const VARIANTS = [
  { name: 'light', colorScheme: 'light', viewport: PHONE_VIEWPORT, textScale: '100%' },
  { name: 'dark', colorScheme: 'dark', viewport: PHONE_VIEWPORT, textScale: '100%' },
  { name: 'small', colorScheme: 'light', viewport: { width: 320, height: 640 }, textScale: '130%' },
] as const;

type Variant = (typeof VARIANTS)[number];

const IS_QUICK_RUN = Boolean(process.env.QUICK_SCREENSHOTS);

/** Resolves once the DOM has been unchanged for several frames, with fonts and images loaded. */
function waitForStableRender(page: Page): Promise<void> {
  return page.evaluate(async () => {
    const STABLE_FRAME_COUNT = 8;
    // A running countdown or spinner never stops changing the DOM.
    const MAX_FRAME_COUNT = 90;
    let stableFrameCount = 0;
    const observer = new MutationObserver(() => (stableFrameCount = 0));
    observer.observe(document, { subtree: true, childList: true, attributes: true });
    for (let frameIndex = 0; frameIndex < MAX_FRAME_COUNT; frameIndex += 1) {
      await new Promise(requestAnimationFrame);
      stableFrameCount += 1;
      if (stableFrameCount >= STABLE_FRAME_COUNT) {
        break;
      }
    }
    observer.disconnect();
    await document.fonts.ready;
    await Promise.allSettled([...document.images].map(image => image.decode()));
  });
}

async function applyVariant(page: Page, variant: Variant, isTall: boolean): Promise<void> {
  await page.emulateMedia({ colorScheme: variant.colorScheme });
  await page.setViewportSize({ ...variant.viewport, ...(isTall && { height: TALL_HEIGHT }) });
  await page.evaluate(
    textScale => document.documentElement.style.setProperty('text-size-adjust', textScale),
    variant.textScale,
  );
  await waitForStableRender(page);
}

export function emulateSmallPhone(page: Page): Promise<void> {
  return applyVariant(page, VARIANTS[2], false);
}

async function listSeriousFindings(page: Page): Promise<string[]> {
  const { violations } = await new AxeBuilder({ page })
    .setLegacyMode()
    .options({ resultTypes: ['violations'] })
    // The rule concerns keyboard scrolling, which a phone's scroll view does not have.
    .disableRules('scrollable-region-focusable')
    .analyze();
  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) =>
      nodes.map(node => `${id}: ${node.failureSummary} ${node.html.slice(0, 300)}`),
    );
}

/**
 * Writes screenshots/<spec file name>/<name>.<variant>.png. `isTall` extends the window so that a
 * scrolling screen shows whole.
 */
export async function capture(page: Page, name: string, { isTall = false } = {}): Promise<void> {
  const { file, config } = test.info();
  const subject = path.basename(file, '.spec.ts');
  const outputDirectory = path.join(path.dirname(config.configFile!), 'screenshots', subject);

  for (const variant of IS_QUICK_RUN ? VARIANTS.slice(0, 2) : VARIANTS) {
    await applyVariant(page, variant, isTall);
    await page.screenshot({ path: path.join(outputDirectory, `${name}.${variant.name}.png`) });
    if (!IS_QUICK_RUN && variant.name !== 'small') {
      const findings = await listSeriousFindings(page);
      expect.soft(findings, `axe findings of ${name}.${variant.name}`).toEqual([]);
    }
  }
  await applyVariant(page, VARIANTS[0], false);
}
