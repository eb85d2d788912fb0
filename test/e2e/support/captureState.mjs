import path from 'node:path';
import {monitorPage} from './browser.mjs';
import {createPhoneDriver} from './createPhoneDriver.mjs';
import {findViolations} from './findViolations.mjs';

export const OUTPUT_DIRECTORY = 'build/screenshots';

const STANDARD_VIEWPORT = {width: 390, height: 844};
// `large` is last because its font scale and scrolling cannot be undone.
export const VARIANTS = [
  {name: 'light', colorScheme: 'light', viewport: STANDARD_VIEWPORT},
  {name: 'dark', colorScheme: 'dark', viewport: STANDARD_VIEWPORT},
  {
    name: 'large',
    colorScheme: 'light',
    viewport: {width: 320, height: 640},
    fontScale: 2,
  },
];

const ACTION_TIMEOUT_MS = 20000;
const SETTLE_DURATION_MS = 350;
const MAX_SCROLLED_IMAGE_COUNT = 2;
// The message of the error that `phone.crashScreen` throws.
const EXPECTED_ERROR = /Injected render failure/;

/** Runs in the page. Scrolls the frontmost vertical scroll view by a page, and returns whether it moved. */
function scrollOnePage() {
  const scrollView = [0.5, 0.75, 0.3]
    .map(ratio =>
      document.elementFromPoint(
        window.innerWidth / 2,
        window.innerHeight * ratio,
      ),
    )
    .flatMap(element => {
      const ancestors = [];
      for (let node = element; node; node = node.parentElement) {
        ancestors.push(node);
      }
      return ancestors;
    })
    .find(
      element =>
        /auto|scroll/.test(getComputedStyle(element).overflowY) &&
        element.scrollHeight - element.scrollTop - element.clientHeight > 8,
    );
  if (scrollView) {
    scrollView.scrollTop += scrollView.clientHeight * 0.9;
  }
  return Boolean(scrollView);
}

async function captureImage(page, directory, name) {
  await page.waitForTimeout(SETTLE_DURATION_MS);
  return page.screenshot({
    path: path.join(OUTPUT_DIRECTORY, directory, `${name}.png`),
  });
}

async function captureVariant({page, phone, name, variant}) {
  await page.emulateMedia({colorScheme: variant.colorScheme});
  await page.setViewportSize(variant.viewport);
  if (variant.fontScale) {
    await phone.setFontScale(variant.fontScale);
  }
  const images = [await captureImage(page, variant.name, name)];
  const violations = await findViolations(page);
  while (
    variant.fontScale &&
    images.length <= MAX_SCROLLED_IMAGE_COUNT &&
    (await page.evaluate(scrollOnePage))
  ) {
    images.push(
      await captureImage(page, variant.name, `${name}.${images.length + 1}`),
    );
  }
  return {images, violations};
}

/** Writes the `images` of one state side by side. */
async function writeSheet(page, name, images) {
  const tags = images.map(
    image => `<img src="data:image/png;base64,${image.toString('base64')}">`,
  );
  await page.goto('about:blank');
  await page.setContent(
    `<body style="display: inline-flex; align-items: start; gap: 12px; margin: 0; padding: 12px; background: #8a8580">${tags.join('')}</body>`,
  );
  await page
    .locator('body')
    .screenshot({path: path.join(OUTPUT_DIRECTORY, 'sheets', `${name}.png`)});
}

/** Reaches one state on a new phone, writes an image per variant, and resolves the problems found. */
export async function captureState({browser, url, name, reachState, variants}) {
  const page = await browser.newPage({
    viewport: STANDARD_VIEWPORT,
    locale: 'en-GB',
    timezoneId: 'UTC',
    reducedMotion: 'reduce',
  });
  page.setDefaultTimeout(ACTION_TIMEOUT_MS);
  const {consoleErrors, externalUrls} = monitorPage(page);
  const phone = createPhoneDriver(page);
  const problems = new Set();

  try {
    await page.goto(url);
    await reachState({page, phone});
    await phone.pauseTime();
    await page.mouse.move(0, 0);
    const images = [];
    for (const variant of variants) {
      const result = await captureVariant({page, phone, name, variant});
      images.push(...result.images);
      result.violations.forEach(violation => problems.add(violation));
    }
    await writeSheet(page, name, images);
  } catch (error) {
    await captureImage(page, 'failed', name);
    problems.add(
      `${error.message}\n${await page.locator('body').ariaSnapshot()}`,
    );
  } finally {
    await page.close();
  }

  consoleErrors
    .filter(text => !EXPECTED_ERROR.test(text))
    .forEach(text => problems.add(`console error: ${text.slice(0, 700)}`));
  externalUrls.forEach(externalUrl =>
    problems.add(`external request: ${externalUrl}`),
  );
  return [...problems];
}
