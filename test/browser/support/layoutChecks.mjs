/* eslint-env browser */

const MIN_TARGET_SIZE = 48;
const VISIBILITY_TIMEOUT_MILLISECONDS = 20_000;

/** Runs in the page, so it can use nothing outside of its own body. */
function measureElements() {
  const TOLERANCE = 1;
  const root =
    [...document.querySelectorAll('[role=dialog]')].at(-1) ?? document;

  function listElements(selector) {
    const COVERED_SCREEN =
      '[aria-hidden=true]:has([role=heading], [role=button])';
    const OFFSCREEN_PHOTO = '[aria-hidden=true][role=img]';
    return [...root.querySelectorAll(selector)].filter(
      element =>
        element.checkVisibility({
          opacityProperty: true,
          visibilityProperty: true,
        }) && !element.closest(`${COVERED_SCREEN}, ${OFFSCREEN_PHOTO}`),
    );
  }

  /** Only a horizontal scroll view may be narrower than its content. */
  function exceedsAncestor(element, isBoundary) {
    const {left, right} = element.getBoundingClientRect();
    let ancestor = element;
    while ((ancestor = ancestor.parentElement)) {
      const style = getComputedStyle(ancestor);
      if (style.overflowX === 'auto') {
        return false;
      }
      const bounds = ancestor.getBoundingClientRect();
      const overflow = Math.max(bounds.left - left, right - bounds.right);
      if (overflow > TOLERANCE && isBoundary(style)) {
        return true;
      }
    }
    return false;
  }

  function hasBrokenWord({firstChild: node}) {
    const range = document.createRange();
    return [...(node?.data ?? '').matchAll(/\p{L}+/gu)].some(
      ({0: word, index}) => {
        range.setStart(node, index);
        range.setEnd(node, index + word.length);
        return range.getClientRects().length > 1;
      },
    );
  }

  const targets = listElements(
    'input, textarea, [role=button], [role=tab], [role=radio], [role=checkbox], [role=slider]',
  ).map(element => ({
    name: element.ariaLabel ?? element.textContent,
    size: Math.min(element.offsetWidth, element.offsetHeight),
    // A borderless button may extend into its container's margin.
    isOverflowing: exceedsAncestor(
      element,
      style => style.overflowX !== 'visible',
    ),
  }));

  // react-native-web sets `dir` on each Text.
  const texts = listElements('div[dir]')
    .map(element => ({element, textStyle: getComputedStyle(element)}))
    .filter(({textStyle}) => !textStyle.fontFamily.includes('Icons'))
    .map(({element, textStyle}) => ({
      text: element.textContent,
      isBroken:
        !!element.closest('button, [role=radio]') && hasBrokenWord(element),
      hasEllipsis: textStyle.textOverflow === 'ellipsis',
      isClipped:
        element.scrollWidth - element.clientWidth > TOLERANCE ||
        element.scrollHeight - element.clientHeight >
          parseFloat(textStyle.fontSize) / 2,
      isOverflowing: exceedsAncestor(
        element,
        style => style.display !== 'contents',
      ),
    }));

  return {targets, texts};
}

/**
 * Lists targets under 48 dp, horizontal overflow and clipped text. A record's
 * text may end in an ellipsis, or wrap inside a word in a control, but a text
 * that satisfies `isLabel` may not.
 */
export async function findLayoutProblems(page, isLabel) {
  const {targets, texts} = await page.evaluate(measureElements);
  return [
    ...targets.flatMap(({name, size, isOverflowing}) => [
      size < MIN_TARGET_SIZE && `target of ${size} dp: ${name}`,
      isOverflowing && `control overflows: ${name}`,
    ]),
    ...texts.flatMap(
      ({text, isBroken, hasEllipsis, isClipped, isOverflowing}) => [
        isClipped &&
          (!hasEllipsis || isLabel(text)) &&
          `text is clipped: ${text}`,
        isBroken && isLabel(text) && `label wraps inside a word: ${text}`,
        isOverflowing && `text overflows: ${text}`,
      ],
    ),
  ].filter(Boolean);
}

function isTouchableAtEdges(element) {
  const {x, y, width, height} = element.getBoundingClientRect();
  return [
    [x + width / 2, y + 1],
    [x + width / 2, y + height - 1],
    [x + 1, y + height / 2],
    [x + width - 1, y + height / 2],
  ].every(point => element.contains(document.elementFromPoint(...point)));
}

/**
 * Resolves with whether each edge of `locator` is inside the window and can be
 * touched. It polls, since a new screen ignores touches at first.
 */
export async function isFullyVisible(locator) {
  const element = await locator.elementHandle();
  return locator
    .page()
    .waitForFunction(isTouchableAtEdges, element, {
      timeout: VISIBILITY_TIMEOUT_MILLISECONDS,
    })
    .then(
      () => true,
      () => false,
    );
}
