/* eslint-env browser */

const MIN_TARGET_SIZE = 48;

/** Runs in the page, so it can use nothing outside of its own body. */
function measureElements() {
  const TOLERANCE = 1;
  const root =
    [...document.querySelectorAll('[role=dialog]')].at(-1) ?? document;

  function listElements(selector) {
    const COVERED_SCREEN =
      '[aria-hidden=true]:has([role=heading], [role=button])';
    return [...root.querySelectorAll(selector)].filter(
      element =>
        element.checkVisibility({
          opacityProperty: true,
          visibilityProperty: true,
        }) && !element.closest(COVERED_SCREEN),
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
 * text may end in an ellipsis, but a text that satisfies `isLabel` may not.
 */
export async function findLayoutProblems(page, isLabel) {
  const {targets, texts} = await page.evaluate(measureElements);
  return [
    ...targets.flatMap(({name, size, isOverflowing}) => [
      size < MIN_TARGET_SIZE && `target of ${size} dp: ${name}`,
      isOverflowing && `control overflows: ${name}`,
    ]),
    ...texts.flatMap(({text, hasEllipsis, isClipped, isOverflowing}) => [
      isClipped &&
        (!hasEllipsis || isLabel(text)) &&
        `text is clipped: ${text}`,
      isOverflowing && `text overflows: ${text}`,
    ]),
  ].filter(Boolean);
}

/** Whether the element is inside the window, with nothing over its edges. */
export function isFullyVisible(locator) {
  return locator.evaluate(element => {
    const {x, y, width, height} = element.getBoundingClientRect();
    return [
      [x + width / 2, y + 1],
      [x + width / 2, y + height - 1],
      [x + 1, y + height / 2],
      [x + width - 1, y + height / 2],
    ].every(point => element.contains(document.elementFromPoint(...point)));
  });
}

/** Lists the words inside `locator` that wrap in their middle. */
export function findBrokenWords(locator) {
  return locator.evaluate(element => {
    const brokenWords = [];
    const walker = document.createTreeWalker(element, NodeFilter.SHOW_TEXT);
    while (walker.nextNode()) {
      const node = walker.currentNode;
      for (const {0: word, index} of node.data.matchAll(/\p{L}+/gu)) {
        const range = document.createRange();
        range.setStart(node, index);
        range.setEnd(node, index + word.length);
        if (range.getClientRects().length > 1) {
          brokenWords.push(word);
        }
      }
    }
    return brokenWords;
  });
}
