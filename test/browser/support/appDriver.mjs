import {
  pressElement,
  scrollContent,
  waitForStableLayout,
} from './pageState.mjs';
import {TIMEOUT_MILLISECONDS} from './preview.mjs';
import {createTranslator} from './translation.mjs';

/** Excludes screens that another screen or a sheet covers. */
const UNCOVERED = ':not([aria-hidden=true] *):visible';
const CONTROL = ':is([role=button], [role=radio], [role=checkbox])';

/** A space also matches the no-break spaces of `AppText`. */
function toPatternSource(text) {
  return text
    .replace(/[.+?^${}()|[\]\\]/g, '\\$&')
    .replaceAll('*', '.*')
    .replaceAll(' ', '\\s');
}

/**
 * Opens a fresh install in `profile`. `query` overrides the preview's options.
 *
 * The returned methods take a `label`, which is a translation key or `{text}`
 * for a record's own text. In both, `*` matches any characters.
 */
export async function openApp(preview, profile, query = {}) {
  const {fontScale, sampleData, ...contextOptions} = profile;
  const {page, problems} = await preview.openPage({
    ...contextOptions,
    query: {appOnly: 1, fontScale, sampleData, ...query},
  });
  const translateKey = createTranslator(profile.locale);

  function getPattern(label, values, suffix = '$') {
    const text = label.text ?? translateKey(label, values);
    return new RegExp(`^${toPatternSource(text)}${suffix}`);
  }

  /** Matches an element's own text, or its accessible name up to a comma. */
  function getElements(selector, label, values) {
    const elements = page.locator(selector + UNCOVERED);
    const text = page.getByText(getPattern(label, values));
    const name = page.getByLabel(getPattern(label, values, '(,|$)'));
    return elements.and(name).or(elements.filter({has: text}));
  }

  /** Scrolls while it waits, since a virtualized list mounts few rows. */
  async function findElement(locator) {
    const deadline = Date.now() + TIMEOUT_MILLISECONDS;
    await waitForStableLayout(page);
    while ((await locator.count()) === 0) {
      if (Date.now() > deadline) {
        throw new Error(`Timeout while searching for ${locator}`);
      }
      if (!(await scrollContent(page, 'down'))) {
        await scrollContent(page, 'top');
        await waitForStableLayout(page);
      }
    }
    return locator.first();
  }

  const findControl = (label, values) =>
    findElement(getElements(CONTROL, label, values));
  const findField = label =>
    findElement(getElements(':is(input, textarea)', label));

  async function pressControl(label, values) {
    await pressElement(await findControl(label, values));
  }

  async function chooseFile(label, file) {
    const [chooser] = await Promise.all([
      page.waitForEvent('filechooser'),
      pressControl(label),
    ]);
    await chooser.setFiles(file);
  }

  return {
    page,
    problems,
    findControl,
    findField,
    pressControl,
    async openTab(label) {
      await pressElement(getElements('[role=tab]', label));
    },
    async enterText(label, text) {
      await (await findField(label)).fill(text);
    },
    chooseFile,
    /** Uses a JPEG of the current screen as the photo. */
    async choosePhoto(label) {
      const buffer = await page.screenshot({type: 'jpeg'});
      await chooseFile(label, {
        name: 'photo.jpg',
        mimeType: 'image/jpeg',
        buffer,
      });
    },
    async goBack() {
      await waitForStableLayout(page);
      await page.keyboard.press('Escape');
    },
    async waitForText(label, values) {
      const text = page.getByText(getPattern(label, values));
      await findElement(text.and(page.locator(UNCOVERED)));
    },
    /** Resolves when the app has started and shows no loading indicator. */
    async waitUntilIdle() {
      const indicators = page.locator(`[role=progressbar]${UNCOVERED}`);
      await page.locator(`[role=heading]${UNCOVERED}`).first().waitFor();
      do {
        await indicators.first().waitFor({state: 'detached'});
        await waitForStableLayout(page);
      } while ((await indicators.count()) > 0);
    },
    close: () => page.context().close(),
  };
}
